import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';
import { Scene } from './Scene';

interface PortraitCardProps {
  transform: string;
  shirtColor: string;
  hairPath: string;
  /** The x coordinates of two quiz answers on their scales. */
  answerPositions: [number, number];
}

function PortraitCard({
  transform,
  shirtColor,
  hairPath,
  answerPositions,
}: PortraitCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect width={120} height={172} rx={20} fill={colors.page} />
      <Path d="M24 116a36 30 0 0 1 72 0Z" fill={shirtColor} />
      <Circle cx={60} cy={58} r={25} fill={colors.page} />
      <Path d={hairPath} fill={colors.foreground} />
      <Path d="M51 60v2M69 60v2M54 70q6 5 12 0M0 116h120" />
      <Path d="M20 135h80M20 153h80" stroke={colors.outline} />
      <Circle cx={answerPositions[0]} cy={135} r={5.5} fill={shirtColor} />
      <Circle cx={answerPositions[1]} cy={153} r={5.5} fill={shirtColor} />
    </G>
  );
}

/** Two people with similar quiz answers, under a nearly full score ring. */
export function RoommatesScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <Scene>
      <PortraitCard
        transform="translate(10 94) rotate(-6)"
        shirtColor={colors.accent}
        hairPath="M35 56a25 25 0 0 1 50 0q-16-1-25-13-9 12-25 13ZM53 32a9 9 0 1 1 14 0Z"
        answerPositions={[76, 42]}
      />
      <PortraitCard
        transform="translate(171 81) rotate(6)"
        shirtColor={colors.note}
        hairPath="M35 55c-7-10 0-20 7-19 2-10 14-11 19-6 7-5 17-1 18 7 9 1 11 12 6 18l-6-9H42Z"
        answerPositions={[80, 46]}
      />
      <Circle cx={150} cy={60} r={46} fill={colors.page} />
      <Circle cx={150} cy={60} r={32} stroke={colors['good-wash']} strokeWidth={8} />
      <Path d="M150 28a32 32 0 1 1-24 11" stroke={colors.good} strokeWidth={8} />
      <Path d="m138 61 9 9 16-18" strokeWidth={5} />
      <Path d="M244 32v14m-7-7h14M56 46v10m-5-5h10M82 22h.1M218 14h.1" stroke={colors.note} />
    </Scene>
  );
}
