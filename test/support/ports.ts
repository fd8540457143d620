import { randomInt } from 'node:crypto';
import getPort from 'get-port';

/**
 * A port below the system's ephemeral range. One within it could be given to another listener
 * before the caller binds it.
 */
export function findFreePort() {
  return getPort({ port: randomInt(11_000, 32_768) });
}
