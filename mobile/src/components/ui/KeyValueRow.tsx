import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import type { ColorName } from '@/theme/tokens';
import { AppText } from './AppText';
import { useIsExtraLargeText } from './FontScaleLimit';

interface KeyValueRowProps {
  label: string;
  value: string;
  description?: string;
  valueColor?: ColorName;
  /** Sets the row as the sum of those above it. */
  isTotal?: boolean;
}

export function KeyValueRow({
  label,
  value,
  description,
  valueColor,
  isTotal = false,
}: KeyValueRowProps): ReactElement {
  const isStacked = useIsExtraLargeText();
  return (
    <View accessible className="gap-0.5">
      <View className={isStacked ? undefined : 'flex-row flex-wrap items-center gap-x-3'}>
        <AppText color={isTotal ? 'foreground' : 'muted'} className={isTotal ? 'font-bold' : ''}>
          {label}
        </AppText>
        <AppText
          variant={isTotal ? 'price' : 'body'}
          color={valueColor}
          className={mergeClasses(!isStacked && 'ml-auto text-right', !isTotal && 'font-bold')}
        >
          {value}
        </AppText>
      </View>
      {description ? (
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}
