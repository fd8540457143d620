import type { ReactElement } from 'react';
import { InstrumentCard } from '@/components/payments/InstrumentCard';
import { AppText, Notice, Screen, ScrollBody } from '@/components/ui';
import { useServerInfo } from '@/lib/api/server-info';

export function PaymentSettingsScreen(): ReactElement {
  const paymentMode = useServerInfo().data?.paymentMode;
  return (
    <Screen title="Card and bank account" backHref="/profile">
      <ScrollBody>
        <AppText color="muted">
          You enter these on our payment processor’s page. Semestay never sees the numbers.
        </AppText>
        {paymentMode === 'not_set_up' && (
          <Notice tone="caution" message="Payments are not set up yet." />
        )}
        <InstrumentCard type="paymentMethod" description="For rent and deposits" />
        <InstrumentCard type="payoutAccount" description="For your payouts" />
      </ScrollBody>
    </Screen>
  );
}
