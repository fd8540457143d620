import { deckEndpoints } from './deck-endpoints';
import { savedSearchEndpoints } from './saved-search-endpoints';
import { swipeEndpoints } from './swipe-endpoints';

export const discoveryEndpoints = { ...deckEndpoints, ...swipeEndpoints, ...savedSearchEndpoints };
