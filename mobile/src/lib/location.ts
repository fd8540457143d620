import type { Position } from '@semestay/contract/listings';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

export type LocationFailure = 'denied' | 'unavailable' | 'imprecise';

/** With "Precise location" off, a phone is off by kilometres. */
const MAX_PRECISE_ERROR_METERS = 250;

/** Indoors, a phone can wait for a fix indefinitely, and expo-location has no timeout. */
const POSITION_TIMEOUT_MS = 15_000;

function readLocation(accuracy: Accuracy): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    setTimeout(
      () => reject(new Error(`No position after ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy }).then(resolve, reject);
  });
}

/** Asks for the location permission if needed, then reads the position once. */
export async function getDevicePosition({ mustBePrecise = false } = {}): Promise<
  Position | LocationFailure
> {
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const { coords } = await readLocation(mustBePrecise ? Accuracy.High : Accuracy.Balanced);
    if (mustBePrecise && (coords.accuracy ?? 0) > MAX_PRECISE_ERROR_METERS) return 'imprecise';
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unavailable';
  }
}
