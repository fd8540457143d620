import type { BookingFacts, ClosureCause } from '@semestay/contract/bookings';
import { PROPOSAL_COLUMN, type OpenProposal } from './proposals';

export interface BookingFactsRow extends BookingFacts {
  id: string;
  listingId: string;
  tenantId: string;
  providerId: string;
  proposal: OpenProposal | null;
  partnerClosureCause: ClosureCause | null;
}

/** The columns of `BookingFactsRow` but `rentPeriods`. They need `bookings booking` and `FACT_JOINS`. */
export const FACT_COLUMNS = `
  booking.id, booking.listing_id, booking.tenant_id, booking.provider_id, booking.state,
  booking.state_changed_at, booking.start_date, booking.end_date, booking.time_zone,
  booking.rent_cents, booking.joined_rent_cents, booking.deposit_cents, booking.auto_pay, ${PROPOSAL_COLUMN},
  booking.stay_ended_at, booking.paused_at, booking.resumed_at,
  booking.move_in_confirmed_at, booking.closure_cause, booking.dispute_window_restarted_at,
  (SELECT closure_cause FROM bookings WHERE id = booking.partner_booking_id) AS partner_closure_cause,
  CASE WHEN booking.state IN ('cancelled', 'refunded') THEN (
    SELECT json_build_object('owedCents', escrow_cents + owed_to_tenant_cents, 'sentCents', refunded_cents)
    FROM get_ledger_balances(booking.id) WHERE charged_cents > 0
  ) END AS refund,
  CASE WHEN booking.state = 'requested' THEN find_request_obstacle(booking) END AS request_obstacle,
  agreement.id IS NOT NULL AS has_agreement, agreement.sent_at AS agreement_sent_at,
  agreement.tenant_signed_at IS NOT NULL AS has_tenant_signed,
  agreement.provider_signed_at IS NOT NULL AS has_provider_signed,
  coalesce(next_rent.has_failed, booking.has_first_charge_failed) AS has_charge_failed,
  (SELECT reply FROM disputes WHERE booking_id = booking.id) IS NOT NULL AS has_dispute_reply,
  booking.minimum_charge_cents, booking.payment_retry_until,
  (SELECT coalesce(json_agg(json_build_object(
     'role', CASE user_id WHEN booking.tenant_id THEN 'tenant' ELSE 'provider' END,
     'amountCents', amount_cents, 'periodIndex', period_index, 'isByPayer', payer_id IS NOT NULL,
     'needsApproval', approval_url IS NOT NULL AND NOT is_cancel_requested)), '[]')
   FROM payments charge
   WHERE booking_id = booking.id AND charge.status = 'pending' AND kind = 'charge') AS pending_charges,
  (SELECT find_payout_hold_reason(booking.id, booking.provider_id)
   FROM payouts WHERE booking_id = booking.id AND state = 'held' LIMIT 1) AS held_payout_reason,
  deposit.status AS deposit_status, deposit.deductions_proposed_at,
  coalesce(deposit.has_charge_failed, false) AS has_deposit_charge_failed`;

export const FACT_JOINS = `
  LEFT JOIN agreements agreement
    ON agreement.booking_id = booking.id AND agreement.version = booking.agreement_version
  LEFT JOIN deposit_returns deposit ON deposit.booking_id = booking.id
  LEFT JOIN LATERAL (
    SELECT charge_failed_at IS NOT NULL AS has_failed
    FROM rent_periods
    WHERE booking_id = booking.id AND status = 'due' AND amount_cents > 0
      AND (booking.state = 'released' OR booking.stay_ended_at IS NOT NULL)
    ORDER BY period_index LIMIT 1
  ) next_rent ON true`;

/** The ledger balances of `booking`, as `BookingMoney`. */
export const MONEY_COLUMN = `
  (SELECT json_build_object(
     'chargedCents', charged_cents, 'escrowCents', escrow_cents,
     'owedToProviderCents', owed_to_provider_cents, 'owedToTenantCents', owed_to_tenant_cents,
     'paidOutCents', paid_out_cents, 'refundedCents', refunded_cents)
   FROM get_ledger_balances(booking.id)) AS money`;
