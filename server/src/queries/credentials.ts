import type { ContactFields, ContactKind } from '@semestay/contract/accounts';
import type { Queryable } from '../database/queryable';

export interface Credentials {
  userId: string;
  email: string | null;
  phone: string | null;
  passwordHash: string | null;
  isSuspended: boolean;
}

const CREDENTIAL_COLUMNS =
  'id AS user_id, email, phone, password_hash, suspended_at IS NOT NULL AS is_suspended';

export function findCredentialsByContact(
  database: Queryable,
  contact: string,
): Promise<Credentials | undefined> {
  return database.queryOptionalRow(
    `SELECT ${CREDENTIAL_COLUMNS} FROM users WHERE email = $1 OR phone = $1`,
    [contact],
  );
}

export function getCredentials(database: Queryable, userId: string): Promise<Credentials> {
  return database.queryRow(`SELECT ${CREDENTIAL_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

export function lockCredentials(
  database: Queryable,
  userId: string,
): Promise<Credentials | undefined> {
  return database.queryOptionalRow(
    `SELECT ${CREDENTIAL_COLUMNS} FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE`,
    [userId],
  );
}

export async function updatePasswordHash(
  database: Queryable,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await database.execute('UPDATE users SET password_hash = $2 WHERE id = $1', [
    userId,
    passwordHash,
  ]);
}

/** An omitted field of `contact` keeps its value. */
export async function updateContact(
  database: Queryable,
  userId: string,
  contact: ContactFields,
): Promise<void> {
  await database.execute(
    'UPDATE users SET email = coalesce($2, email), phone = coalesce($3, phone) WHERE id = $1',
    [userId, contact.email, contact.phone],
  );
}

export async function clearContact(
  database: Queryable,
  userId: string,
  kind: ContactKind,
): Promise<void> {
  await database.execute(
    `UPDATE users
     SET email = CASE WHEN $2 <> 'email' THEN email END, phone = CASE WHEN $2 <> 'phone' THEN phone END
     WHERE id = $1`,
    [userId, kind],
  );
}
