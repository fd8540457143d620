import { isBrowser } from './browser';

/** The EXPO_PUBLIC_API_URL setting. Without it, a web build calls the server that served it. */
export function readApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');
  if (isBrowser) return window.location.origin;
  throw new Error('EXPO_PUBLIC_API_URL must be set to the server URL when the app is bundled.');
}
