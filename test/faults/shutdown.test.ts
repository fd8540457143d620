import { socketCloseCodes } from '@semestay/contract/chat';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { isUrlServing } from '../../dev/managed-process';
import { startServerProcess } from '../support/server-process';
import { connectSocket } from '../support/socket-client';
import { startTestServer } from '../support/test-server';
import { createUser } from '../support/users';

const server = await startTestServer();
const serverProcess = await startServerProcess(server);
const user = serverProcess.connectUser(await createUser(server));
const socket = await connectSocket(user);
let pendingResponse;
afterAll(server.stop);

function countBlockedQueries() {
  return server.database.execute(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
}

// A row lock holds one request in progress until the process has begun to shut down.
beforeAll(async () => {
  await server.database.runTransaction(async (transaction) => {
    await transaction.execute('SELECT FROM users WHERE id = $1 FOR UPDATE', [user.id]);
    pendingResponse = user.request('PATCH', '/me', { bio: 'Saved during shutdown' });
    await vi.waitUntil(countBlockedQueries, 30_000);
    void serverProcess.stop();
    await vi.waitUntil(async () => !(await isUrlServing(`${serverProcess.url}/health`)), 30_000);
  });
});

test('SIGTERM lets a request in progress finish', async () => {
  expect(await pendingResponse).toMatchObject({
    status: 200,
    body: { bio: 'Saved during shutdown' },
  });
});

test('SIGTERM tells each socket to reconnect', async () => {
  expect(await socket.waitForClose()).toBe(socketCloseCodes.serverRestart);
});

test('SIGTERM ends with exit code 0', async () => {
  expect(await serverProcess.waitForExit()).toBe(0);
});

test('the JSON log holds the id of the last request', async () => {
  const { headers } = await pendingResponse;
  await serverProcess.waitForExit();
  const entries = serverProcess
    .getLogs()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(entries.map((entry) => entry.req)).toContainEqual({
    id: headers.get('X-Request-Id'),
    method: 'PATCH',
    path: '/me',
  });
});
