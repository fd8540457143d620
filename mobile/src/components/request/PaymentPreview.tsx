import {
  describeFirstPayment,
  listScheduledRent,
  planUnpaidRent,
  sumAmounts,
  type StayTerms,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { JoinedRentNote } from '@/components/booking/JoinedRentNote';
import { RentScheduleRows } from '@/components/booking/RentScheduleRows';
import { Card, Divider, KeyValueRow, Notice, Section } from '@/components/ui';
import { useServerInfo } from '@/lib/api/server-info';

interface PaymentPreviewProps {
  terms: StayTerms;
  depositCents: number;
}

export function PaymentPreview({ terms, depositCents }: PaymentPreviewProps): ReactElement {
  const minimumChargeCents = useServerInfo().data?.minimumChargeCents ?? 0;
  const plan = {
    minimumChargeCents,
    ...planUnpaidRent({ ...terms, depositCents }, minimumChargeCents),
  };
  const schedule = listScheduledRent(plan);

  return (
    <Section title="Payment schedule" description="What you pay, in USD">
      <Card variant="raised" role="group" aria-label="Payment schedule">
        <RentScheduleRows schedule={schedule} />
        <Divider />
        <KeyValueRow label="Total rent" value={formatMoney(sumAmounts(schedule))} isTotal />
        <KeyValueRow label="Refundable deposit" value={formatMoney(depositCents)} />
        <JoinedRentNote plan={plan} />
      </Card>
      <Notice
        tone="good"
        icon="shield-checkmark"
        message={`You pay nothing now. Once you have both signed, ${describeFirstPayment(plan)}.`}
      />
    </Section>
  );
}
