// Runs as a child process of the migration. See database/place-data/ensure-place-data.ts.
import pg from 'pg';
import { loadPlaceData } from './database/place-data/load-place-data';

const client = new pg.Client({ connectionString: process.env.DATABASE_URL });
await client.connect();
await loadPlaceData(client);
await client.end();
