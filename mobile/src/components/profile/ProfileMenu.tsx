import { countQuizAnswers, quizTopics, type User } from '@semestay/contract/accounts';
import type { ReactElement } from 'react';
import { ContentPageRows } from '@/components/links/ContentPageLinks';
import { appearanceOptions } from '@/components/settings/appearance-options';
import { LinkRow } from '@/components/settings/LinkRow';
import { ListGroup } from '@/components/ui';
import { useAppearanceStore } from '@/store/appearance';

export function ProfileMenu({ user }: { user: User }): ReactElement {
  const appearance = useAppearanceStore((state) => state.appearance);
  const appearanceLabel = appearanceOptions.find((option) => option.value === appearance)?.label;
  const badges = Object.values(user.badges);
  const badgeProgress = `${badges.filter(Boolean).length} of ${badges.length}`;
  const quizProgress = `${countQuizAnswers(user.quiz)} of ${quizTopics.length}`;

  return (
    <>
      <ListGroup title="Renting">
        <LinkRow href="/stays" icon="key-outline" label="My Stays" />
        <LinkRow href="/saved" icon="heart-outline" label="Saved" />
        <LinkRow href="/searches" icon="search-outline" label="Saved searches" />
        <LinkRow href="/teams" icon="people-outline" label="Book together" />
        <LinkRow href="/payouts" icon="wallet-outline" label="Payouts" />
        <LinkRow href="/activity" icon="time-outline" label="Activity" />
      </ListGroup>
      <ListGroup title="About you">
        <LinkRow
          href="/settings/verification"
          icon="shield-checkmark-outline"
          tone="good"
          label="Verification"
          value={badgeProgress}
        />
        <LinkRow
          href="/settings/quiz"
          icon="options-outline"
          tone="good"
          label="Lifestyle quiz"
          value={quizProgress}
        />
      </ListGroup>
      <ListGroup title="Settings">
        <LinkRow
          href="/settings/payments"
          icon="card-outline"
          tone="note"
          label="Card and bank account"
        />
        <LinkRow
          href="/settings/notifications"
          icon="notifications-outline"
          tone="note"
          label="Notifications"
        />
        <LinkRow
          href="/settings/appearance"
          icon="contrast-outline"
          tone="note"
          label="Appearance"
          value={appearanceLabel}
        />
        <LinkRow
          href="/settings/security"
          icon="lock-closed-outline"
          tone="note"
          label="Security"
        />
        <LinkRow href="/settings/blocked" icon="ban-outline" tone="note" label="Blocked people" />
      </ListGroup>
      <ContentPageRows />
    </>
  );
}
