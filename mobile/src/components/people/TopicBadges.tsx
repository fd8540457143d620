import { quizTopics, type QuizTopicKey } from '@semestay/contract/accounts';
import type { ReactElement } from 'react';
import { Badge, ChipRow } from '@/components/ui';

const MAX_SUMMARIZED_TOPICS = 2;

const topicStyles = {
  agree: { tone: 'good', icon: 'checkmark' },
  differ: { tone: 'caution', icon: 'swap-horizontal' },
} as const;

interface TopicProps {
  kind: keyof typeof topicStyles;
  topicKeys: QuizTopicKey[];
}

function listTopicLabels(topicKeys: QuizTopicKey[]): string[] {
  return quizTopics.filter(({ key }) => topicKeys.includes(key)).map(({ label }) => label);
}

function summarizeTopics(topicKeys: QuizTopicKey[]): string {
  if (topicKeys.length === quizTopics.length) return 'every topic';
  const names = listTopicLabels(topicKeys).slice(0, MAX_SUMMARIZED_TOPICS).join(', ').toLowerCase();
  const otherCount = topicKeys.length - MAX_SUMMARIZED_TOPICS;
  return otherCount > 0 ? `${names} and ${otherCount} more` : names;
}

/** One badge, such as "Agree on noise, pets and 3 more". */
export function TopicSummaryBadge({ kind, topicKeys }: TopicProps): ReactElement | null {
  if (topicKeys.length === 0) return null;
  const verb = kind === 'agree' ? 'Agree' : 'Differ';
  return <Badge label={`${verb} on ${summarizeTopics(topicKeys)}`} {...topicStyles[kind]} />;
}

export function TopicBadges({ kind, topicKeys }: TopicProps): ReactElement {
  return (
    <ChipRow>
      {listTopicLabels(topicKeys).map((label) => (
        <Badge key={label} label={label} {...topicStyles[kind]} />
      ))}
    </ChipRow>
  );
}
