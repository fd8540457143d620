import { once } from 'node:events';
import type { ListenOptions, Server } from 'node:net';
import { StartupError } from './startup-error';

/** `settingName` is the environment variable that the error message names. */
export async function listenOnPort(
  server: Server,
  settingName: string,
  options: ListenOptions,
): Promise<void> {
  await once(server.listen(options), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${options.port} is in use: stop the program that uses it, or set ${settingName} to a free port.`
        : `Port ${options.port} cannot be opened (${error.message}): correct ${settingName} or its host.`,
    );
  });
}
