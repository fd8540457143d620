import { readFileSync } from 'node:fs';
import { withClient } from '../../dev/postgres';
import type { TestServer } from './test-server';

/** The sections of a page in docs/, by their second-level heading. */
export function readRunbookSections(fileName: string) {
  const page = readFileSync(new URL(`../../docs/${fileName}`, import.meta.url), 'utf8');
  const sections = page.split(/^## /m).slice(1);
  return new Map(sections.map((section) => [section.split('\n')[0], section]));
}

export function queryAsSupport(server: TestServer, statement: string) {
  return withClient(server.databaseUrl, async (client) => {
    await client.query('SET SESSION AUTHORIZATION semestay_support');
    return (await client.query(statement)).rows;
  });
}

/** Runs the SQL blocks of `section` in order, and returns the rows of each. */
export async function runRunbookSection(server: TestServer, section: string, variables = {}) {
  const results = [];
  for (const [, template] of section.matchAll(/```sql\n(.*?)```/gs)) {
    const statement = template.replace(/:'(\w+)'/g, (_, name) => `'${variables[name]}'`);
    results.push(await queryAsSupport(server, statement));
  }
  await server.runDueWork();
  return results;
}

/** Calls a support function that takes an id and a reason, and lets the server apply it. */
export async function callSupportFunction(server: TestServer, name: string, id: string) {
  await queryAsSupport(server, `SELECT support.${name}('${id}', 'Checked by support.')`);
  await server.runDueWork();
}
