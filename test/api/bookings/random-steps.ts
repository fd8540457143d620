import { addCalendarDays } from '@semestay/contract/core';
import { addHours } from 'date-fns/addHours';
import fc from 'fast-check';
import { getToday } from '../../support/bookings';
import { createListing } from '../../support/listings';
import { createUser } from '../../support/users';

const USER_NAME = 'Sam Rivera';

/** Two providers, one of them unverified, with three tenants competing for their spots. */
export async function createMarket(server) {
  const providers = [await createUser(server, { idStatus: 'verified' }), await createUser(server)];
  const tenants = [await createUser(server), await createUser(server), await createUser(server)];
  const availability = { availableFrom: '2027-04-01', availableTo: '2040-01-01' };
  const listings = [
    await createListing(providers[0], { ...availability, spotsTotal: 2 }),
    await createListing(providers[1], { ...availability, spotsTotal: 2, priceCents: 1024_10 }),
  ];
  return { server, providers, tenants, listings, bookings: [] };
}

const requestsByAction = {
  accept: ['accept'],
  decline: ['decline'],
  cancel: ['cancel'],
  send_agreement: ['agreement'],
  sign: ['agreement/sign', { typedName: USER_NAME, consent: true }],
  pay: ['charge'],
  confirm_move_in: ['confirm-move-in'],
  dispute: ['dispute', { details: 'No key' }],
  reply_to_dispute: ['dispute/reply', { details: 'Under the mat' }],
  propose_end: ['end/propose'],
  agree_to_end: ['end/agree'],
  dismiss_end: ['end/dismiss'],
  set_auto_pay: ['auto-pay', { autoPay: false }, 'PUT'],
  return_deposit: ['deposit/return', { deductions: [{ description: 'Lamp', amountCents: 80_00 }] }],
  pay_deposit: ['deposit/pay'],
  review_deductions: ['deposit/contest', { details: 'It was broken' }],
};

const pickItem = (items, choice) => items[choice % items.length];

/** A refusal is a valid outcome of a random request, and gives undefined. A server error is not. */
async function sendRequest(user, method, path, body?) {
  const response = await user.request(method, path, body);
  if (response.status >= 500) throw new Error(`${method} ${path} returned ${response.status}`);
  return response.status === 200 ? response.body : undefined;
}

/** Takes one of the actions that `listActions` gives for either party's view of the booking. */
async function takeAction({ path, parties }, choice, listActions) {
  const candidates = [];
  for (const user of parties) {
    const actions = listActions(await user.get(path)).filter(
      (action) => action in requestsByAction,
    );
    candidates.push(...actions.map((action) => ({ user, action })));
  }
  if (candidates.length === 0) return undefined;
  const { user, action } = pickItem(candidates, choice);
  const [route, body, method = 'POST'] = requestsByAction[action];
  return sendRequest(user, method, `${path}/${route}`, body);
}

function defineActionStep(listActions) {
  return async ({ bookings }, choice) => {
    const booking = pickItem(bookings.slice(-4), Math.floor(choice / 100));
    if (booking) await takeAction(booking, choice, listActions);
  };
}

const listMainAction = ({ mainAction }) => [mainAction];

/** Requests a stay and takes it some way towards move-in, which is six actions away, or a dispute. */
async function startBooking({ server, providers, tenants, listings, bookings }, choice) {
  const startDate = addCalendarDays(getToday(server), pickItem([0, 0, 0, 0, 3], choice));
  const tenant = pickItem(tenants, choice);
  const created = await sendRequest(tenant, 'POST', '/bookings', {
    listingId: pickItem(listings, choice).id,
    startDate,
    endDate: addCalendarDays(startDate, 31 + (choice % 41)),
  });
  if (!created) return;

  const booking = {
    path: `/bookings/${created.id}`,
    parties: [tenant, pickItem(providers, choice)],
  };
  bookings.push(booking);
  const actionCount = pickItem([0, 2, 4, 5, 5, 6, 7], choice);
  for (let index = 0; index < actionCount; index++) {
    if (!(await takeAction(booking, choice, listMainAction))) return;
  }
  if (choice % 11 < 5) await takeAction(booking, choice, () => ['dispute']);
}

async function planFailure({ server }, choice) {
  await server.database.execute('DELETE FROM stand_ins.planned_failures');
  await server.failNext(pickItem(['charge', 'transfer', 'refund'], choice));
}

async function ruleAsSupport({ server }, choice) {
  const outcome = pickItem(['released', 'refunded'], choice);
  await server.database.pool.query(`
    SELECT support.rule_on_dispute(booking_id, '${outcome}', 'Test') FROM support.open_disputes;
    SELECT support.rule_on_deposit(booking_id, 47000, 'Test') FROM support.contested_deposits;
    SELECT support.rule_on_held_payout(payout_id, 'refund_payout', 'Test')
    FROM support.held_payouts WHERE needs_ruling`);
  await server.runDueWork();
}

/** Verifies a provider, or resets a verified one by changing their name and changing it back. */
async function toggleVerification({ providers }, choice) {
  const provider = pickItem(providers, choice);
  if ((await provider.post('/identity/start')).status === 'verified') {
    await provider.patch('/me', { name: 'Another Name' });
    await provider.patch('/me', { name: USER_NAME });
  }
  await provider.get('/identity/status');
}

const stepTypes = {
  startBooking: { weight: 5, runStep: startBooking },
  mainAction: { weight: 6, runStep: defineActionStep(listMainAction) },
  allowedAction: { weight: 4, runStep: defineActionStep(({ actions }) => actions) },
  anyAction: { weight: 2, runStep: defineActionStep(() => Object.keys(requestsByAction)) },
  moveClock: {
    weight: 4,
    runStep: ({ server }, choice) =>
      server.setClock(
        addHours(server.context.clock.now(), pickItem([2, 30, 80, 300, 750, 1000], choice)),
      ),
  },
  planFailure: { weight: 3, runStep: planFailure },
  ruleAsSupport: { weight: 2, runStep: ruleAsSupport },
  toggleVerification: { weight: 1, runStep: toggleVerification },
};

export const stepArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(stepTypes).map(([type, { weight }]) => ({
      arbitrary: fc.constant(type),
      weight,
    })),
  ),
  choice: fc.noBias(fc.nat(100_000)),
});

export function runStep(market, { type, choice }) {
  return stepTypes[type].runStep(market, choice);
}
