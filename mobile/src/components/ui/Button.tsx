import type { ReactElement } from 'react';
import { mergeClasses } from '@/theme/merge-classes';
import type { ColorName } from '@/theme/tokens';
import { tones, type Tone } from '@/theme/tones';
import { AppText } from './AppText';
import { Decoration } from './Decoration';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';

export type ButtonVariant = 'solid' | 'soft' | 'outline' | 'ghost';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends LabeledAction {
  variant?: ButtonVariant;
  tone?: Tone;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** A fuller accessible name. It must contain `label`. */
  'aria-label'?: string;
  className?: string;
}

export function getButtonColors(
  variant: ButtonVariant,
  tone: Tone,
): { surfaceClass: string; contentColor: ColorName } {
  const { color, solidClass, washClass } = tones[tone];
  const surfaceClasses = {
    solid: solidClass,
    soft: washClass,
    outline: 'border-[1.5px] bg-page',
    ghost: '',
  };
  return {
    surfaceClass: `border-hairline ${surfaceClasses[variant]}`,
    contentColor: variant === 'solid' ? 'on-accent' : color,
  };
}

/** Fills the width of a column. In a row, give it `flex-1` or let it fit its label. */
export function Button({
  label,
  onPress,
  variant = 'solid',
  tone = variant === 'outline' ? 'neutral' : 'accent',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
  className,
}: ButtonProps): ReactElement {
  const { surfaceClass, contentColor } = getButtonColors(variant, tone);
  const isSmall = size === 'small';

  return (
    <SpringPressable
      aria-label={accessibleName}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      className={mergeClasses(
        'max-w-full flex-row items-center justify-center gap-2 rounded-control py-2',
        isSmall ? 'min-h-12 px-4' : 'min-h-14 px-5',
        surfaceClass,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <Spinner color={contentColor} />}
      {icon && !isLoading && (
        <Decoration>
          <Icon name={icon} size={isSmall ? 18 : 20} color={contentColor} />
        </Decoration>
      )}
      <AppText
        variant={isSmall ? 'label' : 'body'}
        color={contentColor}
        className="shrink text-center font-bold"
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}
