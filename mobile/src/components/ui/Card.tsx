import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { SpringPressable } from './SpringPressable';

const variantClasses = { outline: 'border border-hairline bg-page', raised: 'bg-raised' };

interface CardProps extends Pick<
  ViewProps,
  'children' | 'className' | 'role' | 'aria-label' | 'testID'
> {
  variant?: keyof typeof variantClasses;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
}

export function Card({
  variant = 'outline',
  onPress,
  className,
  ...viewProps
}: CardProps): ReactElement {
  const cardClass = mergeClasses('gap-3 rounded-card p-4', variantClasses[variant], className);
  if (onPress) return <SpringPressable onPress={onPress} className={cardClass} {...viewProps} />;
  return <View className={cardClass} {...viewProps} />;
}
