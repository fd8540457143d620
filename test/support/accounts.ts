import { randomUUID } from 'node:crypto';
import { hashNewPassword } from '../../server/src/workflows/accounts/passwords/password-hashing';
import { updatePasswordHash } from '../../server/src/queries/credentials';
import { createApiClient, type ApiClient } from './api-client';
import type { TestServer } from './test-server';
import { createUser, type TestUser } from './users';

export const TEST_PASSWORD = 'maple harbor lantern';
export const NEW_PASSWORD = 'velvet canyon bicycle';

const testPasswordHash = await hashNewPassword(TEST_PASSWORD);

export const generateEmail = (domain = 'example.com') => `${randomUUID().slice(0, 8)}@${domain}`;

const AREA_CODES = [212, 312, 415, 617, 734];
let phoneCount = 0;

export const generatePhone = () => {
  // 555-0100 to 555-0199 are fictional in every area code.
  const index = phoneCount++;
  return `+1${AREA_CODES[Math.floor(index / 100) % AREA_CODES.length]}5550${100 + (index % 100)}`;
};

/** A user as from `createUser`, who can also sign in with TEST_PASSWORD. */
export async function createUserWithPassword(...parameters: Parameters<typeof createUser>) {
  const [server] = parameters;
  const user = await createUser(...parameters);
  await updatePasswordHash(server.database, user.id, testPasswordHash);
  return user;
}

export async function deleteUser(server: TestServer, user: TestUser) {
  await updatePasswordHash(server.database, user.id, testPasswordHash);
  await user.delete('/me', { password: TEST_PASSWORD });
}

/** An API client for one more session of the account. */
export async function signInDevice(server: TestServer, email: string | null, deviceName?: string) {
  const { token } = await server.api.post('/auth/login', {
    email,
    password: TEST_PASSWORD,
    deviceName,
  });
  return { token, ...createApiClient(server.url, token) };
}

export async function getMeStatus(client: ApiClient) {
  return (await client.request('GET', '/me')).status;
}

/** The code in the newest mail or SMS for `contact`. */
export async function readCode(server: TestServer, contact: string | null) {
  const [message] = await server.listMessages(String(contact));
  const code = message?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No code in the newest message for ${contact}: ${message?.text}`);
  return code;
}

export const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

type Contact = { email?: string | null; phone?: string | null; password?: string };

export async function getSignInStatus(server: TestServer, contact: Contact) {
  const body = { password: TEST_PASSWORD, ...contact };
  return (await server.api.request('POST', '/auth/login', body)).status;
}

/** Posts to a route that issues a challenge, and returns the body that answers it. */
export async function requestCode(
  server: TestServer,
  path: string,
  body: Contact,
  client = server.api,
) {
  const { challengeId } = await client.post(path, body);
  return { challengeId, code: await readCode(server, body.email ?? body.phone ?? null) };
}

export function advanceClock(server: TestServer, seconds: number) {
  return server.setClock(new Date(server.context.clock.now().getTime() + seconds * 1000));
}
