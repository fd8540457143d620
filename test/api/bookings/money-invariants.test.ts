import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cancelBooking } from '../../../server/src/workflows/bookings/cancel-booking';
import { confirmMoveIn } from '../../../server/src/workflows/bookings/confirm-move-in';
import { shareBookingServer } from '../../support/booking-server';
import { createBooking, setClockToDate } from '../../support/bookings';
import { runLostWork } from '../../support/lost-work';
import { listMoneyMoves, wrapProcessor } from '../../support/money';
import { callSupportFunction, queryAsSupport } from '../../support/runbook';
import { createMarket, runStep, stepArbitrary } from './random-steps';

const STEP_COUNT = 80;
const TEST_TIMEOUT_MS = 240_000;

const transfersToUnverified = [];
const paymentsToSuspended = [];
const server = await shareBookingServer((services) =>
  wrapProcessor(services, async (callProcessor, kind, request) => {
    const { idStatus, suspendedAt } = await server.database.queryRow(
      `SELECT id_status, suspended_at FROM booking_parties JOIN users ON users.id = user_id
       WHERE booking_id = $1 AND role = $2`,
      [request.bookingId, kind === 'transfer' ? 'provider' : 'tenant'],
    );
    if (kind === 'transfer' && idStatus !== 'verified') transfersToUnverified.push(request);
    if (kind !== 'charge' && suspendedAt) paymentsToSuspended.push(request);
    return callProcessor();
  }),
);

const FROM_BALANCES = 'FROM bookings booking, get_ledger_balances(booking.id) ledger';

const violationQueries = {
  'charged = in escrow + owed + paid out + refunded': `
    SELECT booking.id, ledger.* ${FROM_BALANCES}
    WHERE charged_cents <> escrow_cents + owed_to_provider_cents + owed_to_tenant_cents
                           + paid_out_cents + refunded_cents
       OR least(escrow_cents, owed_to_provider_cents, owed_to_tenant_cents) < 0`,
  "the ledger equals the processor's record": `
    SELECT booking.id, ledger.*, kind ${FROM_BALANCES},
      LATERAL (VALUES ('charge', charged_cents), ('transfer', paid_out_cents),
                      ('refund', refunded_cents)) AS totals (kind, cents)
    WHERE cents <> (SELECT coalesce(sum(amount_cents), 0) FROM stand_ins.payments
                    WHERE booking_id = booking.id AND kind = totals.kind AND has_succeeded)`,
  'a booking that holds money is active': `
    SELECT booking.id, ledger.* ${FROM_BALANCES}
    WHERE NOT is_active AND charged_cents <> paid_out_cents + refunded_cents`,
  'no day has more tenants than spots': `
    SELECT listing.id, day FROM listings listing JOIN bookings ON listing_id = listing.id,
      generate_series(start_date, least(end_date, (stay_ended_at AT TIME ZONE time_zone)::date - 1), '1 day') day
    WHERE state NOT IN ('requested', 'declined', 'cancelled', 'refunded') OR stay_ended_at IS NOT NULL
    GROUP BY listing.id, day HAVING count(*) > spots_total`,
  'no day that paid stays fill is on offer': `
    SELECT listing.id, day FROM listings listing JOIN bookings ON listing_id = listing.id,
      generate_series(start_date, end_date, '1 day') day
    WHERE bookings.spots_filled > 0 AND free_dates @> day::date
    GROUP BY listing.id, day HAVING count(*) >= spots_total`,
  'no event calls a party by their role': `
    SELECT tenant_text, provider_text FROM booking_events
    WHERE concat(tenant_title, tenant_text, provider_title, provider_text) ~* 'the (tenant|provider)'`,
  'rent paid + owed + waived equals the agreed schedule': 'TABLE rent_discrepancies',
  'the reconciliation is empty': 'SELECT * FROM support.reconciliation',
};

async function checkInvariants() {
  expect(transfersToUnverified, 'nothing is paid to an unverified provider').toEqual([]);
  expect(paymentsToSuspended, 'nothing reaches a suspended account').toEqual([]);
  for (const [invariant, query] of Object.entries(violationQueries)) {
    expect(await server.database.queryRows(query), invariant).toEqual([]);
  }
}

test(
  'random actions, clock moves, suspensions, restores and processor failures keep every cent accounted for',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const stepLists = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });
    const property = fc.asyncProperty(stepLists, async (steps) => {
      const market = await createMarket(server);
      for (const step of steps) {
        await runStep(market, step);
        await checkInvariants();
      }
    });
    await fc.assert(property, {
      seed: Number(process.env.FC_SEED ?? 2027),
      numRuns: Number(process.env.FC_RUNS ?? 4),
      endOnFailure: true,
    });

    const coverage = await server.database.queryRow(
      `SELECT count(DISTINCT purpose) FILTER (WHERE status = 'succeeded') AS succeeded_purposes,
            count(DISTINCT kind) FILTER (WHERE status = 'failed') AS failed_kinds,
            (SELECT count(DISTINCT booking_state) FROM booking_proposals WHERE status = 'accepted') AS changed_states
     FROM payments`,
    );
    expect(coverage, 'the steps reach every payment and every stage of a proposal').toEqual({
      succeededPurposes: 5,
      failedKinds: 3,
      changedStates: 5,
    });
  },
);

describe('a restore that has lost', () => {
  async function createRestoredEscrow(performLostAction, options = {}) {
    await server.database.execute('DELETE FROM stand_ins.planned_outcomes');
    const fixture = await createBooking(server, { state: 'paid_escrow', ...options });
    const key = { userId: fixture.tenant.id, bookingId: fixture.id };
    await runLostWork(server, (context) => performLostAction(context, key));
    return fixture;
  }

  test('a refund does not pay the escrow out, and lets support record the refund', async () => {
    const fixture = await createRestoredEscrow(cancelBooking);
    await setClockToDate(server, '2027-05-19');
    await callSupportFunction(server, 'cancel_booking', fixture.id);
    await queryAsSupport(
      server,
      "SELECT support.resolve_reversal(reversal_id, 'lost', 'Already refunded.') FROM support.open_reversals",
    );
    await server.runDueWork();
    expect(await listMoneyMoves(server, fixture)).toEqual(['charge 145000', 'refund 145000']);
    expect((await fixture.tenant.get(fixture.path)).money.refundedCents).toBe(1450_00);
  });

  test('a payout does not refund the escrow, and opens a support case', async () => {
    const fixture = await createRestoredEscrow(confirmMoveIn, { startDate: '2027-04-01' });
    await fixture.provider.post(`${fixture.path}/cancel`);
    await server.runDueWork();
    expect(await listMoneyMoves(server, fixture)).toEqual(['charge 145000', 'transfer 145000']);
    expect(
      await server.database.queryRows('SELECT kind FROM support_cases WHERE subject_id = $1', [
        fixture.id,
      ]),
    ).toEqual([{ kind: 'refused_refund' }]);
  });
});
