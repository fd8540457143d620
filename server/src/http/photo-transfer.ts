import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { limits } from '@semestay/contract/core';
import { listingRefusals } from '@semestay/contract/listings';
import type { Request, Response } from 'express';
import multer from 'multer';
import { KeyedQueue } from '../keyed-queue';
import { RefusalError } from '../refusal-error';

/** `private`: a shared cache would keep serving a photo after its listing is unpublished. */
const PHOTO_CACHE_CONTROL = 'private, max-age=86400, immutable';

// Uploads stream to temporary files, so simultaneous ones do not add up in memory.
const parseUpload = promisify(
  multer({
    storage: multer.diskStorage({}),
    limits: { fileSize: limits.photoBytes, files: 1, fields: 10, fieldSize: 1024 },
  }).single('file'),
);

const STALLED_UPLOAD_TIMEOUT_MS = 5000;

// An account's other uploads stay unread, so it can neither fill the temporary directory nor
// occupy every decoder.
const uploadsByAccount = new KeyedQueue(1);

/** While no other upload of `userId` waits, a client may pause until Node's `requestTimeout`. */
function closeUploadOnStall(userId: string, request: Request, response: Response): void {
  response.setTimeout(STALLED_UPLOAD_TIMEOUT_MS, () => {
    if (!request.complete && uploadsByAccount.countTasks(userId) > 1) request.destroy();
    else response.setTimeout(STALLED_UPLOAD_TIMEOUT_MS);
  });
}

/** Returns the path of the temporary file. */
async function readUpload(userId: string, request: Request, response: Response): Promise<string> {
  // multer would wait forever for a request that closed while it was queued.
  if (request.socket.destroyed) throw new RefusalError(listingRefusals.photoMissing);
  closeUploadOnStall(userId, request, response);
  try {
    await parseUpload(request, response);
  } catch (error) {
    const isDiskError = error instanceof Error && 'syscall' in error;
    if (isDiskError) {
      request.log.warn({ reason: String(error) }, 'Could not write an upload to a temporary file');
      throw new RefusalError(listingRefusals.photoStorageUnavailable);
    }
    const isTooLarge = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw new RefusalError(
      isTooLarge ? listingRefusals.photoTooLarge : listingRefusals.photoMissing,
    );
  }
  if (!request.file) throw new RefusalError(listingRefusals.photoMissing);
  response.setTimeout(0);
  return request.file.path;
}

/**
 * Passes the path of the file that `userId` uploads to `handleFile`, and removes the file afterwards.
 * `signal` aborts when the client disconnects.
 */
export function receivePhotoFile<Result>(
  userId: string,
  request: Request,
  response: Response,
  handleFile: (filePath: string, signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const disconnection = new AbortController();
  response.once('close', () => disconnection.abort(new RefusalError(listingRefusals.photoMissing)));
  return uploadsByAccount.runTask(userId, async () => {
    const filePath = await readUpload(userId, request, response);
    try {
      return await handleFile(filePath, disconnection.signal);
    } finally {
      await rm(filePath, { force: true });
    }
  });
}

export function sendPhotoFile(response: Response, filePath: string): Promise<void> {
  const options = { dotfiles: 'allow', headers: { 'Cache-Control': PHOTO_CACHE_CONTROL } } as const;
  return new Promise((resolve, reject) => {
    response.sendFile(filePath, options, (error?: NodeJS.ErrnoException) => {
      // A client that cancels its download is not a failure.
      const isCancelled = error?.code === 'ECONNABORTED' || error?.syscall === 'write';
      if (error && !isCancelled) reject(error);
      else resolve();
    });
  });
}
