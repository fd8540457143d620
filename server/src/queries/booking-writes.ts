import type { BookingState, ClosureCause, RentPlan } from '@semestay/contract/bookings';
import type { CalendarDate } from '@semestay/contract/core';
import type { Queryable } from '../database/queryable';

export interface NewBooking {
  id: string;
  listingId: string;
  tenantId: string;
  threadId: string;
  partnerBookingId: string | null;
  note: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  joinedRentCents: number;
  minimumChargeCents: number;
}

/** Copies the provider, the time zone and every term from the listing. */
export async function insertBooking(
  transaction: Queryable,
  booking: NewBooking,
  now: Date,
): Promise<void> {
  const { id, listingId, tenantId, threadId, partnerBookingId, note, startDate, endDate } = booking;
  await transaction.submitStatement(
    `INSERT INTO bookings (
       id, listing_id, tenant_id, thread_id, partner_booking_id, note, start_date, end_date,
       provider_id, rent_cents, deposit_cents, time_zone, home_terms,
       state, state_changed_at, created_at, processed_at, joined_rent_cents, minimum_charge_cents)
     SELECT $1, listing.id, $3, $4, $5, $6, $7, $8,
            listing.provider_id, listing.price_cents, listing.deposit_cents, city.time_zone,
            get_home_terms(listing), 'requested', $9, $9, $9, $10, $11
     FROM listings listing JOIN cities city ON city.id = listing.city_id
     WHERE listing.id = $2`,
    [
      id,
      listingId,
      tenantId,
      threadId,
      partnerBookingId,
      note,
      startDate,
      endDate,
      now,
      booking.joinedRentCents,
      booking.minimumChargeCents,
    ],
  );
}

/** Triggers check the transition and update the listing's spots. */
export async function updateBookingState(
  transaction: Queryable,
  bookingId: string,
  { state, closureCause }: { state: BookingState; closureCause: ClosureCause | null },
  changedAt: Date,
): Promise<void> {
  await transaction.submitStatement(
    `UPDATE bookings
     SET state = $2, state_changed_at = $3, closure_cause = $4,
         move_in_confirmed_at = CASE WHEN $2 = 'moved_in'::booking_state
                                     THEN $3 ELSE move_in_confirmed_at END
     WHERE id = $1`,
    [bookingId, state, changedAt, closureCause],
  );
}

export async function restartDisputeWindow(
  transaction: Queryable,
  bookingId: string,
  restartedAt: Date,
): Promise<void> {
  await transaction.submitStatement(
    'UPDATE bookings SET dispute_window_restarted_at = $2 WHERE id = $1',
    [bookingId, restartedAt],
  );
}

export async function extendPaymentDeadline(
  transaction: Queryable,
  bookingId: string,
  retryUntil: Date,
): Promise<void> {
  await transaction.submitStatement('UPDATE bookings SET payment_retry_until = $2 WHERE id = $1', [
    bookingId,
    retryUntil,
  ]);
}

/** `reference` is the processor's, or null when the charge failed. */
export async function saveFirstChargeResult(
  transaction: Queryable,
  bookingId: string,
  reference: string | null,
): Promise<void> {
  await transaction.submitStatement(
    `UPDATE bookings SET payment_intent_id = $2, has_first_charge_failed = $2::text IS NULL
     WHERE id = $1`,
    [bookingId, reference],
  );
}

export async function updateAutoPay(
  transaction: Queryable,
  bookingId: string,
  autoPay: boolean,
  today: CalendarDate,
): Promise<void> {
  await transaction.submitStatement(
    `UPDATE bookings SET auto_pay = $2, auto_pay_enabled_on = CASE WHEN $2 THEN $3::date END
     WHERE id = $1 AND auto_pay <> $2`,
    [bookingId, autoPay, today],
  );
}

export async function updateBookingTerms(
  transaction: Queryable,
  bookingId: string,
  { startDate, endDate, rentCents, depositCents, joinedRentCents }: RentPlan,
): Promise<void> {
  await transaction.submitStatement(
    `UPDATE bookings
     SET start_date = $2, end_date = $3, rent_cents = $4, deposit_cents = $5, joined_rent_cents = $6
     WHERE id = $1`,
    [bookingId, startDate, endDate, rentCents, depositCents, joinedRentCents],
  );
}

export async function updateMinimumCharge(
  transaction: Queryable,
  bookingId: string,
  minimumChargeCents: number,
): Promise<void> {
  await transaction.submitStatement('UPDATE bookings SET minimum_charge_cents = $2 WHERE id = $1', [
    bookingId,
    minimumChargeCents,
  ]);
}

export async function markPaused(
  transaction: Queryable,
  bookingId: string,
  pausedAt: Date,
): Promise<void> {
  await transaction.submitStatement('UPDATE bookings SET paused_at = $2 WHERE id = $1', [
    bookingId,
    pausedAt,
  ]);
}

export async function markResumed(
  transaction: Queryable,
  bookingId: string,
  resumedAt: Date,
): Promise<void> {
  await transaction.submitStatement(
    'UPDATE bookings SET paused_at = NULL, resumed_at = $2 WHERE id = $1',
    [bookingId, resumedAt],
  );
}

export async function markStayEnded(
  transaction: Queryable,
  bookingId: string,
  endedAt: Date,
): Promise<void> {
  await transaction.submitStatement('UPDATE bookings SET stay_ended_at = $2 WHERE id = $1', [
    bookingId,
    endedAt,
  ]);
}
