import type { BookingMoney, BookingRole, PayoutHoldReason } from '@semestay/contract/bookings';
import type { CalendarDate } from '@semestay/contract/core';
import type { Queryable } from '../database/queryable';
import { FACT_COLUMNS, FACT_JOINS, MONEY_COLUMN, type BookingFactsRow } from './booking-facts';
import { RENT_COVER_COLUMN, type RentCover } from './payers';
import { OPEN_REVERSALS_COLUMN, type OpenReversal } from './payment-reversals';
import { PENDING_PAYMENTS_COLUMN, type PendingPayment } from './payments';
import type { UnpaidPayout } from './payouts';
import { IS_PROPOSAL_OBSOLETE_COLUMN } from './proposals';
import { RENT_PERIODS_COLUMN } from './rent-periods';
import type { SupportRuling } from './support-rulings';

/** Everything that decides a booking's next step. Valid while its row lock is held. */
export interface LockedBooking extends BookingFactsRow {
  partnerBookingId: string | null;
  processedAt: string;
  remindedAt: string | null;
  autoPayEnabledOn: CalendarDate | null;
  /** A party's name has changed since the agreement, which is not locked yet, was sent. */
  isAgreementOutdated: boolean;
  /** Why a payout would be held now. */
  payoutHoldReason: PayoutHoldReason | null;
  isProposalObsolete: boolean;
  suspendedRoles: BookingRole[];
  uncollectedDepositCents: number;
  /** Since the last refund that succeeded. */
  failedRefundCount: number;
  refundFailedAt: string | null;
  money: BookingMoney;
  /** Those whose rent is paid, in period order. */
  unpaidPayouts: UnpaidPayout[];
  /** At most one for each purpose. */
  pendingPayments: PendingPayment[];
  openReversals: OpenReversal[];
  rentCover: RentCover | null;
  pendingRuling: SupportRuling | null;
}

/** Locks the booking and its partner in id order, so that the halves of a pair never deadlock. */
export async function lockBookingRows(transaction: Queryable, bookingId: string): Promise<void> {
  await transaction.submitStatement(
    `SELECT FROM bookings
     WHERE id IN ($1, (SELECT partner_booking_id FROM bookings WHERE id = $1))
     ORDER BY id FOR NO KEY UPDATE`,
    [bookingId],
  );
}

/** A statement of its own after the lock, so that it sees what the previous lock holder wrote. */
export function selectLockedBooking(
  transaction: Queryable,
  bookingId: string,
): Promise<LockedBooking> {
  return transaction.queryRow(
    `SELECT ${FACT_COLUMNS}, ${RENT_PERIODS_COLUMN}, ${MONEY_COLUMN}, ${IS_PROPOSAL_OBSOLETE_COLUMN},
       booking.partner_booking_id, booking.processed_at, booking.reminded_at,
       booking.auto_pay_enabled_on,
       booking.state = 'accepted' AND EXISTS (
         SELECT FROM users
         WHERE (id = booking.tenant_id AND name <> agreement.terms ->> 'tenantName')
            OR (id = booking.provider_id AND name <> agreement.terms ->> 'providerName')
       ) AS is_agreement_outdated,
       find_payout_hold_reason(booking.id, booking.provider_id) AS payout_hold_reason,
       ARRAY(SELECT CASE id WHEN booking.tenant_id THEN 'tenant' ELSE 'provider' END FROM users
             WHERE id IN (booking.tenant_id, booking.provider_id) AND suspended_at IS NOT NULL) AS suspended_roles,
       coalesce(deposit.return_cents - deposit.collected_cents, 0) AS uncollected_deposit_cents,
       failed_refunds.count AS failed_refund_count, failed_refunds.max AS refund_failed_at,
       (SELECT coalesce(json_agg(json_build_object(
          'id', id, 'periodIndex', period_index, 'state', state, 'amountCents', amount_cents,
          'rentCents', rent_cents, 'depositCents', deposit_cents,
          'payableAt', format_instant(payable_at), 'escalateAt', format_instant(escalate_at),
          'failureCount', failure_count) ORDER BY period_index), '[]')
        FROM payouts
        WHERE booking_id = booking.id AND state <> 'paid' AND payable_at IS NOT NULL) AS unpaid_payouts,
       ${PENDING_PAYMENTS_COLUMN}, ${OPEN_REVERSALS_COLUMN}, ${RENT_COVER_COLUMN},
       (SELECT json_build_object(
          'id', id, 'kind', kind, 'periodIndex', period_index, 'amountCents', amount_cents,
          'note', note)
        FROM support_rulings WHERE booking_id = booking.id AND applied_at IS NULL
        ORDER BY id LIMIT 1) AS pending_ruling
     FROM bookings booking ${FACT_JOINS}
     CROSS JOIN LATERAL (
       SELECT count(*), max(created_at) FROM payments failed
       WHERE booking_id = booking.id AND kind = 'refund' AND status = 'failed' AND NOT EXISTS (
         SELECT FROM payments
         WHERE booking_id = booking.id AND kind = 'refund' AND status = 'succeeded' AND sequence > failed.sequence)
     ) failed_refunds
     WHERE booking.id = $1`,
    [bookingId],
  );
}
