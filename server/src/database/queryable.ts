import { compileFunction } from 'node:vm';
import type pg from 'pg';

/**
 * Runs SQL as a prepared statement and returns rows with camelCase keys.
 * `text` must come from a fixed set of strings: each distinct one stays prepared.
 */
export interface Queryable {
  queryRows<Row>(text: string, values?: unknown[]): Promise<Row[]>;
  queryOptionalRow<Row>(text: string, values?: unknown[]): Promise<Row | undefined>;
  /** Throws when the statement returns no row. */
  queryRow<Row>(text: string, values?: unknown[]): Promise<Row>;
  /** Returns the number of affected rows. */
  execute(text: string, values?: unknown[]): Promise<number>;
  /**
   * Saves a round trip in a transaction, where it resolves once the statement is sent. Later
   * statements still run after it, and its failure rejects the transaction instead of this call.
   */
  submitStatement(text: string, values?: unknown[]): Promise<void>;
}

export interface QueryClient {
  query(config: pg.QueryConfig | pg.QueryArrayConfig): Promise<pg.QueryResult>;
}

type RowBuilder = (columns: unknown[]) => unknown;

interface Statement {
  name: string;
  buildRow?: RowBuilder;
}

const statementsByText = new Map<string, Statement>();

function getStatement(text: string): Statement {
  let statement = statementsByText.get(text);
  if (!statement) {
    statement = { name: `statement_${statementsByText.size}` };
    statementsByText.set(text, statement);
  }
  return statement;
}

function toCamelCase(columnName: string): string {
  return columnName.replace(/_(.)/g, (_match, character: string) => character.toUpperCase());
}

/** V8 builds an object literal about ten times faster than it assigns the same keys in a loop. */
function createRowBuilder(fields: pg.FieldDef[]): RowBuilder {
  const properties = fields.map(
    ({ name }, index) => `${JSON.stringify(toCamelCase(name))}: columns[${index}]`,
  );
  return compileFunction(`return { ${properties.join(', ')} };`, ['columns']) as RowBuilder;
}

export function createQueryable(client: QueryClient): Queryable {
  async function queryRows<Row>(text: string, values?: unknown[]): Promise<Row[]> {
    const statement = getStatement(text);
    const result = await client.query({ name: statement.name, text, values, rowMode: 'array' });
    statement.buildRow ??= createRowBuilder(result.fields);
    return result.rows.map(statement.buildRow) as Row[];
  }

  return {
    queryRows,
    async queryOptionalRow<Row>(text: string, values?: unknown[]) {
      const [row] = await queryRows<Row>(text, values);
      return row;
    },
    async queryRow<Row>(text: string, values?: unknown[]) {
      const [row] = await queryRows<Row>(text, values);
      if (row === undefined) throw new Error(`Expected one row, got none from: ${text}`);
      return row;
    },
    async execute(text, values) {
      const result = await client.query({ name: getStatement(text).name, text, values });
      return result.rowCount ?? 0;
    },
    async submitStatement(text, values) {
      await client.query({ name: getStatement(text).name, text, values });
    },
  };
}
