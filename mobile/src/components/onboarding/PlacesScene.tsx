import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';
import { Scene } from './Scene';

/** A card that shows a bedroom, being swiped to the right. */
export function PlacesScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <Scene>
      <Rect
        x={50}
        y={40}
        width={160}
        height={208}
        rx={22}
        fill={colors.raised}
        transform="rotate(-9 130 144)"
      />
      <G transform="rotate(6 160 136)">
        <Rect x={76} y={24} width={168} height={224} rx={22} fill={colors.page} />
        {/* Window and lamp */}
        <Rect x={96} y={48} width={52} height={54} rx={6} fill={colors['note-wash']} />
        <Path d="M122 48v54M96 75h52M200 24v32" />
        <Path d="M182 76a18 18 0 0 1 36 0Z" fill={colors['caution-wash']} />
        <Path d="M200 86v6M188 84l-3 5M212 84l3 5" stroke={colors.accent} />
        {/* Bed */}
        <Rect x={108} y={126} width={30} height={14} rx={7} fill={colors.page} />
        <Path d="M102 140h96v20h-96Z" fill={colors['caution-wash']} />
        <Path d="M142 160v-28h42a14 14 0 0 1 14 14v14Z" fill={colors.accent} />
        <Path d="M102 118v54M198 160v12M76 172h168" />
        {/* Plant */}
        <Path d="M221 150c-13-8-11-24 0-34 11 10 13 26 0 34Z" fill={colors['good-wash']} />
        <Path d="M221 136v20M211 156h20l-3 16h-14Z" />
        {/* Price and title */}
        <Path d="M99 196h52" strokeWidth={10} />
        <Path d="M96 215h92M96 228h60" stroke={colors.outline} strokeWidth={4} />
      </G>
      <Circle cx={238} cy={230} r={31} fill={colors.accent} />
      <Path
        d="M238 245c-26-16-15-36 0-24 15-12 26 8 0 24Z"
        fill={colors['on-accent']}
        stroke={colors['on-accent']}
      />
      <Path d="M276 62v14m-7-7h14M22 204v10m-5-5h10M40 28h.1M280 150h.1" stroke={colors.accent} />
    </Scene>
  );
}
