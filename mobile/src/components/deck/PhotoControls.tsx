import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';

interface PhotoControlsProps {
  photoUrls: string[];
  photoIndex: number;
  onChange: (photoIndex: number) => void;
}

/** Lies over a card: one bar for each photo, and a tap area at each side. */
export function PhotoControls({
  photoUrls,
  photoIndex,
  onChange,
}: PhotoControlsProps): ReactElement {
  const nextIndex = (photoIndex + 1) % photoUrls.length;
  const previousIndex = (photoIndex + photoUrls.length - 1) % photoUrls.length;
  const nextUrl = photoUrls[nextIndex];

  // Most cards are swiped on their cover, so prefetching starts with the first tap.
  useEffect(() => {
    if (photoIndex > 0 && nextUrl) void Image.prefetch(nextUrl);
  }, [photoIndex, nextUrl]);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Photo ${photoIndex + 1} of ${photoUrls.length}`}
        className="pointer-events-none absolute inset-x-6 top-1.5 flex-row gap-1"
      >
        {photoUrls.map((url, index) => (
          <View
            key={url}
            className={mergeClasses(
              'h-1 flex-1 rounded-full',
              index === photoIndex ? 'bg-on-photo' : 'bg-scrim opacity-40',
            )}
          />
        ))}
      </View>
      <Pressable
        role="button"
        aria-label="Previous photo"
        onPress={() => onChange(previousIndex)}
        className="absolute left-0 top-0 h-3/5 w-1/4"
      />
      <Pressable
        role="button"
        aria-label="Next photo"
        onPress={() => onChange(nextIndex)}
        className="absolute right-0 top-0 h-3/5 w-1/4"
      />
    </>
  );
}
