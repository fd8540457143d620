import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createDatabase, createPool } from './database/database';
import { migrateDatabase } from './database/migrate';
import { createLogger } from './logger';
import { importCampuses } from './workflows/places/import-campuses';
import { parseCampusCsv } from './workflows/places/parse-campus-csv';

async function importCampusFile(): Promise<void> {
  // npm runs a script in the project's root; INIT_CWD is where the command was typed.
  const { DATABASE_URL, INIT_CWD = '' } = process.env;
  const filePath = process.argv[2];
  if (!DATABASE_URL || !filePath) {
    throw new Error('Usage: DATABASE_URL=postgres://... npm run campuses:import -- FILE');
  }
  const records = parseCampusCsv(await readFile(path.resolve(INIT_CWD, filePath)));

  const logger = createLogger('warn');
  await migrateDatabase(DATABASE_URL, logger);
  const database = createDatabase(createPool(DATABASE_URL, 1, logger));
  try {
    const { addedCount, totalCount } = await database.runTransaction((transaction) =>
      importCampuses(transaction, records),
    );
    console.log(
      `Rows read: ${records.length}. Campuses added: ${addedCount}. Total: ${totalCount}.`,
    );
  } finally {
    await database.pool.end();
  }
}

await importCampusFile().catch((error: Error) => {
  console.error(`${error.message}\nNothing was imported.`);
  process.exitCode = 1;
});
