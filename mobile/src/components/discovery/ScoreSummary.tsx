import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui';
import { ScoreRing } from './ScoreRing';

interface ScoreSummaryProps {
  title: string;
  score: number | null;
  description: string;
}

export function ScoreSummary({ title, score, description }: ScoreSummaryProps): ReactElement {
  return (
    <View className="flex-row items-center gap-4">
      <ScoreRing label={title} score={score} />
      <View className="flex-1 gap-0.5">
        <AppText className="font-bold">{title}</AppText>
        <AppText variant="label" color="muted" className="font-regular">
          {description}
        </AppText>
      </View>
    </View>
  );
}
