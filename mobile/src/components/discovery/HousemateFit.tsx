import type { ReactElement } from 'react';
import { Card } from '@/components/ui';
import { ScoreSummary } from './ScoreSummary';

/** It renders nothing when `score` is null: nobody lives there yet, or a quiz is incomplete. */
export function HousemateFit({ score }: { score: number | null }): ReactElement | null {
  if (score === null) return null;
  return (
    <Card>
      <ScoreSummary
        title="Housemate fit"
        score={score}
        description="How your lifestyle quiz compares with the people who will live here, out of 100."
      />
    </Card>
  );
}
