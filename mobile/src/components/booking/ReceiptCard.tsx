import type { Booking, Receipt } from '@semestay/contract/bookings';
import { formatMoney, getDateInZone } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { AppText, Card, CardHeader, Divider, IconTile, KeyValueRow } from '@/components/ui';
import { buildReceiptHtml, getInstrumentHeading } from '@/lib/documents/receipt-document';
import { formatInstantInZone } from '@/lib/format-instant';
import { SharePdfButton } from './SharePdfButton';

export function ReceiptCard({
  receipt,
  booking,
}: {
  receipt: Receipt;
  booking: Booking;
}): ReactElement {
  const isCharge = receipt.kind === 'charge';
  return (
    <Card role="group" aria-label={receipt.title}>
      <CardHeader
        leading={
          <IconTile
            icon={isCharge ? 'arrow-up' : 'arrow-down'}
            tone={isCharge ? 'neutral' : 'good'}
          />
        }
        title={receipt.title}
        description={formatInstantInZone(receipt.at, booking.timeZone)}
      />
      <AppText variant="label" color="muted" className="font-medium">
        {receipt.purpose}. From {receipt.payerName} to {receipt.recipientName}.
      </AppText>
      {receipt.lines.map(({ label, amountCents }, index) => (
        <KeyValueRow key={index} label={label} value={formatMoney(amountCents)} />
      ))}
      <Divider />
      <KeyValueRow
        label={isCharge ? 'You paid' : 'You received'}
        value={formatMoney(receipt.amountCents)}
        isTotal
      />
      {receipt.instrumentLabel && (
        <KeyValueRow label={getInstrumentHeading(receipt)} value={receipt.instrumentLabel} />
      )}
      <SharePdfButton
        documentName={`Receipt ${getDateInZone(new Date(receipt.at), booking.timeZone)}`}
        buildHtml={() => buildReceiptHtml(receipt, booking)}
      />
    </Card>
  );
}
