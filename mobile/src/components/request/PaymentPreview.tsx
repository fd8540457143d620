import {
  buildRentSchedule,
  getFirstPaymentCents,
  sumAmounts,
  type StayTerms,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { RentScheduleRows } from '@/components/booking/RentScheduleRows';
import { Card, Divider, KeyValueRow, Notice, Section } from '@/components/ui';

interface PaymentPreviewProps {
  terms: StayTerms;
  depositCents: number;
}

export function PaymentPreview({ terms, depositCents }: PaymentPreviewProps): ReactElement {
  const schedule = buildRentSchedule(terms);
  const firstPayment = formatMoney(
    getFirstPaymentCents({ rentCents: terms.rentCents, depositCents }),
  );

  return (
    <Section title="Payment schedule" description="For one spot, in USD">
      <Card variant="raised" role="group" aria-label="Payment schedule">
        <RentScheduleRows schedule={schedule} />
        <Divider />
        <KeyValueRow label="Total rent" value={formatMoney(sumAmounts(schedule))} isTotal />
        <KeyValueRow label="Refundable deposit" value={formatMoney(depositCents)} />
      </Card>
      <Notice
        tone="good"
        icon="shield-checkmark"
        message={`You pay nothing now. Once you have both signed, the first month and the deposit, ${firstPayment} in all, go into escrow.`}
      />
    </Section>
  );
}
