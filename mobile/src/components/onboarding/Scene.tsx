import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';

/** A decorative line drawing, 300 units wide, that scales to the free space of its card. */
export function Scene({
  height = 280,
  children,
}: PropsWithChildren<{ height?: number }>): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="min-h-24 grow">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox={`0 0 300 ${height}`}>
          <G
            fill="none"
            stroke={colors.foreground}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {children}
          </G>
        </Svg>
      </View>
    </View>
  );
}
