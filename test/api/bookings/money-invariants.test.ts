import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cancelBooking } from '../../../server/src/workflows/bookings/cancel-booking';
import { confirmMoveIn } from '../../../server/src/workflows/bookings/confirm-move-in';
import { shareBookingServer } from '../../support/booking-server';
import { createBooking, setClockToDate } from '../../support/bookings';
import { runLostWork } from '../../support/lost-work';
import { refuseSmallCharges } from '../../support/minimum-charge';
import { listMoneyMoves, wrapProcessor } from '../../support/money';
import { callSupportFunction, queryAsSupport } from '../../support/runbook';
import { cheapProfile, ordinaryProfile } from './market-profiles';
import { buildStepArbitrary, createMarket, runStep } from './random-steps';

const STEP_COUNT = 80;
const TEST_TIMEOUT_MS = 240_000;

const transfersToUnverified = [];
const paymentsToSuspended = [];
const server = await shareBookingServer((services) =>
  refuseSmallCharges(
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
  ),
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
  'the agreement names the first payment': `
    SELECT booking.id FROM bookings booking
    JOIN agreements ON booking_id = booking.id AND version = agreement_version
    WHERE translate(substring(body_text FROM 'first payment is \\$(\\S+)'), ',.', '')::integer
          IS DISTINCT FROM rent_cents + joined_rent_cents + deposit_cents`,
  'the scheduled payouts add up to the unpaid rent': `
    SELECT id FROM bookings booking WHERE (state = 'released' OR stay_ended_at IS NOT NULL)
      AND (SELECT sum(amount_cents) FROM payouts WHERE booking_id = booking.id AND payable_at IS NULL)
          IS DISTINCT FROM (SELECT sum(amount_cents) FROM unpaid_rent WHERE booking_id = booking.id)`,
  'a scheduled payout below the minimum has no neighbor': `
    SELECT booking.id FROM bookings booking JOIN payouts ON booking_id = booking.id
    WHERE payable_at IS NULL GROUP BY booking.id
    HAVING count(*) > 1 AND min(amount_cents) < minimum_charge_cents`,
  'the reconciliation is empty': 'SELECT * FROM support.reconciliation',
};

const smallAmountQueries = {
  'a joined first payment':
    'SELECT FROM bookings WHERE joined_rent_cents > 0 AND payment_intent_id IS NOT NULL',
  'joined later rent': `
    SELECT FROM payments charge JOIN rent_periods period USING (booking_id, period_index)
    WHERE purpose = 'rent_charge' AND charge.status = 'succeeded' AND charge.amount_cents > period.amount_cents`,
  'an early return of the deposit':
    "SELECT FROM booking_events WHERE tenant_title = 'Deposit returned early'",
  'a payment after a late failure':
    'SELECT FROM bookings WHERE payment_retry_until IS NOT NULL AND payment_intent_id IS NOT NULL',
};

async function checkInvariants() {
  expect(transfersToUnverified, 'nothing is paid to an unverified provider').toEqual([]);
  expect(paymentsToSuspended, 'nothing reaches a suspended account').toEqual([]);
  for (const [invariant, query] of Object.entries(violationQueries)) {
    expect(await server.database.queryRows(query), invariant).toEqual([]);
  }
}

async function runRandomSteps(profile, runCount: number) {
  const stepLists = fc.array(buildStepArbitrary(profile), {
    minLength: STEP_COUNT,
    maxLength: STEP_COUNT,
  });
  const property = fc.asyncProperty(stepLists, async (steps) => {
    const market = await createMarket(server, profile);
    for (const step of steps) {
      await runStep(market, step);
      await checkInvariants();
    }
  });
  await fc.assert(property, {
    seed: Number(process.env.FC_SEED ?? 2027),
    numRuns: Number(process.env.FC_RUNS ?? runCount),
    endOnFailure: true,
  });
}

describe(
  'random actions, clock moves, suspensions, restores and processor failures keep every cent accounted for',
  { timeout: TEST_TIMEOUT_MS },
  () => {
    test('at ordinary prices', async () => {
      await runRandomSteps(ordinaryProfile, 4);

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
    });

    test('at prices around the minimum charge', async () => {
      await runRandomSteps(cheapProfile, 2);

      for (const [name, query] of Object.entries(smallAmountQueries)) {
        expect.soft(await server.database.execute(query), `the steps reach ${name}`).not.toBe(0);
      }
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
