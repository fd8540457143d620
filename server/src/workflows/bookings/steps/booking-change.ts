import {
  canTransition,
  type BookingActor,
  type BookingRole,
  type BookingState,
  type ClosureCause,
} from '@semestay/contract/bookings';
import type { Context } from '../../../context';
import type { Transaction } from '../../../database/database';
import type { LockedBooking } from '../../../queries/booking-locks';
import { updateBookingState } from '../../../queries/booking-writes';

/** One change to a booking whose row lock `transaction` holds. */
export interface BookingChange {
  context: Context;
  transaction: Transaction;
  /** The booking as it was before the change. */
  booking: LockedBooking;
  actor: BookingActor;
  /** When the change takes effect. For overdue work this is its due time, not the clock's. */
  at: Date;
}

export interface PartyChange extends BookingChange {
  actor: BookingRole;
}

export type ApplyChange = (change: BookingChange) => Promise<unknown>;

/** Work that happens by itself at `dueAt`. Once applied, it must no longer be listed. */
export interface BookingStep {
  dueAt: Date;
  applyChange: ApplyChange;
}

export interface Reminder extends BookingStep {
  /** After downtime, a reminder is dropped when the clock is already past this time. */
  expiresAt?: Date;
}

export function getPartyId(booking: LockedBooking, role: BookingRole): string {
  return role === 'tenant' ? booking.tenantId : booking.providerId;
}

/** Makes a listed transition, and returns `change` with the booking in its new state. */
export async function changeState(
  change: BookingChange,
  state: BookingState,
  closureCause: ClosureCause | null = null,
): Promise<BookingChange> {
  const { transaction, booking, actor, at } = change;
  if (!canTransition(booking.state, state, actor)) {
    throw new Error(`Booking ${booking.id}: ${actor} cannot change ${booking.state} to ${state}`);
  }
  await updateBookingState(transaction, booking.id, { state, closureCause }, at);
  return { ...change, booking: { ...booking, state, stateChangedAt: at.toISOString() } };
}
