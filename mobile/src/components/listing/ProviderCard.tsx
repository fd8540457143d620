import type { UserSummary } from '@semestay/contract/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PersonRow } from '@/components/booking/PersonRow';
import { UserBadges } from '@/components/profile/UserBadges';
import { Card, Section } from '@/components/ui';

export function ProviderCard({ provider }: { provider: UserSummary }): ReactElement {
  return (
    <Section title="Listed by">
      <Card>
        <PersonRow
          person={provider}
          description="View profile"
          hasBadgeIcons={false}
          onPress={() => router.navigate(`/person/${provider.id}`)}
        />
        <UserBadges badges={provider.badges} />
      </Card>
    </Section>
  );
}
