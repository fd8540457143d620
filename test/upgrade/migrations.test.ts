import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { migrationsDirectory } from '../../server/src/paths';
import { releases } from './released-data';

const hashMigration = (fileName: string) =>
  createHash('sha256')
    .update(readFileSync(path.join(migrationsDirectory, fileName)))
    .digest('hex');

const parseNumber = (fileName: string) => Number(fileName.match(/^(\d{3})_\w+\.sql$/)?.[1]);

test.each(releases)('the migrations of $version keep their names and contents', ({ checksums }) => {
  const currentChecksums = Object.keys(checksums).map((name) => [name, hashMigration(name)]);
  expect(Object.fromEntries(currentChecksums)).toEqual(checksums);
});

test('later migrations count on from the last released one without a gap or a repeat', () => {
  const { checksums } = releases.at(-1);
  const firstNumber = parseNumber(Object.keys(checksums).at(-1)) + 1;
  const numbers = readdirSync(migrationsDirectory)
    .filter((fileName) => !(fileName in checksums))
    .map(parseNumber);
  expect(numbers).toEqual(numbers.map((_, index) => firstNumber + index));
});
