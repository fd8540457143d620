import type { DeckCount } from '@semestay/contract/discovery';

export function formatDeckCount({ count, isCapped }: DeckCount): string {
  return isCapped ? `${count}+` : String(count);
}

export function formatPlaceCount(deckCount: DeckCount): string {
  return `${formatDeckCount(deckCount)} ${deckCount.count === 1 ? 'place' : 'places'}`;
}
