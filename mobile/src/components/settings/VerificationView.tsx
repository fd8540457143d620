import type { User } from '@semestay/contract/accounts';
import type { ReactElement } from 'react';
import { AppText, ScrollBody } from '@/components/ui';
import { BadgeCard } from './BadgeCard';

export function VerificationView({ user }: { user: User }): ReactElement {
  const { badges, schoolEmail, idStatus } = user;
  return (
    <ScrollBody>
      <AppText color="muted">
        Each check earns a badge that others see on your card, your listings and your requests.
      </AppText>
      <BadgeCard
        kind="contact"
        title="Contact"
        status={badges.contactConfirmed ? 'verified' : 'none'}
        description="You entered the code we sent you. Others see the badge, never your email or number."
      />
      <BadgeCard
        kind="school"
        title="School email"
        status={schoolEmail ? 'verified' : 'none'}
        description={
          schoolEmail
            ? `Your badge says ${badges.confirmedSchool}. Only you see ${schoolEmail}.`
            : 'Confirm the address your school gave you, for a badge that names the school.'
        }
        link={{
          label: schoolEmail ? 'Change school email' : 'Confirm school email',
          href: '/settings/school-email',
        }}
      />
      <BadgeCard
        kind="identity"
        title="Identity"
        status={idStatus}
        description="Needed before any payout. If you change your name, you’ll need to verify again."
        link={
          idStatus === 'verified' ? undefined : { label: 'Verify in Payouts', href: '/payouts' }
        }
      />
    </ScrollBody>
  );
}
