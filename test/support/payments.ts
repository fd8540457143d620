import { randomUUID } from 'node:crypto';
import type { PaymentFailureReason } from '@semestay/contract/bookings';
import { setInstrument } from '../../dev/stand-ins/processor/instrument-store';
import { listOpenPayments } from '../../dev/stand-ins/processor/payment-store';
import type { InstrumentType } from '../../server/src/ports/payment-processor';
import { createBooking } from './bookings';
import type { TestServer } from './test-server';
import { submitVendorPage } from './vendor-pages';

export function removeInstrument(server: TestServer, user: { id: string }, type: InstrumentType) {
  return setInstrument(server.database, user.id, type, null);
}

/** A signed booking whose first charge is open. */
export async function createOpenCharge(server: TestServer, outcome: 'approval' | 'processing') {
  const fixture = await createBooking(server, { state: 'signed' });
  await server.planNext('charge', outcome);
  return { ...fixture, response: await fixture.tenant.request('POST', `${fixture.path}/charge`) };
}

/** Ends the booking's open payments at the processor, and applies its events. By default they succeed. */
export async function settleOpenPayments(
  server: TestServer,
  { id }: { id: string },
  failureReason?: PaymentFailureReason,
) {
  for (const { bookingId, reference } of await listOpenPayments(server.database)) {
    if (bookingId === id) await server.devServer.standIns.settlePayment(reference, failureReason);
  }
  await server.runDueWork();
}

export async function refundHeldPayouts(server: TestServer, { id }: { id: string }) {
  await server.database.execute(
    "SELECT support.rule_on_held_payout(payout_id, 'refund_payout', 'No answer.') FROM support.held_payouts WHERE booking_id = $1",
    [id],
  );
  await server.runDueWork();
}

export async function submitPayerForm(url: string, fields: Record<string, string | number>) {
  const response = await fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
  return { status: response.status, headers: response.headers, text: await response.text() };
}

/** Someone who has opened the tenant's link and added `card`. `url` is their own page. */
export async function createPayer(
  { tenant, path },
  { card = 'mastercard', name = 'Inês Ribeiro' } = {},
) {
  const { url: sharedUrl } = await tenant.post(`${path}/payer-link`);
  const email = `${randomUUID()}@example.com`;
  const { headers } = await submitPayerForm(sharedUrl, { intent: 'add_card', name, email });
  const url = await submitVendorPage(headers.get('Refresh').replace('0; url=', ''), card);
  return { email, url, sharedUrl, submitForm: (fields) => submitPayerForm(url, fields) };
}
