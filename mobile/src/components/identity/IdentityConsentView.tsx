import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ConnectionNotice } from '@/components/booking/ConnectionNotice';
import {
  AppText,
  Button,
  Checkbox,
  ErrorNotice,
  ListGroup,
  ListRow,
  ScrollBody,
} from '@/components/ui';
import { useIsOnline } from '@/lib/connectivity';
import { useStartIdentityCheck } from './useIdentityCheck';

export function IdentityConsentView({ name }: { name: string }): ReactElement {
  const isOnline = useIsOnline();
  const [hasConsent, setHasConsent] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const identityCheck = useStartIdentityCheck();

  function submitConsent(): void {
    setIsSubmitted(true);
    if (hasConsent) identityCheck.mutate('new', { onSuccess: () => router.dismissTo('/payouts') });
  }

  const footer = (
    <>
      <Checkbox
        label="I agree to this check of my ID and face"
        value={hasConsent}
        onChange={setHasConsent}
        error={isSubmitted && !hasConsent ? 'Tick the box to continue.' : undefined}
      />
      <ConnectionNotice activity="Verifying" />
      <ErrorNotice error={identityCheck.error} />
      <Button
        label="Continue to the ID check"
        isLoading={identityCheck.isPending}
        isDisabled={!isOnline}
        onPress={submitConsent}
      />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <AppText color="muted">
        Tenants send their rent to someone they may never have met, so your identity is checked once
        before any payout.
      </AppText>
      <ListGroup title="What is checked">
        <ListRow
          icon="id-card"
          label="A photo ID"
          description="A passport, driver’s license or national ID card"
        />
        <ListRow icon="happy" label="A selfie" description="Compared with the photo on your ID" />
        <ListRow
          icon="person"
          label="Your name"
          description={`The ID must say ${name}. If it doesn’t, edit your profile first.`}
          onPress={() => router.push('/settings/profile')}
        />
      </ListGroup>
      <ListGroup title="Who sees it">
        <ListRow
          icon="lock-closed"
          label="Only the company that checks it"
          description="You take the photos on its page. Semestay gets the result, and others see a badge."
        />
      </ListGroup>
    </ScrollBody>
  );
}
