import { userInfo } from 'node:os';
import pg from 'pg';

const INVALID_CATALOG_NAME = '3D000';
const ALREADY_EXISTS_CODES = ['42P04', '23505'];

export function getDevDatabaseUrl(): string {
  const username = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL ?? `postgres://${username}@127.0.0.1:5432/semestay_dev`;
}

/** The URL of another database on the same PostgreSQL server. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function withClient<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof pg.DatabaseError && codes.includes(error.code ?? '');
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await withClient(databaseUrl, (client) => client.query('SELECT 1'));
    return;
  } catch (error) {
    if (!hasErrorCode(error, [INVALID_CATALOG_NAME])) throw error;
  }
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  try {
    await withClient(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
      client.query(
        `CREATE DATABASE ${client.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
      ),
    );
  } catch (error) {
    // Another process that started at the same time may have created it.
    if (!hasErrorCode(error, ALREADY_EXISTS_CODES)) throw error;
  }
}
