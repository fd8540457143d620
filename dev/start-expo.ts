import { createRequire } from 'node:module';
import path from 'node:path';
import { spawnProcess, type ManagedProcess } from './managed-process';

/** Starts Expo's dev server for dev/app. It makes no request to Expo's hosted services. */
export function startExpo(port: number, publicHost: string, apiUrl: string): ManagedProcess {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawnProcess(process.execPath, [expoCliPath, 'start', '--port', String(port)], {
    cwd: path.join(import.meta.dirname, 'app'),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
    },
  });
}
