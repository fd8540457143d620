import type { Booking, Receipt } from '@semestay/contract/bookings';
import { formatDateRange, formatMoney } from '@semestay/contract/core';
import { formatInstantInZone } from '../format-instant';
import { buildDocumentHtml } from './document-html';

export function getInstrumentHeading({ kind }: Receipt): string {
  return kind === 'charge' ? 'Paid with' : 'Sent to';
}

export function buildReceiptHtml(receipt: Receipt, booking: Booking): string {
  const { listing, address, startDate, endDate, timeZone } = booking;
  const amountLines = [...receipt.lines, { label: 'Total', amountCents: receipt.amountCents }];
  const instrumentRows: [string, string][] = receipt.instrumentLabel
    ? [[getInstrumentHeading(receipt), receipt.instrumentLabel]]
    : [];
  return buildDocumentHtml(`Semestay receipt, ${receipt.title}`, [
    {
      heading: 'Receipt',
      rows: [
        ['Place', `${listing.title}, ${address ?? listing.city}`],
        ['Stay', formatDateRange(startDate, endDate)],
        ['Paid by', receipt.payerName],
        ['Paid to', receipt.recipientName],
        ...instrumentRows,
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
