import type { ReactElement } from 'react';
import { mergeClasses } from '@/theme/merge-classes';
import type { Tone } from '@/theme/tones';
import { getButtonColors, type ButtonVariant } from './Button';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';

const sizes = {
  small: { sizeClass: 'h-11 w-11', iconSize: 20 },
  regular: { sizeClass: 'h-12 w-12', iconSize: 22 },
  large: { sizeClass: 'h-16 w-16', iconSize: 30 },
};

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: keyof typeof sizes;
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'soft',
  tone = variant === 'solid' ? 'accent' : 'neutral',
  size = 'regular',
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  const { surfaceClass, contentColor } = getButtonColors(variant, tone);
  const { sizeClass, iconSize } = sizes[size];

  return (
    <SpringPressable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      className={mergeClasses(
        'items-center justify-center rounded-full',
        sizeClass,
        surfaceClass,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading ? (
        <Spinner color={contentColor} />
      ) : (
        <Icon name={icon} size={iconSize} color={contentColor} />
      )}
      <CountBadge count={badgeCount} className="absolute -right-1 -top-1" />
    </SpringPressable>
  );
}
