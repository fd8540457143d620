import type { CalendarDate } from '@semestay/contract/core';
import type { Queryable } from '../database/queryable';
import type { Holder } from '../ports/payment-processor';

export interface Payer {
  id: string;
  name: string;
  email: string | null;
  processorId: string | null;
  isCovering: boolean;
}

export function toHolder({ id, processorId }: Payer): Holder {
  return { id, type: 'guest', processorId };
}

/** A payer's agreement to automatic charges for the rent that is due after `startsAfter`. */
export interface RentCover {
  payer: Payer;
  startsAfter: CalendarDate;
  remainingCents: number;
}

/** What a token opens. `payer` is null for the token that the tenant shares. */
export interface PayerAccess {
  linkId: string;
  bookingId: string;
  tenantId: string;
  tenantName: string;
  payer: Payer | null;
}

/** The row `payer`, as `Payer`. */
export const PAYER_JSON = `json_build_object(
  'id', payer.id, 'name', payer.name, 'email', payer.email, 'processorId', payer.payment_customer_id,
  'isCovering', payer.covered_cents > 0)`;

export const RENT_COVER_COLUMN = `
  (SELECT json_build_object('payer', ${PAYER_JSON}, 'startsAfter', covers_after, 'remainingCents', covered_cents)
   FROM payers payer WHERE payer.booking_id = booking.id AND covered_cents > 0) AS rent_cover`;

/** `booking` is live, or rent is still owed for its stay. */
const CAN_HAVE_LINK = `(booking.is_live OR booking.stay_ended_at IS NOT NULL AND EXISTS (
  SELECT FROM rent_periods WHERE booking_id = booking.id AND status = 'due' AND amount_cents > 0))`;

export const HAS_PAYER_LINK_COLUMN = `
  EXISTS (SELECT FROM payer_links WHERE booking_id = booking.id AND revoked_at IS NULL)
    AND ${CAN_HAVE_LINK} AS has_payer_link`;

/** Returns the booking's link, creating it if there is none. An ended booking gets none. */
export function upsertPayerLink(
  database: Queryable,
  bookingId: string,
  now: Date,
): Promise<{ id: string } | undefined> {
  return database.queryOptionalRow(
    `INSERT INTO payer_links (booking_id, created_at)
     SELECT id, $2 FROM bookings booking WHERE id = $1 AND ${CAN_HAVE_LINK}
     ON CONFLICT (booking_id) WHERE revoked_at IS NULL DO UPDATE SET revoked_at = NULL
     RETURNING id`,
    [bookingId, now],
  );
}

export async function markPayerLinkRevoked(
  transaction: Queryable,
  bookingId: string,
  now: Date,
): Promise<void> {
  await transaction.execute(
    'UPDATE payer_links SET revoked_at = $2 WHERE booking_id = $1 AND revoked_at IS NULL',
    [bookingId, now],
  );
}

/** `id` is that of a link or of a payer. */
export function findPayerAccess(database: Queryable, id: string): Promise<PayerAccess | undefined> {
  return database.queryOptionalRow(
    `SELECT link.id AS link_id, link.booking_id, booking.tenant_id,
            (SELECT name FROM users WHERE id = booking.tenant_id) AS tenant_name,
            (SELECT ${PAYER_JSON} FROM payers payer WHERE id = $1) AS payer
     FROM payer_links link JOIN bookings booking ON booking.id = link.booking_id
     WHERE link.id = coalesce((SELECT link_id FROM payers WHERE id = $1), $1)
       AND link.revoked_at IS NULL AND ${CAN_HAVE_LINK}`,
    [id],
  );
}

/** The booking's last rent payment, if this payer made it after the stay and their link is not revoked. */
export function findFinalPayerPayment(
  database: Queryable,
  payerId: string,
): Promise<{ amountCents: number } | undefined> {
  return database.queryOptionalRow(
    `SELECT payment.amount_cents
     FROM payers payer
     JOIN payer_links link ON link.id = payer.link_id AND link.revoked_at IS NULL
     JOIN bookings booking ON booking.id = payer.booking_id
     JOIN LATERAL (
       SELECT payer_id, amount_cents, created_at FROM payments
       WHERE booking_id = booking.id AND purpose = 'rent_charge' AND status = 'succeeded'
       ORDER BY sequence DESC LIMIT 1
     ) payment ON payment.payer_id = payer.id AND payment.created_at >= booking.stay_ended_at
     WHERE payer.id = $1`,
    [payerId],
  );
}

export function insertPayer(
  database: Queryable,
  { linkId, bookingId }: PayerAccess,
  { name, email }: Pick<Payer, 'name' | 'email'>,
  now: Date,
): Promise<Payer> {
  return database.queryRow(
    `INSERT INTO payers (link_id, booking_id, name, email, created_at) VALUES ($1, $2, $3, $4, $5)
     RETURNING id, name, email, payment_customer_id AS processor_id, false AS is_covering`,
    [linkId, bookingId, name, email, now],
  );
}

export async function savePayerProcessorId(
  database: Queryable,
  payerId: string,
  processorId: string,
): Promise<void> {
  await database.execute('UPDATE payers SET payment_customer_id = $2 WHERE id = $1', [
    payerId,
    processorId,
  ]);
}

export async function saveRentCover(
  transaction: Queryable,
  { payer, startsAfter, remainingCents }: RentCover,
): Promise<void> {
  await transaction.execute(
    'UPDATE payers SET covers_after = $2, covered_cents = $3 WHERE id = $1',
    [payer.id, startsAfter, remainingCents],
  );
}
