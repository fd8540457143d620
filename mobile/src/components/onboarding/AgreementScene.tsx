import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';
import { Scene } from './Scene';

/** A signed agreement with a pen and a door key. */
export function AgreementScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <Scene>
      <G transform="rotate(-4 150 136)">
        <Rect x={70} y={22} width={164} height={226} rx={20} fill={colors.page} />
        {/* House and heading */}
        <Path d="M94 66l20-18 20 18v24H94Z" fill={colors['accent-wash']} />
        <Path d="M108 90V78a6 6 0 0 1 12 0v12Z" fill={colors.accent} />
        <Path d="M153 64h54" strokeWidth={9} />
        <Path
          d="M151 82h38M94 114h116M94 130h116M94 146h72"
          stroke={colors.outline}
          strokeWidth={4}
        />
        {/* Signature */}
        <Path
          d="M108 208c16-10 24-34 14-34s-8 44 4 34c6-5 8-15 12-11s0 12 7 10c5-2 7-9 11-6s6 6 16 3"
          stroke={colors.note}
        />
        <Path d="M104 222h106" />
      </G>
      {/* Pen */}
      <G transform="translate(180 200) rotate(40)">
        <Path d="M-10-24v-92a10 10 0 0 1 20 0v92Z" fill={colors.note} />
        <Path d="M0 0l-10-24h20ZM-10-100h20" fill={colors.page} />
      </G>
      {/* Key */}
      <G transform="translate(52 178) rotate(-16)">
        <Path d="M-8 25a26 26 0 1 1 16 0v23h12v11H8v7h12v11H8l-8 9-8-9Z" fill={colors.accent} />
        <Circle cy={-4} r={8} fill={colors.page} />
      </G>
      <Path d="M36 70v14m-7-7h14M268 214v10m-5-5h10M262 44h.1M24 122h.1" stroke={colors.caution} />
    </Scene>
  );
}
