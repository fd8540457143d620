import type { Position } from '@semestay/contract/listings';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export type LocationFailure = 'denied' | 'unavailable';

/** Asks for the location permission if needed, then reads the position once. */
export async function getDevicePosition(): Promise<Position | LocationFailure> {
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unavailable';
  }
}
