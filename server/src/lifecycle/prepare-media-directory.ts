import { access, constants, mkdir } from 'node:fs/promises';
import { StartupError } from './startup-error';

/** Fails the start, and not the first upload, when photos cannot be stored. */
export async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    throw new StartupError(`MEDIA_DIR: expected a writable directory (${String(error)}).`);
  }
}
