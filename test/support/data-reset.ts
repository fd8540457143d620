import type { Database } from '../../server/src/database/database';

async function listEmptyTables(database: Database) {
  const tables = await database.queryRows<{ name: string }>(
    'SELECT relid::regclass::text AS name FROM pg_stat_user_tables',
  );
  const selects = tables.map(
    ({ name }) => `SELECT '${name}' AS name WHERE NOT EXISTS (TABLE ${name})`,
  );
  const rows = await database.queryRows<{ name: string }>(selects.join(' UNION ALL '));
  return rows.map(({ name }) => name);
}

/**
 * Returns a function that empties the tables that are empty now. It is far cheaper than a new
 * database, whose creation and removal force three checkpoints.
 */
export async function createDataReset(database: Database) {
  const dataTables = await listEmptyTables(database);

  return async function resetData() {
    const emptyTables = await listEmptyTables(database);
    const tables = dataTables.filter((name) => !emptyTables.includes(name));
    if (tables.length === 0) return;
    // One statement deletes every row, so that foreign keys are checked once all are gone.
    const deletes = tables.map((name, index) => `delete_${index} AS (DELETE FROM ${name})`);
    const statements = [
      'SET CONSTRAINTS ALL IMMEDIATE',
      ...tables.map((name) => `ALTER TABLE ${name} DISABLE TRIGGER USER`),
      `WITH ${deletes} SELECT`,
      ...tables.map((name) => `ALTER TABLE ${name} ENABLE TRIGGER USER`),
    ];
    // Statements that are sent together run in one transaction.
    await database.client.query({ text: statements.join('; ') });
  };
}
