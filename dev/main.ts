import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { renderUnicodeCompact as renderQrCode } from 'uqr';
import { listenOnPort } from '../server/src/lifecycle/listen-on-port';
import { exitWithStartupError } from '../server/src/lifecycle/startup-error';
import { stopOnSignal } from '../server/src/lifecycle/stop-on-signal';
import { findLanAddress } from './find-lan-address';
import { isUrlServing } from './managed-process';
import { printSummary } from './print-summary';
import { dataDirectory, startDevBackend } from './start-dev-backend';
import { startExpo } from './start-expo';
import { writeAppRedirect } from './write-app-redirect';

/** Without this check, Expo would ask an interactive question about a port that is in use. */
async function assertPortIsFree(port: number, settingName: string): Promise<void> {
  const probe = createServer();
  await listenOnPort(probe, settingName, { port });
  await once(probe.close(), 'close');
}

async function startDevEnvironment(): Promise<void> {
  const appPort = Number(process.env.APP_PORT ?? 8081);
  const lanAddress = process.env.LAN_ADDRESS ?? findLanAddress();
  const publicHost = lanAddress ?? '127.0.0.1';
  const webApp = { url: `http://localhost:${appPort}`, directory: path.join(dataDirectory, 'web') };
  await assertPortIsFree(appPort, 'APP_PORT');
  await writeAppRedirect(webApp.directory, webApp.url);

  console.log('Starting Semestay. The first start also creates the database and the demo data.');
  const backend = await startDevBackend({ publicHost, webApp });
  const expo = startExpo(appPort, publicHost, backend.apiUrl);
  stopOnSignal(async () => {
    await Promise.all([expo.stop(), backend.stop()]);
  });
  await expo.waitUntil(() => isUrlServing(`${webApp.url}/status`));

  const phoneUrl = `exp://${publicHost}:${appPort}`;
  if (lanAddress) console.log(`\n${renderQrCode(phoneUrl)}`);
  printSummary(backend, [
    ['Browser', webApp.url],
    ['Phone', lanAddress ? `${phoneUrl} (scan the code with Expo Go)` : 'no local network found'],
  ]);

  // When Expo exits by itself, the rest stops too.
  process.exitCode = (await expo.waitForExit()) ?? 0;
  process.kill(process.pid, 'SIGTERM');
}

await startDevEnvironment().catch(exitWithStartupError);
