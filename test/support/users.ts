import { randomUUID } from 'node:crypto';
import { createSession } from '../../server/src/workflows/accounts/sessions/session-tokens';
import { createApiClient } from './api-client';
import type { TestServer } from './test-server';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

interface UserOptions {
  name?: string;
  email?: string | null;
  phone?: string;
  quiz?: (number | null)[];
  lookingForRoommates?: boolean;
  idStatus?: 'none' | 'pending' | 'verified' | 'failed';
  confirmedSchool?: string;
  /** Null gives the product's quotas. By default a test may add any number of listings. */
  listingQuota?: number | null;
}

/** A signed-in account with its API client. It skips sign-up, which has tests of its own. */
export async function createUser(server: TestServer, options: UserOptions = {}) {
  const {
    name = 'Sam Rivera',
    email = `${randomUUID()}@example.com`,
    phone = null,
    quiz = Array(8).fill(null),
    lookingForRoommates = false,
    idStatus = 'none',
    confirmedSchool = null,
    listingQuota = 10_000,
  } = options;
  const now = server.context.clock.now();
  const { id } = await server.database.queryRow<{ id: string }>(
    `INSERT INTO users (name, email, phone, quiz, looking_for_roommates, id_status,
                        confirmed_school, onboarded_at, created_at,
                        daily_listing_quota, active_listing_quota)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8, $9, $9)
     RETURNING id`,
    [name, email, phone, quiz, lookingForRoommates, idStatus, confirmedSchool, now, listingQuota],
  );
  const token = await createSession(server.database, { userId: id, deviceName: null, now });
  return { id, name, email, phone, token, ...createApiClient(server.url, token) };
}
