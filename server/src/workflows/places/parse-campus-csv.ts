import { isUtf8 } from 'node:buffer';
import { createTextSchema } from '@semestay/contract/core';
import { positionSchema } from '@semestay/contract/listings';
import { parse, type Info } from 'csv-parse/sync';
import { decodeBuffer } from 'encoding-sniffer';
import { z } from 'zod';
import { toSearchKey } from '../../place-names/search-keys';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_REPORTED_PROBLEMS = 20;

/** The accepted headers of each column, as search keys. */
const COLUMN_HEADERS = {
  name: ['name', 'campus', 'campusname', 'institution', 'institutionname'],
  city: ['city', 'town'],
  state: ['state', 'province', 'region'],
  latitude: ['latitude', 'lat'],
  longitude: ['longitude', 'lng', 'lon', 'long'],
};

const textSchema = createTextSchema({ maxLength: 150, requiredMessage: 'Fill in this cell.' });

/** Accepts a decimal comma, a typographic minus and a degree sign. */
const degreesSchema = z
  .string()
  .transform((cell) =>
    cell.normalize('NFKC').replace(',', '.').replace(/^[−–]/, '-').replace(/°$/, ''),
  )
  .refine(
    (cell) => /^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i.test(cell),
    'Use decimal degrees, such as -83.738.',
  )
  .transform(Number);

const campusSchema = z.object({
  name: textSchema,
  city: textSchema,
  state: createTextSchema({ maxLength: 150 }),
  latitude: degreesSchema.pipe(positionSchema.shape.lat),
  longitude: degreesSchema.pipe(positionSchema.shape.lng),
});

export type CampusRecord = z.infer<typeof campusSchema> & { lineNumber: number };

export class CampusFileError extends Error {
  constructor(problems: string[]) {
    const omittedCount = problems.length - MAX_REPORTED_PROBLEMS;
    const summary = omittedCount > 0 ? [`${omittedCount} more problems follow.`] : [];
    super([...problems.slice(0, MAX_REPORTED_PROBLEMS), ...summary].join('\n'));
  }
}

/** Invisible characters, except the joiners that emoji and some scripts need. */
const INVISIBLE_CHARACTER = /(?!\p{Join_Control})\p{Cf}/gu;

function normalizeCell(cell: string): string {
  return cell.normalize().replace(INVISIBLE_CHARACTER, '').replace(/\s+/g, ' ').trim();
}

interface CsvRow {
  cells: string[];
  lineNumber: number;
}

function parseRows(text: string, delimiter: string): CsvRow[] {
  const records = parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  }) as unknown as { record: string[]; info: Info }[];
  return records.map(({ record, info }) => ({
    cells: record.map(normalizeCell),
    lineNumber: info.lines,
  }));
}

/** Each column's name with its index in `cells`, which is -1 for a missing column. */
function locateColumns(cells: string[]): [column: string, index: number][] {
  const keys = cells.map(toSearchKey);
  return Object.entries(COLUMN_HEADERS).map(([column, headers]) => {
    const usedHeader = headers.find((candidate) => keys.includes(candidate));
    return [column, usedHeader ? keys.indexOf(usedHeader) : -1];
  });
}

function isHeader(cells: string[]): boolean {
  return locateColumns(cells).every(([, index]) => index >= 0);
}

/** The header tells the delimiter. Title rows may stand above it. */
function parseTable(text: string): { header: CsvRow; rows: CsvRow[] } {
  const lines = text.split(/[\r\n]+/);
  const delimiter = DELIMITERS.find((candidate) =>
    lines.some((line) => isHeader(line.split(candidate))),
  );
  const rows = delimiter ? parseRows(text, delimiter) : [];
  const header = rows.find((row) => isHeader(row.cells));
  if (!header) {
    const columns = Object.keys(COLUMN_HEADERS).join(', ');
    throw new CampusFileError([`Expected a CSV file with a header row that names: ${columns}.`]);
  }
  return { header, rows: rows.slice(rows.indexOf(header)).filter((row) => !isHeader(row.cells)) };
}

/** Throws a CampusFileError that names every invalid row by its line. */
export function parseCampusCsv(content: Buffer): CampusRecord[] {
  const text = decodeBuffer(content, {
    defaultEncoding: isUtf8(content) ? 'utf8' : 'windows-1252',
  });
  const { header, rows } = parseTable(text);
  const columns = locateColumns(header.cells);
  const records: CampusRecord[] = [];
  const problems: string[] = [];

  for (const { cells, lineNumber } of rows) {
    if (cells.slice(header.cells.length).some(Boolean)) {
      problems.push(`Line ${lineNumber}: more cells than the header. Quote any cell with a comma.`);
      continue;
    }
    const values = Object.fromEntries(columns.map(([name, index]) => [name, cells[index] ?? '']));
    const { data, error } = campusSchema.safeParse(values);
    if (data) records.push({ ...data, lineNumber });
    for (const { path, message } of error?.issues ?? []) {
      const column = String(path[0]);
      problems.push(
        `Line ${lineNumber}: ${column} is ${JSON.stringify(values[column])}. ${message}`,
      );
    }
  }
  if (problems.length > 0) throw new CampusFileError(problems);
  return records;
}
