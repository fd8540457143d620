import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import type pg from 'pg';
import { placeDataEntryPath } from '../../paths';
import { computePlaceDataVersion } from './source-files';

export async function hasCurrentPlaceData(client: pg.Client): Promise<boolean> {
  const { rows } = await client.query('SELECT FROM place_data_version WHERE version = $1', [
    computePlaceDataVersion(),
  ]);
  return rows.length > 0;
}

/** Loads new or changed place data. A child process does it, so the server keeps none of the memory. */
export async function ensurePlaceData(client: pg.Client, databaseUrl: string): Promise<void> {
  if (await hasCurrentPlaceData(client)) return;
  const loaderArguments = placeDataEntryPath.endsWith('.ts') ? ['--import', 'tsx'] : [];
  await promisify(execFile)(process.execPath, [...loaderArguments, placeDataEntryPath], {
    cwd: path.dirname(placeDataEntryPath),
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}
