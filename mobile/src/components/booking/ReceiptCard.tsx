import type { Booking, Receipt } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, Divider, IconTile, KeyValueRow } from '@/components/ui';
import { buildReceiptHtml } from '@/lib/documents/receipt-document';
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
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={isCharge ? 'arrow-up' : 'arrow-down'}
          tone={isCharge ? 'neutral' : 'good'}
        />
        <View className="flex-1">
          <AppText className="font-bold">{receipt.title}</AppText>
          <AppText variant="caption" color="muted">
            {formatInstantInZone(receipt.at, booking.timeZone)}
          </AppText>
        </View>
      </View>
      {receipt.lines.map(({ label, amountCents }, index) => (
        <KeyValueRow key={index} label={label} value={formatMoney(amountCents)} />
      ))}
      <Divider />
      <KeyValueRow
        label={isCharge ? 'You paid' : 'You received'}
        value={formatMoney(receipt.amountCents)}
        isTotal
      />
      <SharePdfButton documentName="Receipt" buildHtml={() => buildReceiptHtml(receipt, booking)} />
    </Card>
  );
}
