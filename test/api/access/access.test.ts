import { inboundEventSchemas } from '@semestay/contract/chat';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { unscheduleBookings } from '../../support/bookings';
import { connectSocket } from '../../support/socket-client';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';
import { routeCases } from './cases';
import { endpointsByName } from './endpoints-by-name';
import { sendRequest } from './route-case';
import { createSocketScenario, socketCases } from './socket-cases';

const server = await startTestServer();
afterAll(server.stop);

function expectStatus(response, expectedStatus: number | 'own') {
  const allowedStatuses = expectedStatus === 'own' ? [200, 204] : [expectedStatus];
  expect(response.status, JSON.stringify(response.body)).toBeOneOf(allowedStatuses);
}

async function listRefusalReasons(user, event, data) {
  const socket = await connectSocket(user);
  socket.sendEvent(event, data);
  await socket.waitForIdle();
  await socket.close();
  return socket.listEvents('message:refused').map((refusal) => refusal.reason);
}

test('every route has a row', () => {
  expect(Object.keys(routeCases).toSorted()).toEqual(Object.keys(endpointsByName).toSorted());
});

test('every socket event has a row', () => {
  expect(Object.keys(socketCases).toSorted()).toEqual(Object.keys(inboundEventSchemas).toSorted());
});

describe.each(Object.entries(routeCases))('%s', (routeName, { expected, prepareRequest }) => {
  const endpoint = endpointsByName[routeName];
  let request;

  // Otherwise a scenario that moves the clock bills the stays of every earlier route.
  beforeAll(() => unscheduleBookings(server));

  async function sendAsClient(selectClient) {
    request ??= await prepareRequest(server);
    const response = await sendRequest(await selectClient(request), routeName, request);
    // A read or a refusal leaves the prepared records usable for the next caller.
    if (endpoint.method !== 'get' && response.status < 400) request = undefined;
    return response;
  }

  test(`answers a signed-out caller with ${expected.signedOut}`, async () => {
    expectStatus(await sendAsClient(() => server.api), expected.signedOut);
  });

  test(`answers a stranger with ${expected.stranger}`, async () => {
    expectStatus(await sendAsClient(() => createUser(server)), expected.stranger);
  });

  if (expected.otherParty) {
    test(`answers the other party with ${expected.otherParty}`, async () => {
      expectStatus(await sendAsClient(({ otherParty }) => otherParty), expected.otherParty);
    });
  }

  test('answers its rightful caller with exactly the fields of the contract', async () => {
    const response = await sendAsClient(({ caller }) => caller);
    expectStatus(response, 'own');
    if (endpoint.response) expect(response.body).toEqual(endpoint.response.parse(response.body));
  });
});

test('a signed-out caller cannot open the socket', async () => {
  await expect(connectSocket({ baseUrl: server.url, token: 'unknown' })).rejects.toThrow('401');
});

describe.each(Object.entries(socketCases))('%s', (event, { expectedReasons, buildData }) => {
  test('is accepted from a member', async () => {
    const scenario = await createSocketScenario(server);
    expect(await listRefusalReasons(scenario.recipient, event, buildData(scenario))).toEqual([]);
  });

  test('from a stranger gets the expected answer', async () => {
    const data = buildData(await createSocketScenario(server));
    expect(await listRefusalReasons(await createUser(server), event, data)).toEqual(
      expectedReasons.stranger,
    );
  });

  test('from a blocked member gets the expected answer', async () => {
    const scenario = await createSocketScenario(server);
    await scenario.sender.post('/blocks', { userId: scenario.recipient.id });
    expect(await listRefusalReasons(scenario.recipient, event, buildData(scenario))).toEqual(
      expectedReasons.blockedMember,
    );
  });
});
