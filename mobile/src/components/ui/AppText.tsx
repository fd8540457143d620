import { hasAddress } from '@semestay/contract/schemaless';
import { use, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { getFontLimitStyle, isBrowser } from '@/lib/browser';
import { mergeClasses } from '@/theme/merge-classes';
import { maxFontScale, maxTitleFontScale, type ColorName, type TextVariant } from '@/theme/tokens';
import { MaxFontScaleContext } from './FontScaleLimit';
import { WrappedAddresses } from './WrappedAddresses';

const variantClasses: Record<TextVariant, string> = {
  display: 'text-display font-black tracking-[-0.8px]',
  heading: 'text-heading font-black tracking-[-0.6px]',
  price: 'text-price font-black tracking-[-0.4px]',
  title: 'text-title font-extrabold tracking-[-0.3px]',
  body: 'text-body font-regular',
  label: 'text-label font-bold',
  caption: 'text-caption font-medium',
};

interface AppTextProps extends TextProps {
  /** Change the weight with a class: font-regular, font-medium, font-bold or font-extrabold. */
  variant?: TextVariant;
  color?: ColorName;
  /** Gives digits equal widths, so that amounts line up. */
  isTabular?: boolean;
  /** Ignores the text-size setting. Only for text inside a fixed shape, such as a count badge. */
  isFixedSize?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  isTabular = variant === 'price',
  isFixedSize = false,
  maxFontSizeMultiplier,
  className,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const isLargeTitle = variant === 'display' || variant === 'heading';
  const defaultMaxScale = Math.min(
    isLargeTitle ? maxTitleFontScale : maxFontScale,
    use(MaxFontScaleContext),
  );
  const maxScale = isFixedSize ? 1 : (maxFontSizeMultiplier ?? defaultMaxScale);
  const shouldWrapAddresses =
    typeof children === 'string' && !textProps.selectable && hasAddress(children);

  return (
    <Text
      // React Native's Text, unlike its View, ignores aria-live.
      accessibilityLiveRegion={!isBrowser && textProps['aria-live'] ? 'polite' : undefined}
      maxFontSizeMultiplier={maxScale}
      className={mergeClasses('max-w-full', variantClasses[variant], `text-${color}`, className)}
      style={[
        maxScale < maxFontScale && getFontLimitStyle(variant, maxScale),
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    >
      {shouldWrapAddresses ? <WrappedAddresses text={children} /> : children}
    </Text>
  );
}
