/** The prefix of route paths in the web build (/app) and in Expo Go (/--). */
const BASE_PATH = /^\/(app|--)(?=\/|$)/;
const SHARE_PATH = /^\/l(?=\/)/;

/** `expo run:android` and `expo run:ios` launch the app with this host. */
const DEVELOPMENT_CLIENT_HOST = 'expo-development-client';

/** The route, with its query, that `url` opens. */
export function getLinkHref(url: string): string {
  try {
    const { protocol, host, pathname, search } = new URL(url, 'semestay:///');
    if (host === DEVELOPMENT_CLIENT_HOST) return '/';
    // In semestay://listing/1 the first path segment parses as the host.
    const hostSegment = protocol === 'semestay:' && host ? `/${host}` : '';
    const path = (hostSegment + pathname).replace(BASE_PATH, '').replace(SHARE_PATH, '/listing');
    // The router opens an href with a scheme or two leading slashes as an external URL.
    return path.replace(/^\/*/, '/') + search;
  } catch {
    return '/';
  }
}
