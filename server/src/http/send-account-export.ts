import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { accountRefusals } from '@semestay/contract/accounts';
import type { Response } from 'express';
import type { Context } from '../context';
import { KeyedQueue } from '../keyed-queue';
import { RefusalError } from '../refusal-error';
import { exportAccountData } from '../workflows/accounts/export-account-data';

const STALLED_CLIENT_TIMEOUT_MS = 60_000;

const exportsByAccount = new KeyedQueue(1);

/** The export goes through a temporary file, so a slow client holds no database connection. */
async function streamExport(context: Context, userId: string, response: Response): Promise<void> {
  const filePath = path.join(tmpdir(), `semestay-export-${randomUUID()}`);
  const file = await open(filePath, 'ax+', 0o600);
  try {
    // Unlinked while open, the file cannot outlive a crash.
    await unlink(filePath);
    await exportAccountData(context, userId, async (chunks) => {
      await file.truncate();
      for await (const chunk of chunks) await file.appendFile(chunk);
    });
    response.type('json').set('Cache-Control', 'no-store').setTimeout(STALLED_CLIENT_TIMEOUT_MS);
    // Buffers live outside V8's heap, where they pile up until they set off a full garbage collection.
    const text = file.createReadStream({ start: 0, encoding: 'utf8' });
    await pipeline(text, response).catch((error: Error) => {
      context.logger.info({ reason: error.message }, 'An export download did not complete');
    });
  } finally {
    await file.close();
  }
}

export async function sendAccountExport(
  context: Context,
  userId: string,
  response: Response,
): Promise<Response> {
  if (exportsByAccount.countTasks(userId) > 0)
    throw new RefusalError(accountRefusals.exportInProgress);
  await exportsByAccount.runTask(userId, () => streamExport(context, userId, response));
  return response;
}
