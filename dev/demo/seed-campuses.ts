import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Context } from '../../server/src/context';
import { importCampuses } from '../../server/src/workflows/places/import-campuses';
import { parseCampusCsv } from '../../server/src/workflows/places/parse-campus-csv';

export async function seedCampuses(context: Context): Promise<void> {
  const content = await readFile(path.join(import.meta.dirname, 'campuses.csv'));
  await importCampuses(context.database, parseCampusCsv(content));
}
