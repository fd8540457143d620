import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { migrationsDirectory } from '../../server/src/paths';
import { releasedChecksums } from './released-data';

const FIRST_UNRELEASED_NUMBER = 81;

const hashMigration = (fileName: string) =>
  createHash('sha256')
    .update(readFileSync(path.join(migrationsDirectory, fileName)))
    .digest('hex');

test('released migrations keep their names and contents', () => {
  const checksums = Object.keys(releasedChecksums).map((name) => [name, hashMigration(name)]);
  expect(Object.fromEntries(checksums)).toEqual(releasedChecksums);
});

test('later migrations count on from 081 without a gap or a repeat', () => {
  const numbers = readdirSync(migrationsDirectory)
    .filter((fileName) => !(fileName in releasedChecksums))
    .map((fileName) => Number(fileName.match(/^(\d{3})_\w+\.sql$/)?.[1]));
  expect(numbers).toEqual(numbers.map((_, index) => FIRST_UNRELEASED_NUMBER + index));
});
