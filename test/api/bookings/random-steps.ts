import { addCalendarDays } from '@semestay/contract/core';
import { addHours } from 'date-fns/addHours';
import fc from 'fast-check';
import { listOpenPayments } from '../../../dev/stand-ins/processor/payment-store';
import { createSession } from '../../../server/src/workflows/accounts/sessions/session-tokens';
import { advanceBookingToNow } from '../../../server/src/workflows/bookings/steps/advance-booking';
import { createApiClient } from '../../support/api-client';
import { getToday } from '../../support/bookings';
import { createListing } from '../../support/listings';
import { runLostWork } from '../../support/lost-work';
import { setMinimumCharge } from '../../support/minimum-charge';
import { settleOpenPayments } from '../../support/payments';
import { callSupportFunction } from '../../support/runbook';
import { createUser } from '../../support/users';

const USER_NAME = 'Sam Rivera';

/** Two providers, one of them unverified, with three tenants competing for their spots. */
export async function createMarket(server, profile) {
  const providers = [await createUser(server, { idStatus: 'verified' }), await createUser(server)];
  const tenants = [await createUser(server), await createUser(server), await createUser(server)];
  const availability = { availableFrom: '2027-04-01', availableTo: '2040-01-01' };
  const listings = [
    await createListing(providers[0], {
      ...availability,
      spotsTotal: 2,
      letRemainingDates: true,
      ...profile.listings[0],
    }),
    await createListing(providers[1], { ...availability, spotsTotal: 2, ...profile.listings[1] }),
  ];
  return { server, profile, providers, tenants, listings, bookings: [] };
}

const pickItem = (items, choice) => items[choice % items.length];
const signature = { typedName: USER_NAME, consent: true };

function buildProposal({ state, startDate, endDate }, choice, profile) {
  const changes = [
    { endDate: addCalendarDays(endDate, pickItem(profile.extensionDayCounts, choice)) },
    { startDate: addCalendarDays(startDate, 2), endDate: addCalendarDays(endDate, 4) },
    profile.buildOffer(choice),
  ];
  const changeCount = { released: 1, paid_escrow: 2 }[state] ?? changes.length;
  return ['proposals', { ...pickItem(changes.slice(0, changeCount), choice), ...signature }];
}

/** A route with its body and method, or a function of the booking that gives them. */
const requestsByAction = {
  accept: ['accept'],
  decline: ['decline'],
  cancel: ['cancel'],
  send_agreement: ['agreement'],
  sign: ['agreement/sign', signature],
  pay: ['charge'],
  confirm_move_in: ['confirm-move-in'],
  dispute: ['dispute', { details: 'No key' }],
  reply_to_dispute: ['dispute/reply', { details: 'Under the mat' }],
  propose_change: buildProposal,
  answer_proposal: ({ proposal }, choice) => [
    `proposals/${proposal?.id}/${choice % 7 === 0 ? 'decline' : 'accept'}`,
    signature,
  ],
  withdraw_proposal: ({ proposal }) => [`proposals/${proposal?.id}/withdraw`],
  waive_rent: ({ amountDue }) => ['rent/waive', { ...amountDue }],
  propose_end: ['end/propose'],
  agree_to_end: ['end/agree'],
  dismiss_end: ['end/dismiss'],
  set_auto_pay: ['auto-pay', { autoPay: false }, 'PUT'],
  return_deposit: ({ depositCents }) => [
    'deposit/return',
    { deductions: [{ description: 'Lamp', amountCents: Math.ceil(depositCents / 5) }] },
  ],
  pay_deposit: ['deposit/pay'],
  review_deductions: ['deposit/contest', { details: 'It was broken' }],
};

/** A refusal is a valid outcome of a random request, and gives undefined. A server error is not. */
async function sendRequest(user, method, path, body?) {
  const response = await user.request(method, path, body);
  if (response.status >= 500) throw new Error(`${method} ${path} returned ${response.status}`);
  return response.status === 200 ? response.body : undefined;
}

/** Takes one of the actions that `listActions` gives for either party's view of the booking. */
async function takeAction({ path, parties, profile }, choice, listActions) {
  const candidates = [];
  for (const user of parties) {
    const booking = await sendRequest(user, 'GET', path);
    const actions = booking
      ? listActions(booking).filter((action) => action in requestsByAction)
      : [];
    candidates.push(...actions.map((action) => ({ user, booking, action })));
  }
  if (candidates.length === 0) return undefined;
  const { user, booking, action } = pickItem(candidates, choice);
  const request = requestsByAction[action];
  const [route, body, method = 'POST'] = Array.isArray(request)
    ? request
    : request(booking, choice, profile);
  return sendRequest(user, method, `${path}/${route}`, body);
}

/** A step on one of the latest bookings. */
function defineBookingStep(runOnBooking) {
  return async ({ bookings }, choice) => {
    const booking = pickItem(bookings.slice(-4), Math.floor(choice / 100));
    if (booking) await runOnBooking(booking, choice);
  };
}

function defineActionStep(listActions) {
  return defineBookingStep((booking, choice) => takeAction(booking, choice, listActions));
}

const listMainAction = ({ mainAction }) => [mainAction];

async function requestBooking({ server, profile, providers, tenants, listings, bookings }, choice) {
  const startDate = addCalendarDays(getToday(server), pickItem([0, 0, 0, 3, 75], choice));
  const tenant = pickItem(tenants, choice);
  const created = await sendRequest(tenant, 'POST', '/bookings', {
    listingId: pickItem(listings, choice).id,
    startDate,
    endDate: addCalendarDays(startDate, pickItem(profile.dayCounts, choice)),
  });
  if (!created) return undefined;

  const booking = {
    id: created.id,
    path: `/bookings/${created.id}`,
    parties: [tenant, pickItem(providers, choice)],
    profile,
  };
  bookings.push(booking);
  return booking;
}

/** Requests a stay and takes it some way towards move-in, which is six actions away, or a dispute. */
async function startBooking(market, choice) {
  const booking = await requestBooking(market, choice);
  if (!booking) return;
  const actionCount = pickItem([0, 2, 4, 5, 5, 6, 7], choice);
  for (let index = 0; index < actionCount; index++) {
    if (index === Math.floor(choice / 10) % 7) await negotiateChange(booking, choice);
    if (!(await takeAction(booking, choice, listMainAction))) return;
  }
  if (choice % 11 < 5) await takeAction(booking, choice, () => ['dispute']);
}

/** Signs a stay, and has its first payment fail after the deadline. Half are then paid again. */
async function failPaymentLate(market, choice) {
  const { server } = market;
  const booking = await requestBooking(market, choice);
  if (!booking) return;
  for (let index = 0; index < 4; index++) await takeAction(booking, choice, listMainAction);
  await server.planNext('charge', 'processing');
  await takeAction(booking, choice, listMainAction);
  await server.setClock(addHours(server.context.clock.now(), 80));
  await settleOpenPayments(server, booking, 'declined');
  if (choice % 4 < 2) await takeAction(booking, choice, listMainAction);
}

/** One party proposes a change or an early end, and the other answers it. */
async function negotiateChange(booking, choice) {
  const action = choice % 9 < 2 ? 'propose_end' : 'propose_change';
  if (!(await takeAction(booking, choice, () => [action]))) return;
  const isAnswer = (name) => name === 'answer_proposal' || name === 'agree_to_end';
  await takeAction(booking, choice, ({ actions }) => actions.filter(isAnswer));
}

/** Reinstates the suspended user, or suspends one when there is none. */
async function toggleSuspension(market, choice) {
  const { server, suspendedUser } = market;
  if (!suspendedUser) {
    market.suspendedUser = pickItem([...market.providers, ...market.tenants], choice);
    return callSupportFunction(server, 'suspend_account', market.suspendedUser.id);
  }
  await callSupportFunction(server, 'reinstate_account', suspendedUser.id);
  const session = { userId: suspendedUser.id, deviceName: null, now: server.context.clock.now() };
  Object.assign(
    suspendedUser,
    createApiClient(server.url, await createSession(server.database, session)),
  );
  market.suspendedUser = undefined;
}

/** Runs a month of work, and loses it. */
async function restoreBackup({ server }) {
  const now = addHours(server.context.clock.now(), 750);
  await runLostWork(server, async (context) => {
    const dueBookings = await context.database.queryRows(
      'SELECT id FROM bookings WHERE next_due_at <= $1',
      [now],
    );
    for (const { id } of dueBookings)
      await advanceBookingToNow({ ...context, clock: { now: () => now } }, id);
  });
  await server.setClock(now);
}

/** Settles the payments that are processing, and has the next one of a kind fail or stay processing. */
async function planOutcome({ server }, choice) {
  await server.database.execute('DELETE FROM stand_ins.planned_outcomes');
  for (const { bookingId } of await listOpenPayments(server.database))
    await settleOpenPayments(server, { id: bookingId });
  const outcome = choice % 7 < 3 ? 'processing' : 'failure';
  await server.planNext(pickItem(['charge', 'transfer', 'refund'], choice), outcome);
}

async function ruleAsSupport({ server }, choice) {
  const outcome = pickItem(['released', 'refunded'], choice);
  await server.database.pool.query(`
    SELECT support.rule_on_dispute(booking_id, '${outcome}', 'Test') FROM support.open_disputes;
    SELECT support.rule_on_deposit(booking_id, 47000, 'Test') FROM support.contested_deposits;
    SELECT support.rule_on_held_payout(payout_id, 'refund_payout', 'Test')
    FROM support.held_payouts WHERE needs_ruling;
    SELECT support.cancel_booking(id, 'Test') FROM bookings WHERE is_live AND paused_at IS NOT NULL AND ${choice % 3} = 0`);
  await server.runDueWork();
}

/** Verifies a provider, or resets a verified one by changing their name and changing it back. */
async function toggleVerification({ providers }, choice) {
  const provider = pickItem(providers, choice);
  if ((await sendRequest(provider, 'POST', '/identity/start'))?.status === 'verified') {
    await provider.patch('/me', { name: 'Another Name' });
    await provider.patch('/me', { name: USER_NAME });
  }
  await sendRequest(provider, 'GET', '/identity/status');
}

const stepTypes = {
  startBooking: { weight: 7, runStep: startBooking },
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
  negotiateChange: { weight: 3, runStep: defineBookingStep(negotiateChange) },
  toggleSuspension: { weight: 2, runStep: toggleSuspension },
  restoreBackup: { weight: 1, runStep: restoreBackup },
  planOutcome: { weight: 4, runStep: planOutcome },
  ruleAsSupport: { weight: 2, runStep: ruleAsSupport },
  toggleVerification: { weight: 1, runStep: toggleVerification },
  failPaymentLate: { weight: 1, runStep: failPaymentLate },
  changeMinimum: {
    weight: 1,
    runStep: ({ server }, choice) => setMinimumCharge(server, pickItem([0, 50, 50, 100], choice)),
  },
};

export function buildStepArbitrary({ omittedSteps }) {
  const types = Object.entries(stepTypes)
    .filter(([type]) => !omittedSteps.includes(type))
    .map(([type, { weight }]) => ({ arbitrary: fc.constant(type), weight }));
  return fc.record({ type: fc.oneof(...types), choice: fc.noBias(fc.nat(100_000)) });
}

export function runStep(market, { type, choice }) {
  return stepTypes[type].runStep(market, choice);
}
