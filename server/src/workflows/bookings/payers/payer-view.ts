import type { Agreement, Booking, BookingSummary, LatestCharge } from '@semestay/contract/bookings';
import { getDisplayName } from '@semestay/contract/chat';
import type { Context } from '../../../context';
import { findAgreement } from '../../../queries/agreements';
import { getBookingTerms } from '../../../queries/booking-details';
import {
  findFinalPayerPayment,
  toHolder,
  type Payer,
  type RentCover,
} from '../../../queries/payers';
import { findLatestPayerCharge } from '../../../queries/payment-progress';
import { toConsentRecord } from '../move-in/consent-status';
import { fetchInstrument } from '../processor/instruments';
import { checkPendingPayments } from '../steps/advance-booking';
import { toBookingSummary } from '../to-booking-summary';
import { resolvePayerToken, verifyPayerToken } from './payer-tokens';

export interface PayerState {
  methodLabel: string | null;
  latestCharge: LatestCharge | undefined;
  isCovering: boolean;
}

export type PayerBooking = BookingSummary &
  Pick<Booking, 'rentPeriods' | 'minimumChargeCents' | 'landlordConsent'>;

export interface PayerView {
  tenantName: string;
  /** As the tenant sees it. The page shows only its terms and its money. */
  booking: PayerBooking;
  rentCover: RentCover | null;
  agreement: Agreement | undefined;
  /** Null on the page that the tenant shares. */
  payer: PayerState | null;
}

/** All that a payer still sees once their own payment has ended the link. */
export interface FinalPaymentView {
  finalPaymentCents: number;
}

async function findFinalPaymentView(
  context: Context,
  token: string,
): Promise<FinalPaymentView | undefined> {
  const id = verifyPayerToken(context, token);
  if (!id) return undefined;
  const payment = await findFinalPayerPayment(context.database, id);
  return payment && { finalPaymentCents: payment.amountCents };
}

async function getPayerState(
  context: Context,
  bookingId: string,
  payer: Payer,
): Promise<PayerState> {
  let latestCharge = await findLatestPayerCharge(context.database, bookingId, payer.id);
  // The payer may be back from their bank's page before its event has arrived.
  if (latestCharge?.status === 'needs_approval') {
    await checkPendingPayments(context, bookingId);
    latestCharge = await findLatestPayerCharge(context.database, bookingId, payer.id);
  }
  const { label } = await fetchInstrument(context, 'payment_method', toHolder(payer));
  return { methodLabel: label, latestCharge, isCovering: payer.isCovering };
}

export async function findPayerView(
  context: Context,
  token: string,
): Promise<PayerView | FinalPaymentView | undefined> {
  const access = await resolvePayerToken(context, context.database, token);
  if (!access) return findFinalPaymentView(context, token);
  const { bookingId, tenantId } = access;
  const payer = access.payer && (await getPayerState(context, bookingId, access.payer));
  const row = await getBookingTerms(context.database, tenantId, bookingId);
  return {
    tenantName: getDisplayName(access.tenantName),
    booking: {
      rentPeriods: row.rentPeriods,
      minimumChargeCents: row.minimumChargeCents,
      landlordConsent: toConsentRecord(context, row),
      ...toBookingSummary(context, row),
    },
    rentCover: row.rentCover,
    agreement: await findAgreement(context.database, tenantId, bookingId),
    payer,
  };
}
