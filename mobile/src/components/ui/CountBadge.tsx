import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;
/** By the label's length. A pill that is positioned over a narrow parent cannot grow to fit. */
const widthClasses = ['w-5', 'w-7', 'w-9'];

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** An unread pill. It renders nothing for zero. */
export function CountBadge({ count, className }: CountBadgeProps): ReactElement | null {
  if (count <= 0) return null;
  const label = count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
  return (
    <View
      className={mergeClasses(
        'h-5 items-center justify-center rounded-full bg-accent',
        widthClasses[label.length - 1],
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
        {label}
      </AppText>
    </View>
  );
}
