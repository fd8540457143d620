import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';

interface PhotoBarsProps {
  photoCount: number;
  photoIndex: number;
}

/** Lies along the top of a card: one bar for each photo. */
export function PhotoBars({ photoCount, photoIndex }: PhotoBarsProps): ReactElement {
  return (
    <View
      role="img"
      aria-label={`Photo ${photoIndex + 1} of ${photoCount}`}
      className="absolute inset-x-6 top-1.5 flex-row gap-1"
    >
      {Array.from({ length: photoCount }, (_, index) => (
        <View
          key={index}
          className={mergeClasses(
            'h-1 flex-1 rounded-full',
            index === photoIndex ? 'bg-on-photo' : 'bg-scrim opacity-40',
          )}
        />
      ))}
    </View>
  );
}
