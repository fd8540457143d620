import type pg from 'pg';
import { readSchoolDomains, schoolListVersion } from './read-school-domains';

/** Loads the school list once for each version of it. The schools that support added stay. */
export async function ensureSchoolData(client: pg.Client): Promise<void> {
  const loaded = await client.query('SELECT FROM school_domains WHERE list_version = $1 LIMIT 1', [
    schoolListVersion,
  ]);
  if (loaded.rowCount) return;

  await client.query('BEGIN');
  await client.query('DELETE FROM school_domains WHERE list_version IS NOT NULL');
  await client.query(
    `INSERT INTO school_domains (domain, kind, name, list_version)
     SELECT domain, kind, name, $2 FROM json_populate_recordset(NULL::school_domains, $1)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(readSchoolDomains()), schoolListVersion],
  );
  // Badges that an earlier list left with an HTML entity, or with a domain for a name.
  await client.query(
    `UPDATE users
     SET confirmed_school = find_school_name(school_email),
         school = CASE school WHEN confirmed_school THEN find_school_name(school_email) ELSE school END
     WHERE (confirmed_school ~ '&#?\\w+;' OR school_email LIKE '%' || confirmed_school)
       AND confirmed_school <> find_school_name(school_email)`,
  );
  await client.query('COMMIT');
}
