import type { Payout, PayoutListQuery, PayoutSummary } from '@semestay/contract/bookings';
import type { CalendarDate } from '@semestay/contract/core';
import type { Queryable } from '../database/queryable';

type PayoutKey = [dueDate: CalendarDate, id: string];

const SELECT_PAYOUTS = `
  SELECT payout.id, payout.booking_id, payout.provider_id, payout.amount_cents, payout.rent_cents,
         payout.deposit_cents, payout.withheld_cents, payout.due_date, payout.state,
         payout.transfer_id, payout.paid_at, payout.payable_at IS NOT NULL AS is_funded,
         (SELECT title FROM listings WHERE id = booking.listing_id) AS listing_title,
         (SELECT user_summary(users, $1) ->> 'name' FROM users WHERE id = booking.tenant_id) AS tenant_name
  FROM payouts payout JOIN bookings booking ON booking.id = payout.booking_id
  WHERE payout.provider_id = $1`;

const EARLIEST_FIRST = `
  AND (payout.due_date, payout.id) > (coalesce($2::date, '-infinity'), $3)
  ORDER BY payout.due_date, payout.id LIMIT $4`;

const LATEST_FIRST = `
  AND (payout.due_date, payout.id) < (coalesce($2::date, 'infinity'), $3)
  ORDER BY payout.due_date DESC, payout.id DESC LIMIT $4`;

const statementsByGroup = {
  all: `${SELECT_PAYOUTS} ${EARLIEST_FIRST}`,
  upcoming: `${SELECT_PAYOUTS} AND payout.state <> 'paid' ${EARLIEST_FIRST}`,
  history: `${SELECT_PAYOUTS} AND payout.state = 'paid' ${LATEST_FIRST}`,
};

export function selectPayouts(
  database: Queryable,
  providerId: string,
  group: PayoutListQuery['group'],
  cursorKey: PayoutKey | undefined,
  rowCount: number,
): Promise<Payout[]> {
  const [dueDate, id] = cursorKey ?? [];
  return database.queryRows(statementsByGroup[group ?? 'all'], [providerId, dueDate, id, rowCount]);
}

export function selectPayoutSummary(
  database: Queryable,
  providerId: string,
  today: CalendarDate,
): Promise<PayoutSummary> {
  return database.queryRow(
    `SELECT (SELECT id_status FROM users WHERE id = $1) AS id_status,
       coalesce(sum(ledger.escrow_cents), 0) AS escrow_cents,
       coalesce(sum(ledger.owed_to_provider_cents), 0) AS owed_cents,
       coalesce(sum(ledger.paid_out_cents), 0) AS paid_out_cents,
       (SELECT coalesce(sum(amount_cents), 0) FROM payouts WHERE provider_id = $1 AND state = 'held')
         AS held_cents,
       (SELECT json_build_object('dueDate', due_date, 'amountCents', sum(amount_cents))
        FROM payouts
        WHERE provider_id = $1 AND state = 'scheduled' AND (payable_at IS NOT NULL OR due_date >= $2)
        GROUP BY due_date ORDER BY due_date LIMIT 1) AS next_payout,
       (SELECT coalesce(json_agg(months ORDER BY month), '[]') FROM (
          SELECT to_char(due_date, 'YYYY-MM') AS month,
                 coalesce(sum(amount_cents) FILTER (WHERE state = 'paid'), 0) AS "paidCents",
                 coalesce(sum(amount_cents) FILTER (WHERE state <> 'paid'), 0) AS "upcomingCents"
          FROM payouts
          WHERE provider_id = $1
            AND due_date >= date_trunc('month', $2::timestamp) - interval '5 months'
            AND due_date < date_trunc('month', $2::timestamp) + interval '7 months'
          GROUP BY 1) months) AS months
     FROM bookings booking, get_ledger_balances(booking.id) ledger
     WHERE booking.provider_id = $1 AND booking.payment_intent_id IS NOT NULL`,
    [providerId, today],
  );
}
