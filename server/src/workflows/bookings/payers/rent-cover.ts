import { listLaterRent, sumAmounts, type RentCharge } from '@semestay/contract/bookings';
import { formatMoney, getDateInZone, type CalendarDate } from '@semestay/contract/core';
import type { LockedBooking } from '../../../queries/booking-locks';
import { saveRentCover, type Payer, type RentCover } from '../../../queries/payers';
import { requestChargeCancellation } from '../../../queries/payment-progress';
import type { PendingPayment } from '../../../queries/payments';
import type { BookingChange } from '../steps/booking-change';
import { alertParty } from '../steps/record-event';
import { mailPayer } from './payer-mails';

/** The payer who is charged for this rent. Rent beyond what they agreed to stays with the tenant. */
export function findCoveringPayer(
  booking: LockedBooking,
  { dueDate, amountCents }: RentCharge,
): Payer | undefined {
  const cover = booking.rentCover;
  if (!cover || dueDate <= cover.startsAfter) return undefined;
  return amountCents <= cover.remainingCents ? cover.payer : undefined;
}

/** Counts a succeeded rent charge against what its payer agreed to. */
export async function reduceRentCover(
  { transaction, booking }: BookingChange,
  payment: PendingPayment,
  charge: RentCharge,
): Promise<void> {
  const cover = booking.rentCover;
  if (!cover || !payment.payer || payment.payer.id !== findCoveringPayer(booking, charge)?.id)
    return;
  await saveRentCover(transaction, {
    ...cover,
    remainingCents: cover.remainingCents - payment.amountCents,
  });
}

function alertTenant(change: BookingChange, title: string, text: string): Promise<void> {
  return alertParty(change, 'tenant', `${title}:${change.at.toISOString()}`, {
    title,
    text,
    topic: 'money',
  });
}

/** An open charge to a payer's card, unless their bank is already paying it. */
export function findCancellablePayerCharge({
  pendingPayments,
}: LockedBooking): PendingPayment | undefined {
  return pendingPayments.find(
    ({ kind, payer, progress }) => kind === 'charge' && payer && progress !== 'processing',
  );
}

export async function endRentCover(change: BookingChange, cover: RentCover): Promise<void> {
  const { transaction, booking, at } = change;
  await saveRentCover(transaction, { ...cover, remainingCents: 0 });
  const charge = findCancellablePayerCharge(booking);
  // A charge that the payer started themselves does not depend on the cover.
  if (charge?.client === null) await requestChargeCancellation(transaction, charge.id, at);
  await mailPayer(change, cover.payer, {
    subject: 'You no longer pay this rent',
    text: 'No more rent is charged to your card. Any refund of what you paid still goes back to it.',
    hasLink: false,
  });
}

/** The part of `payer`'s cover for unpaid rent that is already due, if it pays all of that rent. */
function findCoverOfDueRent(
  booking: LockedBooking,
  payer: Payer,
  today: CalendarDate,
): RentCover | undefined {
  const cover = booking.rentCover;
  if (cover?.payer.id !== payer.id) return undefined;
  const dueRent = listLaterRent(booking, cover.startsAfter).filter(
    ({ dueDate }) => dueDate <= today,
  );
  const dueCents = sumAmounts(dueRent);
  return dueCents <= cover.remainingCents ? { ...cover, remainingCents: dueCents } : undefined;
}

/** `maxCents` is the later rent that the payer's page showed. */
export async function startRentCover(
  change: BookingChange,
  payer: Payer,
  maxCents: number,
): Promise<void> {
  const { transaction, booking, at } = change;
  const today = getDateInZone(at, booking.timeZone);
  const laterCents = Math.min(maxCents, sumAmounts(listLaterRent(booking, today)));
  const keptCover = findCoverOfDueRent(booking, payer, today);
  const remainingCents = laterCents + (keptCover?.remainingCents ?? 0);
  const earlierCover = booking.rentCover;
  const isSamePayer = earlierCover?.payer.id === payer.id;
  if (laterCents === 0 || (isSamePayer && earlierCover.remainingCents === remainingCents)) return;

  if (earlierCover && !isSamePayer) await endRentCover(change, earlierCover);
  const startsAfter = keptCover?.startsAfter ?? today;
  await saveRentCover(transaction, { payer, startsAfter, remainingCents });
  const limit = `up to ${formatMoney(remainingCents)} in all`;
  await mailPayer(change, payer, {
    subject: 'You now pay this rent',
    text: `Each later rent is charged to your card on its due date, ${limit}. You can stop at any time.`,
  });
  await alertTenant(
    change,
    'Your rent is covered',
    `${payer.name} pays your later rent, ${limit}.`,
  );
}

export async function stopRentCover(change: BookingChange): Promise<void> {
  const { rentCover, autoPay } = change.booking;
  if (!rentCover) return;
  await endRentCover(change, rentCover);
  const outlook = autoPay
    ? 'It is charged to your own card from now on.'
    : 'You pay it yourself from now on.';
  await alertTenant(
    change,
    'Your rent is no longer covered',
    `${rentCover.payer.name} no longer pays your rent. ${outlook}`,
  );
}
