import {
  bookingRoles,
  depositStatuses,
  describeBooking,
  planRentPeriods,
} from '@semestay/contract/bookings';
import { requestFacts } from '../support/booking-facts';

const START_TIME = '2027-05-15T16:00:00.000Z';
const END_TIME = '2027-08-21T16:00:00.000Z';

export const rentPeriods = planRentPeriods(requestFacts);

const varyFact = (name, values) => values.map((value) => ({ [name]: value }));

/** Every way to take one item of each list, merged. */
function combineFacts(...factLists) {
  return factLists.reduce((combinations, factList) =>
    combinations.flatMap((combination) => factList.map((facts) => ({ ...combination, ...facts }))),
  );
}

function varyProposal(...kinds) {
  const proposals = combineFacts(varyFact('kind', kinds), varyFact('proposedBy', bookingRoles));
  return varyFact('proposal', [null, ...proposals]);
}

function varyPendingCharge(role) {
  const charge = { role, amountCents: 950_00, periodIndex: 0 };
  return varyFact('pendingCharges', [
    [],
    [{ ...charge, needsApproval: false, isByPayer: false }],
    [{ ...charge, needsApproval: true, isByPayer: false }],
    [{ ...charge, needsApproval: true, isByPayer: role === 'tenant' }],
  ]);
}

const varyState = (...states) => varyFact('state', states);
const stayTimes = varyFact('now', [START_TIME, '2027-07-01T16:00Z', '2027-08-19T16:00Z']);
const payoutHolds = varyFact('heldPayoutReason', [null, 'identity', 'account']);
const rentBalances = ['paid', 'due'].map((status) => ({
  rentPeriods: rentPeriods.map((period, index) => ({
    ...period,
    status: index === 0 ? 'paid' : status,
  })),
}));

const agreementStages = [
  { hasAgreement: false },
  { hasAgreement: true },
  { hasAgreement: true, hasTenantSigned: true },
  { hasAgreement: true, hasProviderSigned: true },
];

const depositStages = [
  ...varyFact('depositStatus', [null, ...depositStatuses]),
  ...combineFacts(
    [{ depositStatus: 'settled' }],
    [{ hasDepositChargeFailed: true }, ...varyPendingCharge('provider')],
  ),
];

/** For each state, the values of every fact that its actions depend on. */
const stages = [
  [varyState('requested'), varyProposal('change'), varyFact('requestObstacle', [null, 'reserved'])],
  [varyState('accepted'), varyProposal('change'), agreementStages],
  [varyState('signed'), varyProposal('change'), varyPendingCharge('tenant')],
  [varyState('paid_escrow'), varyProposal('change'), [{}, ...stayTimes]],
  [varyState('disputed'), stayTimes, varyFact('hasDisputeReply', [false, true])],
  [varyState('moved_in', 'refunded', 'declined')],
  [varyState('cancelled'), varyPendingCharge('tenant')],
  [
    varyState('released'),
    varyProposal('change', 'early_end'),
    varyPendingCharge('tenant'),
    stayTimes,
    rentBalances,
    payoutHolds,
  ],
  [
    varyState('released', 'cancelled'),
    [{ stayEndedAt: END_TIME, now: END_TIME }],
    varyPendingCharge('tenant'),
    depositStages,
    rentBalances,
    payoutHolds,
  ],
];

/** One booking for each distinct set of actions that `describeBooking` gives a party in a state. */
export function listBookingResults() {
  const viewers = combineFacts(
    varyFact('role', bookingRoles),
    varyFact('pausedAt', [null, START_TIME]),
  );
  const combinations = stages.flatMap((factLists) => combineFacts(viewers, ...factLists));
  const resultsByKey = new Map();
  for (const { role, now = requestFacts.stateChangedAt, ...changes } of combinations) {
    const facts = { ...requestFacts, rentPeriods, ...changes };
    const description = describeBooking(facts, role, new Date(now));
    const { mainAction, actions } = description;
    const key = [role, facts.state, facts.stayEndedAt, mainAction, actions].join();
    resultsByKey.set(key, { facts, role, description });
  }
  return [...resultsByKey.values()];
}
