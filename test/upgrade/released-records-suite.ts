import { sumAmounts } from '@semestay/contract/bookings';
import { describe, expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { getReleasedBooking, type UpgradedServer } from './upgraded-server';

/** A booking's wording and allowed actions are derived on each read, so a release may change them. */
function omitDerivedFields({ nextCursor, ...body }) {
  if (!body.timeline) return body;
  const { status, actions, mainAction, deadline, timeline, ...storedFields } = body;
  return { ...storedFields, timeline: timeline.map(({ id, at }) => ({ id, at })) };
}

function testReconciliation({ database }: UpgradedServer) {
  test('the ledger reconciles', async () => {
    expect(await database.queryRows('TABLE support.reconciliation')).toEqual([]);
  });
}

/** `convertedFields` has the fields that a migration converts, by path. */
export function describeReleasedRecords(server: UpgradedServer, responses, convertedFields = {}) {
  describe('after the upgrade', () => {
    test.each(responses)('$name reads as it did', async ({ token, path, body }) => {
      expect(await createApiClient(server.url, token).get(path)).toMatchObject({
        ...omitDerivedFields(body),
        ...convertedFields[path],
      });
    });

    test('every photo URL that the release gave out still opens', async () => {
      const urls = new Set(JSON.stringify(responses).match(/http[^"]+\/media\/[^"]+/g));
      const statuses = await Promise.all([...urls].map(async (url) => (await fetch(url)).status));
      expect(new Set(statuses)).toEqual(new Set([200]));
    });

    testReconciliation(server);
  });
}

type StayOutcome = [bookingName: string, paidOutCents: number, refundedCents: number];

/** For a `server` whose released bookings have all run to their end. */
export function testFinishedStays(server: UpgradedServer, outcomes: StayOutcome[]) {
  test.each(outcomes)(
    '%s ends with %i cents paid out and %i refunded',
    async (name, paidOutCents, refundedCents) => {
      const records = await server.listProcessorRecords(getReleasedBooking(server, name).id);
      const sumKind = (kind: string) =>
        sumAmounts(records.filter((record) => record.kind === kind));
      const totals = {
        charge: sumKind('charge'),
        transfer: sumKind('transfer'),
        refund: sumKind('refund'),
      };
      expect(totals).toEqual({
        charge: paidOutCents + refundedCents,
        transfer: paidOutCents,
        refund: refundedCents,
      });
    },
  );

  test('no booking is left live or with work due', async () => {
    const statement = 'SELECT id, state FROM bookings WHERE is_live OR next_due_at IS NOT NULL';
    expect(await server.database.queryRows(statement)).toEqual([]);
  });

  testReconciliation(server);
}
