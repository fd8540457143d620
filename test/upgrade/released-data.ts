import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The PUBLIC_URL in the files. */
const RELEASED_URL = 'http://127.0.0.1:4000';

export type Release = ReturnType<typeof loadRelease>;

function loadRelease(version: string) {
  const directory = path.join(import.meta.dirname, `release-${version}`);

  function readFile(fileName: string, publicUrl = RELEASED_URL) {
    const text = readFileSync(path.join(directory, fileName), 'utf8');
    return JSON.parse(text.replaceAll(RELEASED_URL, publicUrl));
  }

  // index.json has the time of the snapshot, its queued jobs, and the ids and tokens that tests use.
  return {
    version,
    directory,
    readFile,
    checksums: readFile('migrations.json'),
    ...readFile('index.json'),
  };
}

export const release1 = loadRelease('1.0.0');
export const release2 = loadRelease('2.0.0');
export const release2_1 = loadRelease('2.1.0');
export const release2_2 = loadRelease('2.2.0');
export const releases = [release1, release2, release2_1, release2_2];

/** Release 1.0.0 went on naming a deleted user and their listing in other people's alerts. */
export function replaceDeletedNames(records: unknown) {
  return JSON.parse(
    JSON.stringify(records)
      .replaceAll(release1.users.deleted.name, 'Deleted account')
      .replaceAll('Loft over the bakery', 'Deleted listing'),
  );
}
