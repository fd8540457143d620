import type { Booking, Receipt } from '@semestay/contract/bookings';
import { formatDateRange, formatMoney } from '@semestay/contract/core';
import { formatInstantInZone } from '../format-instant';
import { buildDocumentHtml } from './document-html';

export function buildReceiptHtml(receipt: Receipt, booking: Booking): string {
  const { listing, address, startDate, endDate, timeZone } = booking;
  const amountLines = [...receipt.lines, { label: 'Total', amountCents: receipt.amountCents }];
  return buildDocumentHtml(`Semestay receipt, ${receipt.title}`, [
    {
      heading: 'Receipt',
      rows: [
        ['Place', `${listing.title}, ${address ?? listing.city}`],
        ['Stay', formatDateRange(startDate, endDate)],
        ['Paid by', receipt.payerName],
        ['Paid to', receipt.recipientName],
        ['Purpose', receipt.purpose],
        ['Date', formatInstantInZone(receipt.at, timeZone)],
        ['Reference', receipt.reference],
      ],
    },
    {
      heading: receipt.title,
      rows: amountLines.map(({ label, amountCents }) => [label, `${formatMoney(amountCents)} USD`]),
    },
  ]);
}
