import type { Queryable } from '../database/queryable';

export function selectStoredTokenHashes(
  database: Queryable,
  tokenHashes: string[],
): Promise<{ tokenHash: string }[]> {
  return database.queryRows('SELECT token_hash FROM sessions WHERE token_hash = ANY($1)', [
    tokenHashes,
  ]);
}
