import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { buildPhotoForm, listingInput } from '../support/listings';
import { nginxPath, startNginx } from '../support/nginx';
import { startServerProcess } from '../support/server-process';
import { connectSocket } from '../support/socket-client';
import { startTestServer } from '../support/test-server';
import { createUser } from '../support/users';

const WRITER_COUNT = 8;
const WRITES_PER_PHASE = 40;

// nginx is optional on a developer's machine and required in CI.
const isSkipped = !nginxPath && !process.env.CI;

describe.skipIf(isSkipped)('two processes behind the shipped nginx configuration', () => {
  let server, processes, nginx;

  beforeAll(async () => {
    server = await startTestServer();
    processes = await Promise.all([startServerProcess(server), startServerProcess(server)]);
    nginx = await startNginx(processes.map(({ port }) => port));
  });

  afterAll(async () => {
    await Promise.all([nginx, ...processes].map((child) => child.stop()));
    await server.stop();
  });

  async function createProxiedUser() {
    const { token } = await createUser(server);
    return { token, ...createApiClient(nginx.url, token) };
  }

  test('a rolling restart under load fails no write and loses none', async () => {
    const responses = [];
    let isRunning = true;
    const writers = Array.from({ length: WRITER_COUNT }, async () => {
      while (isRunning) {
        const user = await createProxiedUser();
        responses.push(
          await user.request('POST', '/listings', { ...listingInput, status: 'draft' }),
        );
      }
    });
    const waitForWrites = () =>
      expect.poll(() => responses.length).toBeGreaterThan(responses.length + WRITES_PER_PHASE);

    try {
      for (const serverProcess of processes) {
        await waitForWrites();
        await serverProcess.restart();
      }
      await waitForWrites();
    } finally {
      isRunning = false;
      await Promise.all(writers);
    }

    const storedListings = await server.database.queryRows('SELECT id FROM listings ORDER BY id');
    expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
    expect(storedListings.map(({ id }) => id)).toEqual(
      responses.map(({ body }) => body.id).toSorted(),
    );
  });

  test('a socket works through the proxy', async () => {
    const socket = await connectSocket(await createProxiedUser());
    await socket.waitForIdle();
    expect(socket.listEvents('connection:pong')).toHaveLength(1);
  });

  test('an oversize upload gets a JSON refusal', async () => {
    const user = await createProxiedUser();
    const response = await user.request('POST', '/media', buildPhotoForm(Buffer.alloc(17_000_000)));
    expect(response).toMatchObject({ status: 413, body: { reason: 'body_too_large' } });
  });

  test('a request gets a JSON refusal while both processes are stopped', async () => {
    await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
    const response = await createApiClient(nginx.url).request('GET', '/health');
    expect(response).toMatchObject({ status: 503, body: { reason: 'server_unavailable' } });
  });
});
