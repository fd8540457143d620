import type { CalendarDate } from '../core';
import type { ClosureCause } from './booking-closure';
import type { PayoutHoldReason } from './payments';
import type { Proposal } from './proposals';
import { findOldestRentCharge, type RentCharge } from './rent-charges';
import type { RentPeriod } from './rent-periods';
import type { BookingRole, BookingTiming } from './transitions';

export const depositStatuses = ['due', 'deductions_proposed', 'contested', 'settled'] as const;
type DepositStatus = (typeof depositStatuses)[number];

/** What keeps a request from being accepted. The first three decline it. */
type RequestObstacle = 'archived' | 'dates_moved' | 'filled' | 'reserved' | 'remaining_dates_off';

/** A charge whose result is not final. `role` is the party who owes the money. */
export interface PendingCharge {
  role: BookingRole;
  amountCents: number;
  /** Null for a deposit's return. */
  periodIndex: number | null;
  needsApproval: boolean;
  /** Someone pays it through the tenant's payer link. */
  isByPayer: boolean;
}

/** What the status wording, the allowed actions and the deadline depend on. */
export interface BookingFacts extends BookingTiming {
  endDate: CalendarDate;
  rentCents: number;
  joinedRentCents: number;
  depositCents: number;
  hasAgreement: boolean;
  hasTenantSigned: boolean;
  hasProviderSigned: boolean;
  moveInConfirmedAt: string | null;
  closureCause: ClosureCause | null;
  requestObstacle: RequestObstacle | null;
  /** What goes back to the tenant. Null unless a paid booking was cancelled or refunded. */
  refund: { owedCents: number; sentCents: number } | null;
  /** In order, so a period's position is its `periodIndex`. */
  rentPeriods: RentPeriod[];
  /** A charge for the oldest unpaid amount has failed. */
  hasChargeFailed: boolean;
  autoPay: boolean;
  hasDisputeReply: boolean;
  /** At most one for each party. */
  pendingCharges: PendingCharge[];
  /** Rent below this amount is charged together with its neighbor. */
  minimumChargeCents: number;
  /** Null when no payout is held. */
  heldPayoutReason: PayoutHoldReason | null;
  /** The open proposal. */
  proposal: Pick<Proposal, 'kind' | 'proposedBy'> | null;
  /** Set once a stay that began has ended, on time or early. */
  stayEndedAt: string | null;
  depositStatus: DepositStatus | null;
  deductionsProposedAt: string | null;
  hasDepositChargeFailed: boolean;
}

/** A booking as one party sees it on one day in the listing's zone. */
export interface BookingView {
  booking: BookingFacts;
  role: BookingRole;
  today: CalendarDate;
}

export function isStayRunning(booking: BookingFacts): boolean {
  return booking.state === 'released' && booking.stayEndedAt === null;
}

/** Whether the listing can take a request, if need be by letting its remaining dates. */
export function hasRoom({ requestObstacle }: BookingFacts): boolean {
  return requestObstacle === null || requestObstacle === 'remaining_dates_off';
}

/** The party whose proposal of `kind` is open. */
export function findProposer(
  { proposal }: BookingFacts,
  kind: Proposal['kind'],
): BookingRole | null {
  return proposal?.kind === kind ? proposal.proposedBy : null;
}

export function hasSigned(booking: BookingFacts, role: BookingRole): boolean {
  return role === 'tenant' ? booking.hasTenantSigned : booking.hasProviderSigned;
}

/** The oldest unpaid rent of a stay that has begun. It may not be due yet. */
export function findNextRent(booking: BookingFacts): RentCharge | undefined {
  const hasBegun = booking.state === 'released' || booking.stayEndedAt !== null;
  return hasBegun ? findOldestRentCharge(booking) : undefined;
}

export function getDueRent({ booking, today }: BookingView): RentCharge | null {
  const nextRent = findNextRent(booking);
  return nextRent && nextRent.dueDate <= today ? nextRent : null;
}

export function findPendingCharge(
  booking: BookingFacts,
  role: BookingRole,
): PendingCharge | undefined {
  return booking.pendingCharges.find((charge) => charge.role === role);
}
