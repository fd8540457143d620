import type { Amenity, LandlordConsent, RoomType } from '@semestay/contract/listings';
import type { IconName } from '@/components/ui';

export const roomTypeIcons: Record<RoomType, IconName> = {
  private: 'bed-outline',
  shared: 'people-outline',
  entire: 'home-outline',
};

export const amenityIcons: Record<Amenity, IconName> = {
  wifi: 'wifi',
  laundry: 'shirt-outline',
  air_conditioning: 'snow-outline',
  heating: 'flame-outline',
  dishwasher: 'restaurant-outline',
  desk: 'laptop-outline',
  private_bathroom: 'water-outline',
  parking: 'car-outline',
  bike_storage: 'bicycle-outline',
  gym: 'barbell-outline',
  outdoor_space: 'leaf-outline',
  step_free_access: 'accessibility-outline',
};

export const landlordConsentLabels: Record<LandlordConsent, { own: string; public: string }> = {
  owner: { own: 'I own the home', public: 'Let by the home’s owner' },
  granted: { own: 'My landlord has agreed', public: 'The landlord has agreed to a sublease' },
  pending: { own: 'I’ve asked and am waiting', public: 'The landlord has not agreed yet' },
  not_required: { own: 'My lease allows subletting', public: 'The lease allows subletting' },
  not_stated: { own: 'I’ll answer later', public: 'Landlord consent not stated' },
};
