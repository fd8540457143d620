import { formatCalendarDate, formatMoney, getDateInZone } from '@semestay/contract/core';
import type { Payer } from '../../../queries/payers';
import type { PendingPayment } from '../../../queries/payments';
import type { NewReceipt } from '../../../queries/receipts';
import { resolveReferences } from '../../../queries/text-references';
import { queueMail } from '../../alerts/delivery';
import { referToListing, referToUser } from '../../alerts/text-references';
import type { BookingChange } from '../steps/booking-change';
import { buildPayerUrl } from './payer-tokens';

export async function mailPayer(
  { context, transaction, booking }: BookingChange,
  payer: Payer,
  { subject, text, hasLink = true }: { subject: string; text: string; hasLink?: boolean },
): Promise<void> {
  if (!payer.email) return;
  const paragraphs = [
    `About ${referToUser(booking.tenantId)}’s stay at ${referToListing(booking.listingId)}:`,
    text,
    hasLink &&
      `Your page, where you can pay, change your card or stop. Keep it to yourself:\n${buildPayerUrl(context, payer.id)}`,
    `Questions? Write to ${context.settings.SUPPORT_EMAIL}\n`,
  ];
  const body = await resolveReferences(
    transaction,
    paragraphs.filter(Boolean).join('\n\n'),
    booking.tenantId,
  );
  await queueMail(transaction, { to: payer.email, subject, text: body });
}

export function mailReceipt(
  change: BookingChange,
  payer: Payer,
  { kind, amountCents, instrumentLabel, reference }: PendingPayment,
  { purpose, lines }: NewReceipt,
): Promise<void> {
  const amount = formatMoney(amountCents);
  const isCharge = kind === 'charge';
  const rows = [
    purpose,
    ...lines.map((line) => `${line.label}: ${formatMoney(line.amountCents)}`),
    `Total: ${amount} USD`,
    `${isCharge ? 'Paid with' : 'Refunded to'}: ${instrumentLabel}`,
    `Date: ${formatCalendarDate(getDateInZone(change.at, change.booking.timeZone))}`,
    `Reference: ${reference}`,
  ];
  const subject = isCharge ? `Your receipt for ${amount}` : `Your refund of ${amount}`;
  return mailPayer(change, payer, { subject, text: rows.join('\n'), hasLink: isCharge });
}
