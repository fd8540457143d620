import type { Queryable } from '../database/queryable';

export async function findSchoolName(
  database: Queryable,
  email: string,
): Promise<string | undefined> {
  const { name } = await database.queryRow<{ name: string | null }>(
    'SELECT find_school_name($1) AS name',
    [email],
  );
  return name ?? undefined;
}
