import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';
import { getIllustrationShapes, type IllustrationName } from './illustration-shapes';

interface IllustrationProps {
  name: IllustrationName;
  /** Scales down in a column that is too short for it. */
  canShrink?: boolean;
}

export function Illustration({ name, canShrink = false }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className={canShrink ? 'h-40 shrink' : 'h-40'}>
      <Svg width={200} height="100%" viewBox="0 0 200 160">
        <Circle cx={100} cy={80} r={76} fill={colors['accent-wash']} />
        <G strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M174 24v12m-6-6h12M18 104v8m-4-4h8M28 36h.1" stroke={colors.accent} />
          {getIllustrationShapes(name).map(({ path, fill, stroke = 'foreground' }) => (
            <Path key={path} d={path} fill={fill ? colors[fill] : 'none'} stroke={colors[stroke]} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
