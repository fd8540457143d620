import type { Position } from '@semestay/contract/listings';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export type LocationFailure = 'denied' | 'unavailable' | 'imprecise';

/** With "Precise location" off, a phone is off by kilometres. */
const MAX_PRECISE_ERROR_METERS = 250;

/** Asks for the location permission if needed, then reads the position once. */
export async function getDevicePosition({ mustBePrecise = false } = {}): Promise<
  Position | LocationFailure
> {
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const { coords } = await getCurrentPositionAsync({
      accuracy: mustBePrecise ? Accuracy.High : Accuracy.Balanced,
    });
    if (mustBePrecise && (coords.accuracy ?? 0) > MAX_PRECISE_ERROR_METERS) return 'imprecise';
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unavailable';
  }
}
