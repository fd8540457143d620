import { createPageSchema, defineEndpoint, pageQuerySchema } from '../core';
import {
  savedSearchFiltersSchema,
  savedSearchSchema,
  searchDigestSettingsSchema,
  unsubscribeQuerySchema,
} from './saved-searches';

export const savedSearchEndpoints = {
  createSavedSearch: defineEndpoint({
    method: 'post',
    path: '/saved-searches',
    summary: 'Saves filters for alerts. The same filters give the same record',
    access: 'user',
    body: savedSearchFiltersSchema,
    response: savedSearchSchema,
  }),
  listSavedSearches: defineEndpoint({
    method: 'get',
    path: '/saved-searches',
    summary: "The caller's saved searches, newest first",
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(savedSearchSchema),
  }),
  deleteSavedSearch: defineEndpoint({
    method: 'delete',
    path: '/saved-searches/:id',
    summary: 'Deletes a saved search',
    access: 'user',
  }),
  getSearchDigestSettings: defineEndpoint({
    method: 'get',
    path: '/me/search-digest',
    summary: 'Whether the caller gets the daily email about saved searches',
    access: 'user',
    response: searchDigestSettingsSchema,
  }),
  setSearchDigestSettings: defineEndpoint({
    method: 'put',
    path: '/me/search-digest',
    summary: 'Switches the daily email about saved searches on or off',
    access: 'user',
    body: searchDigestSettingsSchema,
    response: searchDigestSettingsSchema,
  }),
  getUnsubscribePage: defineEndpoint({
    method: 'get',
    path: '/unsubscribe',
    summary: 'An HTML page that asks to confirm. It changes nothing, as mail scanners open links',
    access: 'public',
    query: unsubscribeQuerySchema,
  }),
  unsubscribeFromSearchDigest: defineEndpoint({
    method: 'post',
    path: '/unsubscribe',
    summary: 'Switches the daily email off, and answers with an HTML page',
    access: 'public',
    query: unsubscribeQuerySchema,
  }),
};
