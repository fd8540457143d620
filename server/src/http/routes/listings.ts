import { listingEndpoints } from '@semestay/contract/listings';
import { createListing } from '../../workflows/listings/create-listing';
import { deleteListing } from '../../workflows/listings/delete-listing';
import { openListing } from '../../workflows/listings/get-listing';
import { getPriceGuide } from '../../workflows/listings/get-price-guide';
import { countOwnListings, listOwnListings } from '../../workflows/listings/list-own-listings';
import { getListingPreview, listOtherRooms } from '../../workflows/listings/listing-previews';
import { findSharedListing, visitSharedListing } from '../../workflows/listings/shared-listings';
import { updateListing } from '../../workflows/listings/update-listing';
import { getOwnPhotoUrl } from '../../workflows/media/own-photos';
import { getPhotoPath } from '../../workflows/media/photo-files';
import { storePhoto } from '../../workflows/media/store-photo';
import { searchNeighborhoods } from '../../workflows/places/neighborhoods';
import { getNearestCity, searchPlaces } from '../../workflows/places/search-places';
import { sendPage } from '../pages/layout';
import { receivePhotoFile, sendPhotoFile } from '../photo-transfer';
import { defineRoute, type Route } from '../route';
import { unavailablePage } from '../share-page/listing-parts';
import { renderFlyer } from '../share-page/render-flyer';
import { renderSharePage } from '../share-page/render-share-page';

export const listingRoutes: Route[] = [
  defineRoute(listingEndpoints.getPhoto, async (context, { params, query, response }) =>
    sendPhotoFile(response, await getPhotoPath(context, params.id, query)),
  ),
  defineRoute(listingEndpoints.uploadPhoto, (context, { userId, request, response }) =>
    receivePhotoFile(userId, request, response, (filePath, signal) =>
      storePhoto(context, userId, filePath, signal),
    ),
  ),
  defineRoute(listingEndpoints.getOwnPhotoUrl, (context, { userId, params }) =>
    getOwnPhotoUrl(context, userId, params.id),
  ),
  defineRoute(listingEndpoints.searchPlaces, (context, { query }) => searchPlaces(context, query)),
  defineRoute(listingEndpoints.getNearestCity, (context, { query }) =>
    getNearestCity(context, query),
  ),
  defineRoute(listingEndpoints.listNeighborhoods, (context, { query }) =>
    searchNeighborhoods(context, query),
  ),
  defineRoute(listingEndpoints.getPriceGuide, (context, { userId, query }) =>
    getPriceGuide(context, userId, query),
  ),
  defineRoute(listingEndpoints.createListing, (context, { userId, body }) =>
    createListing(context, userId, body),
  ),
  defineRoute(listingEndpoints.getListing, (context, { userId, params, query }) =>
    openListing(context, userId, params.id, query),
  ),
  defineRoute(listingEndpoints.listOtherRooms, (context, { userId, params }) =>
    listOtherRooms(context, userId, params.id),
  ),
  defineRoute(listingEndpoints.getListingPreview, (context, { params }) =>
    getListingPreview(context, params.id),
  ),
  defineRoute(listingEndpoints.deleteListing, (context, { userId, params }) =>
    deleteListing(context, userId, params.id),
  ),
  defineRoute(listingEndpoints.updateListing, (context, { userId, params, body }) =>
    updateListing(context, userId, params.id, body),
  ),
  defineRoute(listingEndpoints.listOwnListings, (context, { userId, query }) =>
    listOwnListings(context, userId, query),
  ),
  defineRoute(listingEndpoints.countOwnListings, (context, { userId }) =>
    countOwnListings(context, userId),
  ),
  defineRoute(listingEndpoints.getFlyer, async (context, { params, response }) => {
    const listing = await findSharedListing(context, params.id);
    sendPage(response, listing ? renderFlyer(listing) : unavailablePage);
  }),
  defineRoute(listingEndpoints.getSharePage, async (context, { params, request, response }) => {
    const listing = await visitSharedListing(context, params.id, request.headers['user-agent']);
    sendPage(response, listing ? renderSharePage(listing) : unavailablePage);
  }),
];
