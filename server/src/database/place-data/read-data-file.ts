import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { dataDirectory } from '../../paths';

export const nicknamesSchema = z.string().transform((cell) => cell.split('|').filter(Boolean));

/** The rows of a CSV file in server/data. */
export function readDataFile<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const rows = parse(readFileSync(path.join(dataDirectory, fileName)), { columns: true });
  return z.array(rowSchema).parse(rows);
}
