import { readFileSync } from 'node:fs';
import path from 'node:path';

export const releaseDirectory = path.join(import.meta.dirname, 'release-1.0.0');

/** The PUBLIC_URL of the server that wrote the files. */
const RELEASED_URL = 'http://127.0.0.1:4000';

export function readReleasedFile(fileName: string, publicUrl = RELEASED_URL) {
  const text = readFileSync(path.join(releaseDirectory, fileName), 'utf8');
  return JSON.parse(text.replaceAll(RELEASED_URL, publicUrl));
}

/** The time of the snapshot, and the ids and tokens of its users, listings and bookings. */
export const released = readReleasedFile('index.json');

export const releasedChecksums: Record<string, string> = readReleasedFile('migrations.json');

/** The release went on naming a deleted user and their listing in other people's alerts. */
export function replaceDeletedNames(records: unknown) {
  return JSON.parse(
    JSON.stringify(records)
      .replaceAll(released.users.deleted.name, 'Deleted account')
      .replaceAll('Loft over the bakery', 'Deleted listing'),
  );
}
