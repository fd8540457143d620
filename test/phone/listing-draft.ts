import AsyncStorage from '@react-native-async-storage/async-storage';
import { LISTING_DRAFT_ID } from '@/store/listing-draft';

/** Makes /listing/new open at `stepName`. */
export function storeListingDraft(userId, stepName) {
  const state = { [`${userId}/${LISTING_DRAFT_ID}`]: { clientId: userId, stepName, values: {} } };
  return AsyncStorage.setItem('semestay.listing-draft', JSON.stringify({ state, version: 2 }));
}
