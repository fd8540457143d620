import { afterAll, expect, test } from 'vitest';
import { generateEmail, requestCode, TEST_PASSWORD } from '../../support/accounts';
import { createApiClient } from '../../support/api-client';
import { uploadPhoto } from '../../support/listings';
import { startServerProcess } from '../../support/server-process';
import { connectSocket } from '../../support/socket-client';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const serverProcess = await startServerProcess(server, { environment: { LOG_LEVEL: 'debug' } });
const credentials = { email: generateEmail(), password: TEST_PASSWORD };
const answer = await requestCode(server, '/auth/signup', credentials, serverProcess.api);
const { token } = await serverProcess.api.post('/auth/verify', answer);
const client = createApiClient(serverProcess.url, token);
const photoUrl = new URL(await uploadPhoto(client));
await client.get(photoUrl.pathname + photoUrl.search);
await (await connectSocket({ baseUrl: serverProcess.url, token })).close();
// A JSON parser's error message quotes the body.
await fetch(`${serverProcess.url}/auth/login`, {
  method: 'POST',
  headers: { 'Content-Type': 'application/json' },
  body: JSON.stringify(credentials).slice(0, -1),
});
await serverProcess.stop();
const logs = serverProcess.getLogs();

test('the logs record each request', () => {
  expect(logs).toContain('/auth/verify');
});

test.each([
  ['token', token],
  ['password', credentials.password],
  ['email address', credentials.email],
  ['photo signature', photoUrl.searchParams.get('signature')],
])('the logs hold no %s', (_description, secret) => {
  expect(logs).not.toContain(secret);
});

test('the logs hold no code', () => {
  expect(logs).not.toMatch(new RegExp(`\\b${answer.code}\\b`));
});
