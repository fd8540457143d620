import type { PaymentKind, Payout } from '@semestay/contract/bookings';
import type { PaymentRequest, PaymentResult } from '../../server/src/ports/payment-processor';
import type { Services } from '../../server/src/ports/services';
import type { BookingFixture } from './bookings';
import type { TestServer } from './test-server';

/** The processor's own record of a booking, oldest first, such as "charge 145000". */
export async function listMoneyMoves(server: TestServer, { id }: { id: string }) {
  const records = await server.listProcessorRecords(id);
  return records.map(({ kind, amountCents }) => `${kind} ${amountCents}`);
}

export async function listPayouts({ id, provider }: BookingFixture): Promise<Payout[]> {
  const { items } = await provider.get('/payouts?limit=50');
  return items.filter((payout: Payout) => payout.bookingId === id);
}

export async function listPayoutStates(fixture: BookingFixture) {
  return (await listPayouts(fixture)).map((payout) => payout.state);
}

/** Such as "2027-05-01 95000 paid". */
export async function listRentPeriods({ tenant, path }: BookingFixture) {
  const { rentPeriods } = await tenant.get(path);
  return rentPeriods.map(
    ({ dueDate, amountCents, status }) => `${dueDate} ${amountCents} ${status}`,
  );
}

export async function getBookingState({ tenant, path }: BookingFixture): Promise<string> {
  return (await tenant.get(path)).state;
}

/** The titles of a user's alerts, in no particular order. */
export async function listAlertTitles(server: TestServer, user: { id: string }) {
  const alerts = await server.database.queryRows<{ title: string }>(
    'SELECT resolve_references(title, user_id) AS title FROM alerts WHERE user_id = $1',
    [user.id],
  );
  return alerts.map((alert) => alert.title);
}

type ProcessorInterceptor = (
  callProcessor: () => Promise<PaymentResult>,
  kind: PaymentKind,
  request: PaymentRequest,
) => Promise<PaymentResult>;

/** `services`, with every call to the payment processor going through `interceptCall`. */
export function wrapProcessor(services: Services, interceptCall: ProcessorInterceptor): Services {
  const wrapMethod = (kind: PaymentKind) => (request: PaymentRequest) =>
    interceptCall(() => services.paymentProcessor[kind](request), kind, request);
  return {
    ...services,
    paymentProcessor: {
      ...services.paymentProcessor,
      charge: wrapMethod('charge'),
      transfer: wrapMethod('transfer'),
      refund: wrapMethod('refund'),
    },
  };
}

/** For each kind of payment: the tenant's action that causes it, and the expected outcome. */
export const paymentCases = [
  {
    kind: 'charge',
    options: { state: 'signed' },
    action: 'charge',
    expectedMoves: ['charge 145000'],
    expectedBooking: {
      state: 'paid_escrow',
      money: { chargedCents: 1450_00, escrowCents: 1450_00 },
    },
  },
  {
    kind: 'transfer',
    options: { state: 'paid_escrow', startDate: '2027-04-01' },
    action: 'confirm-move-in',
    expectedMoves: ['charge 145000', 'transfer 145000'],
    expectedBooking: { state: 'released', money: { paidOutCents: 1450_00 } },
  },
  {
    kind: 'refund',
    options: { state: 'paid_escrow' },
    action: 'cancel',
    expectedMoves: ['charge 145000', 'refund 145000'],
    expectedBooking: { state: 'cancelled', money: { refundedCents: 1450_00 } },
  },
] as const;

/** Each as its due date and cents, such as "2027-05-03 930". */
export async function listScheduledPayouts(stay) {
  const payouts = (await listPayouts(stay)).filter(({ state }) => state === 'scheduled');
  return payouts.map(({ dueDate, amountCents }) => `${dueDate} ${amountCents}`);
}
