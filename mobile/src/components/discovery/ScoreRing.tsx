import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '@/components/ui';
import { useTheme } from '@/theme/useTheme';

const SIZE = 64;
const STROKE_WIDTH = 5;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const circleProps = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

const variants = {
  regular: { track: 'hairline', arc: 'accent', text: 'foreground' },
  onPhoto: { track: 'on-photo-wash', arc: 'on-photo', text: 'on-photo' },
} as const;

interface ScoreRingProps {
  /** What is scored. The accessible name is "label: score". */
  label: string;
  /** From 0 to 100. Null shows "—". */
  score: number | null;
  variant?: keyof typeof variants;
}

export function ScoreRing({ label, score, variant = 'regular' }: ScoreRingProps): ReactElement {
  const { colors } = useTheme();
  const { track, arc, text } = variants[variant];

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${score ?? 'no score'}`}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors[track]} />
        {score ? (
          <Circle
            {...circleProps}
            stroke={colors[arc]}
            strokeLinecap="round"
            strokeDasharray={[(score / 100) * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        ) : null}
      </Svg>
      <AppText variant="title" color={text} isFixedSize>
        {score ?? '—'}
      </AppText>
    </View>
  );
}
