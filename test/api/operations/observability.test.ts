import { afterAll, expect, test } from 'vitest';
import { createListing } from '../../support/listings';
import { findFreePort } from '../../support/ports';
import { connectSocket } from '../../support/socket-client';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const metricsPort = await findFreePort();
const server = await startTestServer({ environment: { METRICS_PORT: String(metricsPort) } });
const user = await createUser(server);
afterAll(server.stop);

async function fetchMetrics() {
  return (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
}

async function fetchRequestId(headers = {}) {
  return (await fetch(`${server.url}/health`, { headers })).headers.get('X-Request-Id');
}

test('gives each request its own id', async () => {
  expect(await fetchRequestId()).not.toBe(await fetchRequestId());
});

test("keeps the proxy's request id", async () => {
  expect(await fetchRequestId({ 'X-Request-Id': 'proxy-42' })).toBe('proxy-42');
});

test('replaces a malformed request id', async () => {
  expect(await fetchRequestId({ 'X-Request-Id': '"<b>' })).toMatch(/^[0-9a-f-]{36}$/);
});

test('counts requests by route pattern', async () => {
  const listing = await createListing(user);
  await user.get(`/listings/${listing.id}`);
  expect(await fetchMetrics()).toContain(
    'semestay_http_request_duration_seconds_count{method="GET",route="/listings/:id",status="200"} 1',
  );
});

test('counts open sockets', async () => {
  await connectSocket(user);
  expect(await fetchMetrics()).toContain('semestay_open_sockets 1');
});

test('counts jobs by state', async () => {
  expect(await fetchMetrics()).toContain('semestay_jobs{state="failed"} 0');
});

test('serves no metrics on the public port', async () => {
  expect((await server.api.request('GET', '/metrics')).status).toBe(404);
});
