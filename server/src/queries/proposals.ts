import type { BookingState, Proposal } from '@semestay/contract/bookings';
import type { CalendarDate } from '@semestay/contract/core';
import type { Queryable } from '../database/queryable';

export interface OpenProposal extends Omit<
  Proposal,
  'bookingId' | 'previousTerms' | 'schedule' | 'rentDifferenceCents'
> {
  bookingState: BookingState;
  previousEndDate: CalendarDate;
  /** The number of rent periods on the proposed terms. */
  periodCount: number;
  /** The later rent in the first payment on the proposed terms. */
  joinedRentCents: number;
  signedName: string | null;
}

export type ProposalOutcome = 'accepted' | 'declined' | 'withdrawn' | 'replaced' | 'lapsed';

export const FROM_OPEN_PROPOSAL = `
  FROM booking_proposals proposal WHERE proposal.booking_id = booking.id AND proposal.status = 'open'`;

/** The `OpenProposal` of `booking`. */
export const PROPOSAL_COLUMN = `
  (SELECT json_build_object(
     'id', id, 'kind', kind, 'proposedBy', proposed_by, 'startDate', start_date, 'endDate', end_date,
     'rentCents', rent_cents, 'depositCents', deposit_cents, 'bookingState', booking_state,
     'previousEndDate', previous_end_date, 'periodCount', period_count, 'joinedRentCents', joined_rent_cents,
     'agreement', proposal.agreement, 'signedName', signed_name,
     'createdAt', format_instant(created_at), 'expiresAt', format_instant(expires_at))
   ${FROM_OPEN_PROPOSAL}) AS proposal`;

/** Whether the open proposal's new dates have lost their spot, or its agreement has an old name. */
export const IS_PROPOSAL_OBSOLETE_COLUMN = `
  EXISTS (
    SELECT ${FROM_OPEN_PROPOSAL} AND (
      NOT can_move_booking(booking, proposal.start_date, proposal.end_date) OR EXISTS (
        SELECT FROM users
        WHERE (id = booking.tenant_id AND name <> proposal.agreement #>> '{terms,tenantName}')
           OR (id = booking.provider_id AND name <> proposal.agreement #>> '{terms,providerName}')))
  ) AS is_proposal_obsolete`;

export async function insertProposal(
  transaction: Queryable,
  bookingId: string,
  proposal: OpenProposal,
): Promise<void> {
  const { id, kind, proposedBy, startDate, endDate, rentCents, depositCents } = proposal;
  const { bookingState, previousEndDate, periodCount, agreement, signedName } = proposal;
  await transaction.submitStatement(
    `INSERT INTO booking_proposals (
       booking_id, id, kind, proposed_by, start_date, end_date, rent_cents, deposit_cents,
       booking_state, previous_end_date, period_count, agreement, signed_name, created_at, expires_at,
       joined_rent_cents)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)`,
    [
      bookingId,
      id,
      kind,
      proposedBy,
      startDate,
      endDate,
      rentCents,
      depositCents,
      bookingState,
      previousEndDate,
      periodCount,
      agreement,
      signedName,
      proposal.createdAt,
      proposal.expiresAt,
      proposal.joinedRentCents,
    ],
  );
}

export async function closeOpenProposal(
  transaction: Queryable,
  bookingId: string,
  outcome: ProposalOutcome,
): Promise<void> {
  await transaction.submitStatement(
    `UPDATE booking_proposals SET status = $2, agreement = NULL, signed_name = NULL
     WHERE booking_id = $1 AND status = 'open'`,
    [bookingId, outcome],
  );
}

export function findClosedProposal(
  transaction: Queryable,
  bookingId: string,
  proposalId: string,
): Promise<{ outcome: ProposalOutcome } | undefined> {
  return transaction.queryOptionalRow(
    "SELECT status AS outcome FROM booking_proposals WHERE booking_id = $1 AND id = $2 AND status <> 'open'",
    [bookingId, proposalId],
  );
}

export async function canMoveBooking(
  transaction: Queryable,
  bookingId: string,
  { startDate, endDate }: { startDate: CalendarDate; endDate: CalendarDate },
): Promise<boolean> {
  const statement = 'SELECT FROM bookings WHERE id = $1 AND can_move_booking(bookings, $2, $3)';
  return (await transaction.execute(statement, [bookingId, startDate, endDate])) > 0;
}

/** Whether the stay runs as long as its agreement says, and its room is free on the day after. */
export async function isExtensionWorthOffering(
  transaction: Queryable,
  bookingId: string,
): Promise<boolean> {
  const rowCount = await transaction.execute(
    `SELECT FROM bookings booking JOIN agreements agreement ON booking_id = booking.id AND version = agreement_version
     WHERE booking.id = $1 AND end_date >= (agreement.terms ->> 'endDate')::date
       AND can_move_booking(booking, start_date, end_date + 1)`,
    [bookingId],
  );
  return rowCount > 0;
}
