import type { Context } from '../../context';
import { selectStoredTokenHashes } from '../../queries/socket-sessions';

/** Those of `tokenHashes` whose session has not been ended. */
export async function listLiveTokenHashes(
  context: Context,
  tokenHashes: string[],
): Promise<Set<string>> {
  const rows = await selectStoredTokenHashes(context.database, tokenHashes);
  return new Set(rows.map((row) => row.tokenHash));
}
