import type { QuizComparison } from '@semestay/contract/discovery';
import type { ReactElement } from 'react';
import { ScoreSummary } from '@/components/discovery/ScoreSummary';
import { AppText, Card, FieldLayout } from '@/components/ui';
import { TopicBadges } from './TopicBadges';

export function CompatibilityCard({ comparison }: { comparison: QuizComparison }): ReactElement {
  const { compatibility, agreesOn, differsOn } = comparison;
  return (
    <Card className="gap-4">
      <ScoreSummary
        title="Compatibility"
        score={compatibility}
        description={
          compatibility === null
            ? 'The score shows once you have both finished the lifestyle quiz.'
            : 'How close your lifestyle quizzes are, out of 100.'
        }
      />
      {compatibility !== null && agreesOn.length + differsOn.length === 0 && (
        <AppText variant="label" color="muted" className="font-regular">
          If you match, you’ll both see where you agree and where you differ.
        </AppText>
      )}
      {agreesOn.length > 0 && (
        <FieldLayout label="You agree on">
          <TopicBadges kind="agree" topicKeys={agreesOn} />
        </FieldLayout>
      )}
      {differsOn.length > 0 && (
        <FieldLayout label="You differ on">
          <TopicBadges kind="differ" topicKeys={differsOn} />
        </FieldLayout>
      )}
    </Card>
  );
}
