import { z } from 'zod';

export const roomTypeSchema = z.enum(['private', 'shared', 'entire'], 'Choose a room type.');
export type RoomType = z.infer<typeof roomTypeSchema>;

export const restrictedGenderSchema = z.enum(
  ['woman', 'man'],
  'restrictedToGender must be woman, man or null.',
);
export type RestrictedGender = z.infer<typeof restrictedGenderSchema>;

export const listingStatusSchema = z.enum(['draft', 'active', 'filled', 'archived']);
export type ListingStatus = z.infer<typeof listingStatusSchema>;

export const amenitySchema = z.enum(
  [
    'wifi',
    'laundry',
    'air_conditioning',
    'heating',
    'dishwasher',
    'desk',
    'private_bathroom',
    'parking',
    'bike_storage',
    'gym',
    'outdoor_space',
    'step_free_access',
  ],
  'Choose amenities from the list.',
);
export type Amenity = z.infer<typeof amenitySchema>;

export const landlordConsentSchema = z.enum(
  ['owner', 'granted', 'pending', 'not_required', 'not_stated'],
  'Choose one of the answers on landlord consent.',
);
export type LandlordConsent = z.infer<typeof landlordConsentSchema>;
