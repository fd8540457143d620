import pg from 'pg';

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;

/** Makes rows match the contract: date strings, ISO instants, and numbers for sums and counts. */
export const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(DATE, (text) => text);
typeParsers.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
typeParsers.setTypeParser(INT8, Number);
typeParsers.setTypeParser(NUMERIC, Number);
