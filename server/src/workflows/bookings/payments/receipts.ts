import { getOtherRole, isClosedState, type BookingRole } from '@semestay/contract/bookings';
import { formatCalendarDate, formatDateRange, formatList } from '@semestay/contract/core';
import type { LockedBooking } from '../../../queries/booking-locks';
import { takeUnrefundedDeposit } from '../../../queries/deposit-returns';
import type { PaymentPurpose, PendingPayment } from '../../../queries/payments';
import { insertReceipt, type NewReceipt } from '../../../queries/receipts';
import { referToUser } from '../../alerts/text-references';
import { mailReceipt } from '../payers/payer-mails';
import { getPartyId, type BookingChange } from '../steps/booking-change';
import { getPayoutOfPayment, listRentPeriodsOfPayment } from './money-records';

type Itemization = Pick<NewReceipt, 'purpose' | 'lines'>;

function itemizeRent({ booking }: BookingChange, payment: PendingPayment): Itemization {
  const depositCents = payment.periodIndex === 0 ? booking.depositCents : 0;
  const rentCents =
    payment.kind === 'transfer'
      ? getPayoutOfPayment(booking, payment).rentCents
      : payment.amountCents - depositCents;
  const periods = listRentPeriodsOfPayment(booking, payment, rentCents);
  const dateRanges = periods.map(({ dueDate, endDate }) => formatDateRange(dueDate, endDate));
  return {
    purpose: `Rent for ${formatList(dateRanges)}${depositCents > 0 ? ', and the deposit' : ''}`,
    lines: [
      ...periods.map(({ dueDate, amountCents }) => ({
        label: `Rent from ${formatCalendarDate(dueDate)}`,
        amountCents,
      })),
      { label: 'Deposit', amountCents: depositCents },
      {
        label: 'Refunded from this payout',
        amountCents: payment.amountCents - rentCents - depositCents,
      },
    ],
  };
}

function itemizeDepositCharge(
  _change: BookingChange,
  { amountCents }: PendingPayment,
): Itemization {
  return { purpose: 'Return of the deposit', lines: [{ label: 'Deposit return', amountCents }] };
}

/** The deposit is the last part of the escrow to go back, so that several refunds name it once. */
function getRefundedEscrowDeposit(
  { depositCents, money }: LockedBooking,
  refundCents: number,
): number {
  const owedCents = money.owedToTenantCents;
  return Math.min(depositCents, owedCents) - Math.min(depositCents, owedCents - refundCents);
}

async function itemizeRefund(
  { transaction, booking }: BookingChange,
  { amountCents, source }: PendingPayment,
): Promise<Itemization> {
  const isEscrowRefund = isClosedState(booking.state) && booking.stayEndedAt === null;
  // Only the first charge included the deposit.
  const maxDepositCents = source?.periodIndex === 0 ? amountCents : 0;
  const depositCents = isEscrowRefund
    ? getRefundedEscrowDeposit(booking, amountCents)
    : await takeUnrefundedDeposit(transaction, booking.id, maxDepositCents);
  const rentCents = amountCents - depositCents;
  const subjects = [rentCents > 0 && 'rent', depositCents > 0 && 'the deposit'].filter(
    (subject) => subject !== false,
  );
  return {
    purpose: `Refund of ${formatList(subjects)}`,
    lines: [
      { label: 'Rent refunded', amountCents: rentCents },
      { label: 'Deposit refunded', amountCents: depositCents },
    ],
  };
}

interface ReceiptTemplate {
  title: string;
  payerRole: BookingRole;
  itemizePayment(
    change: BookingChange,
    payment: PendingPayment,
  ): Itemization | Promise<Itemization>;
}

const templatesByPurpose: Record<PaymentPurpose, ReceiptTemplate> = {
  first_charge: { title: 'First payment', payerRole: 'tenant', itemizePayment: itemizeRent },
  rent_charge: { title: 'Rent', payerRole: 'tenant', itemizePayment: itemizeRent },
  payout: { title: 'Payout', payerRole: 'tenant', itemizePayment: itemizeRent },
  deposit_charge: {
    title: 'Deposit return',
    payerRole: 'provider',
    itemizePayment: itemizeDepositCharge,
  },
  refund: { title: 'Refund', payerRole: 'provider', itemizePayment: itemizeRefund },
};

/** Stores what a succeeded `payment` was for, so that a later change of terms cannot alter it. */
export async function issueReceipt(change: BookingChange, payment: PendingPayment): Promise<void> {
  const { transaction, booking, at } = change;
  const { title, payerRole, itemizePayment } = templatesByPurpose[payment.purpose];
  const { purpose, lines } = await itemizePayment(change, payment);
  const nameParty = (role: BookingRole): string =>
    role === 'tenant' && payment.payer
      ? payment.payer.name
      : referToUser(getPartyId(booking, role));
  const receipt = {
    title,
    purpose,
    payer: nameParty(payerRole),
    recipient: nameParty(getOtherRole(payerRole)),
    lines: lines.filter(({ amountCents }) => amountCents !== 0),
  };
  await insertReceipt(transaction, payment.id, receipt, at);
  if (payment.payer && !payment.isOffset)
    await mailReceipt(change, payment.payer, payment, receipt);
}
