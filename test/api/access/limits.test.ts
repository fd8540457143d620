import { randomUUID } from 'node:crypto';
import { limits } from '@semestay/contract/core';
import { afterAll, describe, expect, test } from 'vitest';
import { listingInput } from '../../support/listings';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);
const user = await createUser(server);

const postListing = (overrides) =>
  user.request('POST', '/listings', { ...listingInput, ...overrides });
const buildBody = (byteCount) => ({ padding: 'x'.repeat(byteCount - '{"padding":""}'.length) });

// The photo, socket and sign-in limits are tested with their features.
describe.each([
  {
    name: 'JSON body size',
    max: 65_536,
    status: 413,
    send: (size) => user.request('PATCH', '/me', buildBody(size)),
  },
  { name: 'page size', max: 50, send: (size) => user.request('GET', `/listings?limit=${size}`) },
  { name: 'price', max: 100_000_00, send: (priceCents) => postListing({ priceCents }) },
  { name: 'deposit', max: 100_000_00, send: (depositCents) => postListing({ depositCents }) },
  { name: 'title length', max: 80, send: (length) => postListing({ title: '家'.repeat(length) }) },
  {
    name: 'description length',
    max: 2000,
    send: (length) => postListing({ description: '🏠'.repeat(length) }),
  },
  { name: 'spot count', max: 10, send: (spotsTotal) => postListing({ spotsTotal }) },
  {
    name: 'a date 50 years ahead',
    max: 1,
    send: (day) => postListing({ availableTo: `2077-04-0${day}` }),
  },
])('$name', ({ max, status = 400, send }) => {
  test('is accepted at the limit', async () => {
    expect((await send(max)).status).toBe(200);
  });

  test('is refused just past the limit', async () => {
    expect((await send(max + 1)).status).toBe(status);
  });
});

test("an account's writes are refused just past the rate limit", async () => {
  const writer = await createUser(server);
  const sendWrite = () => writer.request('DELETE', `/blocks/${randomUUID()}`);
  for (let count = 1; count < limits.writesPerAccountPerMinute; count += 1) await sendWrite();
  expect([(await sendWrite()).status, (await sendWrite()).status]).toEqual([204, 429]);
});
