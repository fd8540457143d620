import type { ReactElement } from 'react';
import { CardHeader } from '@/components/ui';
import { ScoreRing } from './ScoreRing';

interface ScoreSummaryProps {
  title: string;
  score: number | null;
  description: string;
}

export function ScoreSummary({ title, score, description }: ScoreSummaryProps): ReactElement {
  return (
    <CardHeader
      leading={<ScoreRing label={title} score={score} />}
      title={title}
      description={description}
    />
  );
}
