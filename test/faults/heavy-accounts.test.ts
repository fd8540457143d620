import { once } from 'node:events';
import { get, request as sendHttpRequest } from 'node:http';
import { limits } from '@semestay/contract/core';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { withClient } from '../../dev/postgres';
import { exportAccountData } from '../../server/src/workflows/accounts/export-account-data';
import { queueMail } from '../../server/src/workflows/alerts/delivery';
import { createConversation } from '../support/chat';
import { buildPhotoForm, generatePhoto, uploadPhoto } from '../support/listings';
import { findFreePort } from '../support/ports';
import { startTestServer } from '../support/test-server';
import { createUser } from '../support/users';

const metricsPort = await findFreePort();
const server = await startTestServer({ environment: { METRICS_PORT: String(metricsPort) } });
afterAll(server.stop);

async function countPhotos(user) {
  const { count } = await server.database.queryRow(
    'SELECT count(*) FROM media WHERE owner_id = $1',
    [user.id],
  );
  return count;
}

describe('an export of 20 MB', async () => {
  const MESSAGE_COUNT = 10_000;
  // Chunks of the file end inside some of these multi-byte characters.
  const body = 'aé中😀'.repeat(200);
  const { sender, threadId } = await createConversation(server);
  await server.database.execute(
    `INSERT INTO messages (thread_id, sequence, sender_id, client_id, body, sent_at)
     SELECT $1, sequence, $2, gen_random_uuid(), $3, now()
     FROM generate_series(1, ${MESSAGE_COUNT}) sequence`,
    [threadId, sender.id, body],
  );

  /** Resolves with a response whose body is left unread. */
  async function startStalledDownload() {
    const request = get(`${server.url}/me/export`, {
      headers: { Authorization: `Bearer ${sender.token}` },
    });
    const [response] = await once(request, 'response');
    return response;
  }

  test('is whole', async () => {
    const { messages } = (await sender.get('/me/export')).records;
    expect(messages.filter((message) => message.body === body).length).toBe(MESSAGE_COUNT);
  });

  test('holds under a tenth of itself in memory at a time', async () => {
    const chunkLengths = [];
    await exportAccountData(server.context, sender.id, async (chunks) => {
      for await (const chunk of chunks) chunkLengths.push(Buffer.byteLength(chunk));
    });
    expect(Math.max(...chunkLengths)).toBeLessThan(2_000_000);
  });

  test('runs once at a time for an account', async () => {
    const download = await startStalledDownload();
    expect(await sender.request('GET', '/me/export')).toMatchObject({
      status: 429,
      body: { reason: 'export_in_progress' },
    });
    download.destroy();
    await expect.poll(async () => (await sender.request('GET', '/me/export')).status).toBe(200);
  });
});

test("one account's 50 slow reads neither fill the pool nor all get in", async () => {
  const [user, bystander] = [await createUser(server), await createUser(server)];
  const statuses = [];
  const reads = await withClient(server.databaseUrl, async (client) => {
    await client.query('BEGIN; LOCK matches');
    const reads = Array.from({ length: 50 }, async () =>
      statuses.push((await user.request('GET', '/matches')).status),
    );
    await expect.poll(() => statuses).toEqual(Array(50 - limits.openReadsPerAccount).fill(429));
    expect(await bystander.get('/me')).toMatchObject({ id: bystander.id });
    return reads;
  });
  await Promise.all(reads);
});

test('a sign-up code goes ahead of a backlog of 50 mails', async ({ onTestFinished }) => {
  let resumeMailer;
  const sendMail = vi
    .spyOn(server.context.mailer, 'sendMail')
    .mockReturnValue(new Promise((resolve) => (resumeMailer = resolve)));
  onTestFinished(() => sendMail.mockRestore());
  for (let count = 0; count < 50; count += 1) {
    await queueMail(server.database, {
      to: 'provider@example.com',
      subject: 'Request',
      text: 'Hello',
    });
  }
  await server.api.post('/auth/signup', {
    email: 'new@example.com',
    password: 'violet kettle harbour',
  });

  resumeMailer();
  await expect.poll(() => sendMail).toHaveBeenCalledTimes(51);

  // Three mails were already being sent, and three workers take the next ones together.
  expect(sendMail.mock.calls.findIndex(([{ to }]) => to === 'new@example.com')).toBeLessThan(15);
});

describe('twenty large uploads of one account', async () => {
  const UPLOAD_COUNT = 20;
  const largePhoto = await generatePhoto('large', 3000, 2000);

  function startUploads(user, signal: AbortSignal) {
    return Array.from({ length: UPLOAD_COUNT }, () =>
      fetch(`${server.url}/media`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${user.token}` },
        body: buildPhotoForm(largePhoto),
        signal,
      }).catch(() => undefined),
    );
  }

  test("do not go before another account's upload", async ({ onTestFinished }) => {
    const [user, bystander] = [await createUser(server), await createUser(server)];
    const connection = new AbortController();
    onTestFinished(() => connection.abort());
    const blockedWrite = vi.fn(async () => void (await once(connection.signal, 'abort')));
    vi.spyOn(server.context.fileStore, 'writeFile').mockImplementationOnce(blockedWrite);
    startUploads(user, connection.signal);
    await expect.poll(() => blockedWrite).toHaveBeenCalled();

    await uploadPhoto(bystander);

    expect(await countPhotos(user)).toBe(1);
  });

  test('are dropped when the client disconnects', async () => {
    const user = await createUser(server);
    const connection = new AbortController();
    await Promise.race(startUploads(user, connection.signal));

    connection.abort();
    await uploadPhoto(user);

    expect(await countPhotos(user)).toBeLessThan(UPLOAD_COUNT / 2);
  });
});

test("a stalled upload is closed for the account's next one", async () => {
  const user = await createUser(server);
  const stalledUpload = sendHttpRequest(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'multipart/form-data; boundary=part',
    },
  });
  let errorCode;
  stalledUpload.on('error', (error: NodeJS.ErrnoException) => (errorCode = error.code));
  stalledUpload.write('--part\r\n');

  // An upload that overtakes the stalled one does not wait for it.
  while (!errorCode) await uploadPhoto(user);

  expect(errorCode).toBe('ECONNRESET');
});

describe('an upload to a full photo directory', async () => {
  const user = await createUser(server);
  const diskError = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  vi.spyOn(server.context.fileStore, 'writeFile').mockRejectedValueOnce(diskError);
  const response = await user.request('POST', '/media', buildPhotoForm(await generatePhoto()));

  test('answers 503 with a reason', () => {
    expect(response).toMatchObject({ status: 503, body: { reason: 'photo_storage_unavailable' } });
  });

  test('leaves no row', async () => {
    expect(await countPhotos(user)).toBe(0);
  });

  test('is counted in the metrics', async () => {
    const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
    expect(metrics).toContain('semestay_refusals_total{reason="photo_storage_unavailable"} 1');
  });
});
