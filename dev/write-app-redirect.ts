import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Mail and share pages link to the server's /app. This page forwards those links to `appUrl`. */
export async function writeAppRedirect(directory: string, appUrl: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  await writeFile(
    path.join(directory, 'index.html'),
    '<!doctype html><title>Semestay</title><script src="/app/redirect.js"></script>',
  );
  await writeFile(
    path.join(directory, 'redirect.js'),
    `location.replace('${appUrl}' + location.pathname.slice('/app'.length) + location.search);`,
  );
}
