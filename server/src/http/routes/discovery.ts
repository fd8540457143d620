import { discoveryEndpoints as endpoints } from '@semestay/contract/discovery';
import { countDeck } from '../../workflows/discovery/count-deck';
import { getDeckSuggestions } from '../../workflows/discovery/get-deck-suggestions';
import { getLikeStatus } from '../../workflows/discovery/get-like-status';
import { getPublicProfile } from '../../workflows/discovery/get-public-profile';
import { listDeck } from '../../workflows/discovery/list-deck';
import { listMatches } from '../../workflows/discovery/list-matches';
import { listPeople } from '../../workflows/discovery/list-people';
import { getSavedListing, listSavedListings } from '../../workflows/discovery/read-saved-listings';
import { recordSwipe } from '../../workflows/discovery/record-swipe';
import { restorePassedListings } from '../../workflows/discovery/restore-passed-listings';
import { undoSwipe } from '../../workflows/discovery/undo-swipe';
import { deleteSavedSearch } from '../../workflows/saved-searches/delete-saved-search';
import {
  getDigestSettings,
  setDigestSettings,
  unsubscribeFromDigest,
} from '../../workflows/saved-searches/digest-settings';
import { listSavedSearches } from '../../workflows/saved-searches/list-saved-searches';
import { saveSearch } from '../../workflows/saved-searches/save-search';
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
  defineRoute(endpoints.restorePassedListings, (context, { userId }) =>
    restorePassedListings(context, userId),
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
  defineRoute(endpoints.getPublicProfile, (context, { userId, params }) =>
    getPublicProfile(context, userId, params.id),
  ),

  defineRoute(endpoints.createSwipe, (context, { userId, body }) =>
    recordSwipe(context, userId, body),
  ),
  defineRoute(endpoints.getLikeStatus, (context, { userId, params }) =>
    getLikeStatus(context, userId, params.targetId),
  ),
  defineRoute(endpoints.undoSwipe, (context, { userId, params }) =>
    undoSwipe(context, userId, params.targetId),
  ),
  defineRoute(endpoints.listMatches, (context, { userId, query }) =>
    listMatches(context, userId, query),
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
    response.send(unsubscribePages.question);
  }),
  defineRoute(endpoints.unsubscribeFromSearchDigest, async (context, { query, response }) => {
    const isUnsubscribed = await unsubscribeFromDigest(context, query.token);
    if (isUnsubscribed) response.send(unsubscribePages.confirmation);
    else response.status(404).send(unsubscribePages.unknownToken);
  }),
];
