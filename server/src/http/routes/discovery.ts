import { discoveryEndpoints as endpoints } from '@semestay/contract/discovery';
import { endMatch, listMatches } from '../../workflows/people/matches';
import { getPublicProfile } from '../../workflows/people/public-profiles';
import { countDeck, listDeck } from '../../workflows/search/deck';
import { getDeckSuggestions } from '../../workflows/search/get-deck-suggestions';
import { listPeople } from '../../workflows/search/list-people';
import { getNearFits } from '../../workflows/search/near-fits';
import {
  countPassedPeople,
  restorePassedListings,
  restorePassedPeople,
} from '../../workflows/search/passes';
import { getSavedListing, listSavedListings } from '../../workflows/search/read-saved-listings';
import {
  getDigestSettings,
  setDigestSettings,
  unsubscribeFromDigest,
} from '../../workflows/search/saved-searches/digest-settings';
import {
  deleteSavedSearch,
  listSavedSearches,
  saveSearch,
} from '../../workflows/search/saved-searches/saved-searches';
import { getLikeStatus, recordSwipe, undoSwipe } from '../../workflows/search/swipes';
import { sendPage } from '../pages/layout';
import { defineRoute, type Route } from '../route';
import { unsubscribePages } from '../unsubscribe-pages';

export const discoveryRoutes: Route[] = [
  defineRoute(endpoints.listDeck, (context, { userId, query }) => listDeck(context, userId, query)),
  defineRoute(endpoints.countDeck, (context, { userId, query }) =>
    countDeck(context, userId, query),
  ),
  defineRoute(endpoints.getDeckSuggestions, (context, { userId, query }) =>
    getDeckSuggestions(context, userId, query),
  ),
  defineRoute(endpoints.getNearFits, (context, { userId, query }) =>
    getNearFits(context, userId, query),
  ),
  defineRoute(endpoints.restorePassedListings, (context, { userId, query }) =>
    restorePassedListings(context, userId, query),
  ),
  defineRoute(endpoints.listSavedListings, (context, { userId, query }) =>
    listSavedListings(context, userId, query),
  ),
  defineRoute(endpoints.getSavedListing, (context, { userId, params, query }) =>
    getSavedListing(context, userId, params.id, query),
  ),

  defineRoute(endpoints.listPeople, (context, { userId, query }) =>
    listPeople(context, userId, query),
  ),
  defineRoute(endpoints.countPassedPeople, (context, { userId, query }) =>
    countPassedPeople(context, userId, query),
  ),
  defineRoute(endpoints.restorePassedPeople, (context, { userId, query }) =>
    restorePassedPeople(context, userId, query),
  ),
  defineRoute(endpoints.getPublicProfile, (context, { userId, params }) =>
    getPublicProfile(context, userId, params.id),
  ),

  defineRoute(endpoints.createSwipe, (context, { userId, body }) =>
    recordSwipe(context, userId, body),
  ),
  defineRoute(endpoints.getLikeStatus, (context, { userId, params }) =>
    getLikeStatus(context, userId, params.targetId),
  ),
  defineRoute(endpoints.undoSwipe, (context, { userId, params, query }) =>
    undoSwipe(context, userId, params.targetId, query.clientId),
  ),
  defineRoute(endpoints.listMatches, (context, { userId, query }) =>
    listMatches(context, userId, query),
  ),
  defineRoute(endpoints.endMatch, (context, { userId, params }) =>
    endMatch(context, userId, params.id),
  ),

  defineRoute(endpoints.createSavedSearch, (context, { userId, body }) =>
    saveSearch(context, userId, body),
  ),
  defineRoute(endpoints.listSavedSearches, (context, { userId, query }) =>
    listSavedSearches(context, userId, query),
  ),
  defineRoute(endpoints.deleteSavedSearch, (context, { userId, params }) =>
    deleteSavedSearch(context, userId, params.id),
  ),
  defineRoute(endpoints.getSearchDigestSettings, (context, { userId }) =>
    getDigestSettings(context, userId),
  ),
  defineRoute(endpoints.setSearchDigestSettings, (context, { userId, body }) =>
    setDigestSettings(context, userId, body),
  ),
  defineRoute(endpoints.getUnsubscribePage, (_context, { response }) => {
    sendPage(response, unsubscribePages.question);
  }),
  defineRoute(endpoints.unsubscribeFromSearchDigest, async (context, { query, response }) => {
    const isUnsubscribed = await unsubscribeFromDigest(context, query.token);
    sendPage(response, unsubscribePages[isUnsubscribed ? 'confirmation' : 'unknownToken']);
  }),
];
