import { createPageSchema, defineEndpoint } from '../core';
import { originQuerySchema } from '../listings';
import { listingFiltersSchema, peopleFiltersSchema } from './filters';
import {
  deckCountSchema,
  deckQuerySchema,
  deckSuggestionsSchema,
  listingCardSchema,
  savedListingSchema,
  savedListingsQuerySchema,
} from './listing-cards';
import { nearFitsSchema } from './near-fits';
import { peopleQuerySchema, personCardSchema, publicProfileSchema } from './people';

export const deckEndpoints = {
  listDeck: defineEndpoint({
    method: 'get',
    path: '/listings',
    summary: 'The deck. By default nearest first, or newest first without a city or an origin',
    access: 'user',
    query: deckQuerySchema,
    response: createPageSchema(listingCardSchema),
  }),
  countDeck: defineEndpoint({
    method: 'get',
    path: '/deck/count',
    summary: 'How many listings the deck holds with these filters',
    access: 'user',
    query: listingFiltersSchema,
    response: deckCountSchema,
  }),
  getDeckSuggestions: defineEndpoint({
    method: 'get',
    path: '/deck/suggestions',
    summary: 'Ways to widen these filters, each with the size of its deck',
    access: 'user',
    query: listingFiltersSchema,
    response: deckSuggestionsSchema,
  }),
  getNearFits: defineEndpoint({
    method: 'get',
    path: '/deck/near-fits',
    summary: 'Places that miss a few of the searched days, and pairs that cover them back to back',
    access: 'user',
    query: listingFiltersSchema,
    response: nearFitsSchema,
  }),
  restorePassedListings: defineEndpoint({
    method: 'delete',
    path: '/deck/passes',
    summary: 'Returns the passed listings that match these filters to the deck',
    access: 'user',
    query: listingFiltersSchema,
  }),
  countPassedPeople: defineEndpoint({
    method: 'get',
    path: '/deck/people/passes',
    summary: 'How many of the people whom the caller passed match these filters',
    access: 'user',
    query: peopleFiltersSchema,
    response: deckCountSchema,
  }),
  restorePassedPeople: defineEndpoint({
    method: 'delete',
    path: '/deck/people/passes',
    summary: 'Returns the passed people who match these filters to People',
    access: 'user',
    query: peopleFiltersSchema,
  }),
  listSavedListings: defineEndpoint({
    method: 'get',
    path: '/me/saved-listings',
    summary: 'The listings that the caller liked, latest first',
    access: 'user',
    query: savedListingsQuerySchema,
    response: createPageSchema(savedListingSchema),
  }),
  getSavedListing: defineEndpoint({
    method: 'get',
    path: '/me/saved-listings/:id',
    summary: 'One listing that the caller liked',
    access: 'user',
    query: originQuerySchema,
    response: savedListingSchema,
  }),
  listPeople: defineEndpoint({
    method: 'get',
    path: '/people',
    summary: 'People who look for roommates, best score first',
    access: 'user',
    query: peopleQuerySchema,
    response: createPageSchema(personCardSchema),
  }),
  getPublicProfile: defineEndpoint({
    method: 'get',
    path: '/people/:id',
    summary: "A person's public profile",
    access: 'user',
    response: publicProfileSchema,
  }),
};
