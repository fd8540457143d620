import { MAX_DEVICE_NAME_LENGTH } from '@semestay/contract/accounts';
import * as Device from 'expo-device';
import { isBrowser } from './browser';

/** How this device appears in the list of signed-in devices: "Pixel 9 · Android". */
export function getDeviceName(): string {
  const parts = [isBrowser ? 'Browser' : Device.modelName, Device.osName];
  return parts.filter(Boolean).join(' · ').slice(0, MAX_DEVICE_NAME_LENGTH);
}
