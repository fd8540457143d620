import pg from 'pg';
import { isDatabaseOutage } from '../database/is-database-outage';
import { isLockConflict } from '../database/lock-retries';
import { StartupError } from './startup-error';

const INVALID_AUTHORIZATION_CLASS = '28';
const INVALID_CATALOG_NAME = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

function describeFix(error: Error, databaseUrl: string): string | undefined {
  const { host, port, user, database } = new pg.Client(databaseUrl);
  const { code = '', routine } = error instanceof pg.DatabaseError ? error : {};

  if (isLockConflict(error)) {
    return `A migration conflicted with another connection's locks (${error.message}): start the server again.`;
  }
  if (isDatabaseOutage(error)) {
    return `PostgreSQL is not reachable at ${host}:${port}: start it, or set DATABASE_URL to a running server.`;
  }
  // pg throws the SASL error itself when PostgreSQL requires a password and the URL has none.
  if (code.startsWith(INVALID_AUTHORIZATION_CLASS) || error.message.startsWith('SASL')) {
    return `PostgreSQL refused the login of role "${user}": set DATABASE_URL to postgres://ROLE:PASSWORD@HOST:${port}/${database} with a valid role.`;
  }
  if (code === INVALID_CATALOG_NAME) {
    return `Database "${database}" does not exist: create it with "createdb --owner ${user} ${database}", or correct DATABASE_URL.`;
  }
  if (code !== INSUFFICIENT_PRIVILEGE) return undefined;
  if (routine === 'CreateRole') {
    return `Role "${user}" may not create the support role: run "CREATE ROLE semestay_support NOLOGIN" once as a PostgreSQL superuser.`;
  }
  if (routine === 'createdb') {
    return `Role "${user}" may not create database "${database}": run "ALTER ROLE ${user} CREATEDB CREATEROLE" as a PostgreSQL superuser.`;
  }
  return `Role "${user}" lacks a privilege (${error.message}): run "ALTER DATABASE ${database} OWNER TO ${user}" as a PostgreSQL superuser.`;
}

/** Runs `work`, and rethrows a connection or privilege error as a `StartupError`. */
export async function explainDatabaseErrors<Result>(
  databaseUrl: string,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    const fix = error instanceof Error ? describeFix(error, databaseUrl) : undefined;
    throw fix ? new StartupError(fix, { cause: error }) : error;
  }
}
