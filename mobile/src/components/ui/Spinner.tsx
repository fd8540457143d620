import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" color={colors[color]} />;
}
