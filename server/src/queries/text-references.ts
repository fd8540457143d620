import type { Queryable } from '../database/queryable';

/** `text` with its references to users and listings replaced by what `viewerId` may see. */
export async function resolveReferences(
  database: Queryable,
  text: string,
  viewerId: string,
): Promise<string> {
  const row = await database.queryRow<{ text: string }>(
    'SELECT resolve_references($1, $2) AS text',
    [text, viewerId],
  );
  return row.text;
}
