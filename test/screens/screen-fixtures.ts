import type { TestServer } from '../support/test-server';
import { createUser } from '../support/users';

/** The longest title allowed: 80 characters. */
export const LONG_TITLE =
  'Bright corner room in a renovated Victorian house, five minutes from the library';
export const LONG_NAME = 'Александра Константиновна Рождественская-Иванова';

export function openAsNewUser(path: string, options?: Parameters<typeof createUser>[1]) {
  return async (server: TestServer) => ({ user: await createUser(server, options), path });
}
