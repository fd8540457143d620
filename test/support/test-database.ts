import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type pg from 'pg';
import { getDevDatabaseUrl, replaceDatabaseName, withClient } from '../../dev/postgres';
import { migrateDatabase } from '../../server/src/database/migrate';
import { computePlaceDataVersion } from '../../server/src/database/place-data/source-files';
import { createLogger } from '../../server/src/logger';
import { migrationsDirectory } from '../../server/src/paths';

const TEMPLATE_PREFIX = 'semestay_test_template_';

// The schema, the data loaders, and the modules that build the places' labels and search keys.
const templateSourceDirectories = [
  migrationsDirectory,
  path.join(migrationsDirectory, '../src/database/place-data'),
  path.join(migrationsDirectory, '../src/database/school-data'),
  path.join(migrationsDirectory, '../src/place-names'),
];

const getDatabaseUrl = (name: string) => replaceDatabaseName(getDevDatabaseUrl(), name);

function withAdminClient<Result>(work: (client: pg.Client) => Promise<Result>) {
  return withClient(getDatabaseUrl('postgres'), work);
}

function hashTemplateSources() {
  const hash = createHash('sha256').update(computePlaceDataVersion());
  for (const directory of templateSourceDirectories) {
    for (const fileName of readdirSync(directory)) {
      hash.update(fileName).update(readFileSync(path.join(directory, fileName)));
    }
  }
  return hash.digest('hex').slice(0, 12);
}

/** What a database holds before it is migrated. */
interface InitialContent {
  name: string;
  writeContent: (databaseUrl: string) => Promise<void>;
}

/** Migrating loads the place data, which takes seconds, so it is done once into a template. */
async function ensureTemplate(client: pg.Client, content?: InitialContent) {
  const templateName = `${TEMPLATE_PREFIX}${content?.name ?? 'empty'}_${hashTemplateSources()}`;
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [templateName]);
  const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [templateName]);
  if (existing.rowCount === 0) {
    const partialName = `${templateName}_partial`;
    await client.query(`DROP DATABASE IF EXISTS ${partialName} WITH (FORCE)`);
    await client.query(`CREATE DATABASE ${partialName} TEMPLATE template0 ENCODING 'UTF8'`);
    await content?.writeContent(getDatabaseUrl(partialName));
    await migrateDatabase(getDatabaseUrl(partialName), createLogger('warn'));
    await client.query(`ALTER DATABASE ${partialName} RENAME TO ${templateName}`);
  }
  await client.query('SELECT pg_advisory_unlock_all()');
  return templateName;
}

/** The name and URL of a throw-away database that does not exist yet. */
export function reserveTestDatabase() {
  const name = `semestay_test_${randomBytes(6).toString('hex')}`;
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () =>
      withAdminClient((client) => client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`)),
  };
}

/** A migrated throw-away database on the server that DATABASE_URL names. */
export async function createTestDatabase(content?: InitialContent) {
  const database = reserveTestDatabase();
  await withAdminClient(async (client) => {
    const templateName = await ensureTemplate(client, content);
    await client.query(
      `CREATE DATABASE ${database.name} TEMPLATE ${templateName} STRATEGY FILE_COPY`,
    );
    // This risks data only if PostgreSQL itself crashes, which no test causes.
    await client.query(`ALTER DATABASE ${database.name} SET synchronous_commit = off`);
  });
  return database;
}

export function dropTemplates() {
  return withAdminClient(async (client) => {
    const { rows } = await client.query(
      'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
      [TEMPLATE_PREFIX],
    );
    for (const { datname } of rows) await client.query(`DROP DATABASE ${datname} WITH (FORCE)`);
  });
}
