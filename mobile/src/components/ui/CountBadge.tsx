import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** An unread pill. It renders nothing for zero. */
export function CountBadge({ count, className }: CountBadgeProps): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View
      className={mergeClasses(
        'h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5',
        className,
      )}
    >
      <AppText
        variant="caption"
        color="on-accent"
        isFixedSize
        numberOfLines={1}
        className="font-bold"
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}
