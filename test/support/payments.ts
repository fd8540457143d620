import { setInstrument } from '../../dev/stand-ins/processor/instrument-store';
import { listOpenPayments } from '../../dev/stand-ins/processor/payment-store';
import type { InstrumentType } from '../../server/src/ports/payment-processor';
import { createBooking } from './bookings';
import type { TestServer } from './test-server';

export function removeInstrument(server: TestServer, user: { id: string }, type: InstrumentType) {
  return setInstrument(server.database, user.id, type, null);
}

/** A signed booking whose first charge is open. */
export async function createOpenCharge(server: TestServer, outcome: 'approval' | 'processing') {
  const fixture = await createBooking(server, { state: 'signed' });
  await server.planNext('charge', outcome);
  return { ...fixture, response: await fixture.tenant.request('POST', `${fixture.path}/charge`) };
}

/** Lets the booking's open payments succeed at the processor, and applies its events. */
export async function settleOpenPayments(server: TestServer, { id }: { id: string }) {
  for (const { bookingId, reference } of await listOpenPayments(server.database)) {
    if (bookingId === id) await server.devServer.standIns.settlePayment(reference);
  }
  await server.runDueWork();
}
