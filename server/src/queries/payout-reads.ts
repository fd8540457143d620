import type {
  BookingFacts,
  DepositCharge,
  Payout,
  PayoutListQuery,
  PayoutSummary,
} from '@semestay/contract/bookings';
import type { CalendarDate } from '@semestay/contract/core';
import type { TimeAndIdKey } from '../database/paging';
import type { Queryable } from '../database/queryable';
import { buildUserSummary } from './user-summary-row';

type PayoutKey = [dueDate: CalendarDate, id: string];

// In every statement, $1 is the provider's id. Those that read payouts take the time as $2.
const TODAY = '($2::timestamptz AT TIME ZONE booking.time_zone)::date';

// The subquery hides the id from the planner, so that providers of every size share one plan.
const PROVIDER_ID = '(SELECT $1::uuid)';

const STAY_COLUMNS = `
  (SELECT title FROM listings WHERE id = booking.listing_id) AS listing_title,
  (SELECT ${buildUserSummary('users', '$1')} ->> 'name' FROM users WHERE id = booking.tenant_id) AS tenant_name`;

const FROM_PAYOUTS = `
  FROM payouts payout
  JOIN bookings booking ON booking.id = payout.booking_id
  CROSS JOIN LATERAL (
    SELECT (payout.paid_at AT TIME ZONE booking.time_zone)::date AS paid_date,
           (SELECT due_date FROM unpaid_rent
            WHERE booking_id = booking.id AND period_index = payout.period_index
              AND due_date < ${TODAY} AND NOT is_being_charged) AS rent_overdue_since
  ) timing
  WHERE payout.provider_id = ${PROVIDER_ID}`;

const SELECT_PAYOUTS = `
  SELECT payout.id, payout.booking_id, payout.provider_id, payout.amount_cents, payout.rent_cents,
         payout.deposit_cents, payout.withheld_cents, payout.due_date, payout.state,
         payout.transfer_id, payout.paid_at, payout.payable_at IS NOT NULL AS is_funded,
         CASE payout.state WHEN 'held' THEN find_payout_hold_reason(booking.id, $1) END AS hold_reason,
         -- As an EXISTS, this lets the planner read every provider's pending payments.
         (SELECT period_index = payout.period_index FROM payments
          WHERE booking_id = booking.id AND purpose = 'payout' AND status = 'pending') IS TRUE AS is_processing,
         paid_date, rent_overdue_since, ${STAY_COLUMNS}
  ${FROM_PAYOUTS}`;

const EARLIEST_FIRST = `
  AND (payout.due_date, payout.id) > (coalesce($3::date, '-infinity'), $4)
  ORDER BY payout.due_date, payout.id LIMIT $5`;

const LATEST_FIRST = `
  AND (payout.due_date, payout.id) < (coalesce($3::date, 'infinity'), $4)
  ORDER BY payout.due_date DESC, payout.id DESC LIMIT $5`;

const statementsByGroup = {
  all: `${SELECT_PAYOUTS} ${EARLIEST_FIRST}`,
  upcoming: `${SELECT_PAYOUTS} AND payout.state <> 'paid' ${EARLIEST_FIRST}`,
  history: `${SELECT_PAYOUTS} AND payout.state = 'paid' ${LATEST_FIRST}`,
};

export function listProviderPayouts(
  database: Queryable,
  providerId: string,
  now: Date,
  page: { group: PayoutListQuery['group']; cursorKey: PayoutKey | undefined; rowCount: number },
): Promise<Payout[]> {
  const [dueDate, id] = page.cursorKey ?? [];
  const statement = statementsByGroup[page.group ?? 'all'];
  return database.queryRows(statement, [providerId, now, dueDate, id, page.rowCount]);
}

export function listProviderDepositCharges(
  database: Queryable,
  providerId: string,
  beforeKey: TimeAndIdKey,
  rowCount: number,
): Promise<DepositCharge[]> {
  return database.queryRows(
    `SELECT payment.id, payment.booking_id, payment.amount_cents, receipt.issued_at AS charged_at,
            (receipt.issued_at AT TIME ZONE booking.time_zone)::date AS charge_date, ${STAY_COLUMNS}
     FROM bookings booking
     JOIN payments payment ON payment.booking_id = booking.id AND payment.purpose = 'deposit_charge'
     JOIN receipts receipt ON receipt.payment_id = payment.id
     WHERE booking.provider_id = $1 AND (receipt.issued_at, payment.id) < ($2, $3)
     ORDER BY receipt.issued_at DESC, payment.id DESC LIMIT $4`,
    [providerId, ...beforeKey, rowCount],
  );
}

/** A first payment in escrow. `dueDate` is the first day on which it can be released. */
export interface EscrowRow extends Pick<
  BookingFacts,
  'rentCents' | 'joinedRentCents' | 'depositCents' | 'minimumChargeCents'
> {
  dueDate: CalendarDate;
}

interface PayoutSummaryRow extends Omit<PayoutSummary, 'nextPayout' | 'nextPayoutEscrowCents'> {
  /** The sum of the earliest scheduled payouts whose rent is not overdue. */
  nextScheduledPayout: PayoutSummary['nextPayout'];
  escrows: EscrowRow[];
}

export function getProviderPayoutSummary(
  database: Queryable,
  providerId: string,
  now: Date,
): Promise<PayoutSummaryRow> {
  return database.queryRow(
    `WITH own_payouts AS (
       SELECT payout.state, payout.amount_cents, coalesce(paid_date, payout.due_date) AS date,
              rent_overdue_since IS NOT NULL AS is_overdue
       ${FROM_PAYOUTS}
     )
     SELECT (SELECT id_status FROM users WHERE id = $1) AS id_status,
       coalesce(sum(ledger.escrow_cents), 0) AS escrow_cents,
       coalesce(sum(ledger.owed_to_provider_cents), 0) AS owed_cents,
       coalesce(sum(ledger.paid_out_cents), 0) AS paid_out_cents,
       coalesce(sum((SELECT sum(amount_cents) FROM payments
                     WHERE booking_id = booking.id AND purpose = 'deposit_charge' AND status = 'succeeded')), 0)
         AS deposit_charged_cents,
       (SELECT coalesce(sum(amount_cents), 0) FROM own_payouts WHERE state = 'held') AS held_cents,
       (SELECT coalesce(sum(amount_cents), 0) FROM own_payouts WHERE is_overdue) AS overdue_rent_cents,
       (SELECT json_build_object('dueDate', date, 'amountCents', sum(amount_cents))
        FROM own_payouts WHERE state = 'scheduled' AND NOT is_overdue
        GROUP BY date ORDER BY date LIMIT 1) AS next_scheduled_payout,
       coalesce(json_agg(json_build_object(
           'dueDate', greatest(start_date, ${TODAY}), 'rentCents', rent_cents,
           'joinedRentCents', joined_rent_cents, 'depositCents', deposit_cents,
           'minimumChargeCents', minimum_charge_cents))
         FILTER (WHERE state = 'paid_escrow' AND paused_at IS NULL), '[]') AS escrows,
       (SELECT coalesce(json_agg(months ORDER BY month), '[]') FROM (
          SELECT to_char(date, 'YYYY-MM') AS month,
                 coalesce(sum(amount_cents) FILTER (WHERE state = 'paid'), 0) AS "paidCents",
                 coalesce(sum(amount_cents) FILTER (WHERE state <> 'paid'), 0) AS "upcomingCents"
          FROM own_payouts, date_trunc('month', $2 AT TIME ZONE 'UTC') this_month
          WHERE date >= this_month - interval '5 months' AND date < this_month + interval '7 months'
          GROUP BY 1) months) AS months
     FROM bookings booking, get_ledger_balances(booking.id) ledger
     WHERE booking.provider_id = ${PROVIDER_ID} AND booking.payment_intent_id IS NOT NULL`,
    [providerId, now],
  );
}
