import path from 'node:path';

// This module runs from server/src in development and from server/dist once compiled.
export const migrationsDirectory = path.join(import.meta.dirname, '../migrations');
export const contentDirectory = path.join(import.meta.dirname, '../content');
export const dataDirectory = path.join(import.meta.dirname, '../data');
export const placeDataEntryPath = path.join(
  import.meta.dirname,
  `place-data-main${path.extname(import.meta.filename)}`,
);
