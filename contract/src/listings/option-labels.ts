import type { Amenity, RestrictedGender, RoomType } from './options';

export const roomTypeLabels: Record<RoomType, string> = {
  private: 'Private room',
  shared: 'Shared room',
  entire: 'Entire place',
};

export const genderRestrictionLabels: Record<RestrictedGender, string> = {
  woman: 'Women only',
  man: 'Men only',
};

export const amenityLabels: Record<Amenity, string> = {
  wifi: 'Wi-Fi',
  laundry: 'Laundry',
  air_conditioning: 'Air conditioning',
  heating: 'Heating',
  dishwasher: 'Dishwasher',
  desk: 'Desk',
  private_bathroom: 'Private bathroom',
  parking: 'Parking',
  bike_storage: 'Bike storage',
  gym: 'Gym',
  outdoor_space: 'Outdoor space',
  step_free_access: 'Step-free access',
};
