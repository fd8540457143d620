import { expect, test } from 'vitest';
import { serializeQueryCache } from './serialize-query-cache';

/** `characterCounts` lists the queries from the oldest to the newest. */
function listStoredKeys(characterCounts) {
  const queries = Object.entries(characterCounts).map(([name, characterCount], index) => ({
    queryKey: [name],
    state: { data: 'x'.repeat(characterCount), dataUpdatedAt: index },
  }));
  const { clientState } = JSON.parse(serializeQueryCache({ clientState: { queries } }));
  return clientState.queries.flatMap(({ queryKey }) => queryKey);
}

test('a cache over the size limit loses its oldest queries', () => {
  const storedKeys = listStoredKeys({ listing: 250_000, deck: 250_000, inbox: 250_000 });

  expect(storedKeys).toEqual(['inbox', 'deck']);
});

test('one oversized query does not displace the others', () => {
  expect(listStoredKeys({ inbox: 1000, messages: 3_000_000 })).toEqual(['inbox']);
});
