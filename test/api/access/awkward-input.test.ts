import { inboundEventSchemas } from '@semestay/contract/chat';
import { refusalSchema } from '@semestay/contract/core';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { unscheduleBookings } from '../../support/bookings';
import { connectSocket } from '../../support/socket-client';
import { startTestServer } from '../../support/test-server';
import { awkwardPathIds, createMutationArbitrary } from './awkward-values';
import { routeCases } from './cases';
import { endpointsByName } from './endpoints-by-name';
import { sendRequest } from './route-case';
import { createSocketScenario, socketCases } from './socket-cases';
import { createWriteLog } from './write-log';

const SEED = 20270108;
const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 6);

const server = await startTestServer();
afterAll(server.stop);
const { takeWrites, discardWrites } = await createWriteLog(server);

// A search that has had its alert and digest would otherwise be alerted to every later listing.
afterEach(() =>
  server.database.execute(
    `DELETE FROM saved_searches
     WHERE user_id IN (SELECT user_id FROM search_digests WHERE isfinite(last_sent_at))`,
  ),
);

/** The schema's fields, and one that it does not have. */
function listFieldNames(schema) {
  const jsonSchema = schema && z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return [...Object.keys(jsonSchema?.properties ?? {}), 'unknownField'];
}

function assertForMutations(schema, checkMutation) {
  const fieldNames = listFieldNames(schema);
  return fc.assert(fc.asyncProperty(createMutationArbitrary(fieldNames), checkMutation), {
    seed: SEED + fieldNames.join().length,
    numRuns: 1 + (fieldNames.length - 1) * RUNS_PER_FIELD,
    endOnFailure: true,
  });
}

/** Returns whether the request was accepted. A refusal must be well formed and change nothing. */
async function expectSuccessOrCleanRefusal(routeName, request) {
  await discardWrites();
  const response = await sendRequest(request.caller, routeName, request);
  expect(response.status).toBeLessThan(500);
  if (response.status < 400) return true;

  const isHtmlPage = response.headers.get('Content-Type').includes('html');
  if (!isHtmlPage) expect(refusalSchema.parse(response.body).message).not.toBe('');
  expect(await takeWrites()).toEqual([]);
  return false;
}

describe.each(Object.entries(routeCases))('%s', (routeName, { prepareRequest }) => {
  const endpoint = endpointsByName[routeName];
  const part = endpoint.body ? 'body' : 'query';
  let request;

  // Otherwise a scenario that moves the clock bills the stays of every earlier route.
  beforeAll(() => unscheduleBookings(server));

  // A request with a wrong id leaves the scenario usable for the next test.
  if (endpoint.path.includes(':')) {
    test('accepts or cleanly refuses awkward ids', async () => {
      request ??= await prepareRequest(server);
      for (const id of awkwardPathIds)
        await expectSuccessOrCleanRefusal(routeName, { ...request, id });
    });
  }

  test(`accepts or cleanly refuses awkward ${part} values`, async () => {
    await assertForMutations(endpoint[part], async (mutation) => {
      request ??= await prepareRequest(server);
      const mutatedRequest = { ...request, [part]: { ...request[part], ...mutation } };
      const isAccepted = await expectSuccessOrCleanRefusal(routeName, mutatedRequest);
      // An accepted command has used up its scenario.
      if (isAccepted && ['post', 'delete'].includes(endpoint.method)) request = undefined;
    });
  });
});

test.each(Object.entries(socketCases))(
  '%s accepts or cleanly refuses awkward values',
  async (event, { buildData }) => {
    await assertForMutations(inboundEventSchemas[event], async (mutation) => {
      const scenario = await createSocketScenario(server);
      const socket = await connectSocket(scenario.recipient);
      await discardWrites();
      socket.sendEvent(event, { ...buildData(scenario), ...mutation });
      await socket.waitForIdle();
      await socket.close();

      const [refusal] = socket.listEvents('message:refused');
      expect(refusal?.reason).not.toBe('internal_error');
      if (refusal) expect(await takeWrites()).toEqual([]);
    });
  },
);
