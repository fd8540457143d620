import { createPageSchema, defineEndpoint } from '../core';
import {
  listingCountsSchema,
  listingSchema,
  ownListingQuerySchema,
  ownListingSchema,
} from './listing';
import { createListingSchema, updateListingSchema } from './listing-input';
import { photoQuerySchema, uploadedPhotoSchema } from './photos';
import { placeQuerySchema, placeSchema, positionQuerySchema } from './places';

export const listingEndpoints = {
  getPhoto: defineEndpoint({
    method: 'get',
    path: '/media/:id',
    isExemptFromReadLimit: true,
    summary: 'A photo file. It needs a signed URL unless it is on a published listing or a profile',
    access: 'public',
    query: photoQuerySchema,
  }),
  uploadPhoto: defineEndpoint({
    method: 'post',
    path: '/media',
    summary: 'Uploads the photo in the multipart field "file"',
    access: 'user',
    response: uploadedPhotoSchema,
  }),
  getOwnPhotoUrl: defineEndpoint({
    method: 'get',
    path: '/media/:id/url',
    summary: "A new signed URL for one of the caller's uploads",
    access: 'user',
    response: uploadedPhotoSchema,
  }),
  searchPlaces: defineEndpoint({
    method: 'get',
    path: '/places',
    summary: 'The best-matching cities, neighborhoods, US ZIP codes and campuses, on one page',
    access: 'public',
    query: placeQuerySchema,
    response: createPageSchema(placeSchema),
  }),
  getNearestCity: defineEndpoint({
    method: 'get',
    path: '/places/nearest',
    summary: 'The city that a position is in or near',
    access: 'user',
    query: positionQuerySchema,
    response: placeSchema,
  }),
  createListing: defineEndpoint({
    method: 'post',
    path: '/listings',
    summary: 'Creates a listing, as a draft unless a status is given',
    access: 'user',
    body: createListingSchema,
    response: listingSchema,
  }),
  getListing: defineEndpoint({
    method: 'get',
    path: '/listings/:id',
    summary: 'One listing, with the address only for those who may see it',
    access: 'user',
    response: listingSchema,
  }),
  updateListing: defineEndpoint({
    method: 'patch',
    path: '/listings/:id',
    summary: 'Edits, publishes or archives a listing in place',
    access: 'user',
    body: updateListingSchema,
    response: listingSchema,
  }),
  listOwnListings: defineEndpoint({
    method: 'get',
    path: '/me/listings',
    summary: "The caller's listings, newest first",
    access: 'user',
    query: ownListingQuerySchema,
    response: createPageSchema(ownListingSchema),
  }),
  countOwnListings: defineEndpoint({
    method: 'get',
    path: '/me/listings/counts',
    summary: 'How many published, draft and archived listings the caller has',
    access: 'user',
    response: listingCountsSchema,
  }),
  getSharePage: defineEndpoint({
    method: 'get',
    path: '/l/:id',
    summary: 'The public HTML page of a published listing, without its address',
    access: 'public',
  }),
};
