import type { PersistedClient } from '@tanstack/react-query-persist-client';

/**
 * Android cannot read back an AsyncStorage value over 2 MB, and a character takes up to 3 bytes.
 * The limit also leaves most of that 6 MB store to the outbox.
 */
const MAX_CHARACTER_COUNT = 600_000;

/** Serializes the most recently updated queries that fit. */
export function serializeQueryCache({ clientState, ...metadata }: PersistedClient): string {
  const newestFirst = [...clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let freeCharacterCount = MAX_CHARACTER_COUNT;
  for (const query of newestFirst) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > freeCharacterCount) continue;
    freeCharacterCount -= characterCount;
    queries.push(query);
  }
  return JSON.stringify({ ...metadata, clientState: { ...clientState, queries } });
}
