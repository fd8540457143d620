import type { User } from '@semestay/contract/accounts';
import { useState, type ReactElement } from 'react';
import { AppText, Button, ConfirmSheet, ScrollBody } from '@/components/ui';
import { removeSchoolEmail } from '@/lib/api/account-settings';
import { BadgeCard } from './BadgeCard';

const identityLinks = {
  none: { label: 'Verify identity', href: '/identity' },
  pending: { label: 'See the check', href: '/payouts' },
  failed: { label: 'Start again', href: '/identity' },
  verified: undefined,
};

export function VerificationView({ user }: { user: User }): ReactElement {
  const { badges, schoolEmail, idStatus } = user;
  const [isRemoving, setIsRemoving] = useState(false);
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
      >
        {schoolEmail && (
          <Button
            label="Remove school email"
            variant="ghost"
            tone="bad"
            size="small"
            onPress={() => setIsRemoving(true)}
          />
        )}
      </BadgeCard>
      <ConfirmSheet
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        title="Remove your school email?"
        message="Your student badge goes with it. You can confirm the address again at any time."
        confirmLabel="Remove"
        isDestructive
        onConfirm={removeSchoolEmail}
      />
      <BadgeCard
        kind="identity"
        title="Identity"
        status={idStatus}
        description="Needed before any payout. If you change your name, you’ll need to verify again."
        link={identityLinks[idStatus]}
      />
    </ScrollBody>
  );
}
