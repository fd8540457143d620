import type { RefusalDefinitions } from '../core';

export const listingRefusals = {
  photoMissing: {
    status: 400,
    reason: 'photo_missing',
    message: 'Send one photo, in the multipart field "file".',
  },
  photoFormatUnsupported: {
    status: 400,
    reason: 'photo_format_unsupported',
    message: 'This file is not a photo. Use a JPEG, PNG or WebP photo.',
  },
  photoStorageUnavailable: {
    status: 503,
    reason: 'photo_storage_unavailable',
    message: 'We cannot store photos right now. Try again in a few minutes.',
  },
  photoDamaged: {
    status: 400,
    reason: 'photo_damaged',
    message: 'This photo is damaged and cannot be read. Try another one.',
  },
  photoTooLarge: {
    status: 413,
    reason: 'photo_too_large',
    message: 'This photo is too large. The limit is 15 MB and 50 megapixels.',
  },
  photoNotOwned: {
    status: 400,
    reason: 'photo_not_owned',
    message: 'Use only photos that you uploaded. Remove this photo and add it again.',
  },
  cityUnknown: {
    status: 400,
    reason: 'city_unknown',
    message: 'We do not know this city. Check the spelling, or choose the nearest larger town.',
  },
  cityAmbiguous: {
    status: 400,
    reason: 'city_ambiguous',
    message: 'Several cities have this name.',
  },
  addressLocked: {
    status: 409,
    reason: 'address_locked',
    message: 'The address cannot change while this place has an open request or a booking.',
  },
  listingInUse: {
    status: 409,
    reason: 'listing_in_use',
    message: 'This listing has chats or requests, so it cannot be deleted. Archive it instead.',
  },
  spotsBelowTaken: {
    status: 409,
    reason: 'spots_below_taken',
    message: 'You cannot offer fewer spots than are already taken.',
  },
  listingTakenDown: {
    status: 409,
    reason: 'listing_taken_down',
    message: 'Support took this listing down, so it cannot be published again.',
  },
} as const satisfies RefusalDefinitions;
