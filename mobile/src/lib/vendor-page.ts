import type { Client } from '@semestay/contract/bookings';
import { openAuthSessionAsync } from 'expo-web-browser';
import { isBrowser } from './browser';

/** Tells the server where a vendor's page must return to. */
export const client: Client = isBrowser ? 'web' : 'phone';

/**
 * Opens the processor's or the verifier's page in the system's browser sheet, and resolves when that
 * closes. The web build navigates to the page, which later loads the app again.
 */
export async function openVendorPage(url: string): Promise<void> {
  if (isBrowser) {
    window.location.assign(url);
    // This event comes only if the browser's Back button restores the page.
    return new Promise((resolve) =>
      window.addEventListener('pageshow', () => resolve(), { once: true }),
    );
  }
  await openAuthSessionAsync(url, 'semestay://', {
    // Spares iOS users the system's "wants to sign in" question.
    preferEphemeralSession: true,
    // Android would otherwise close the page when the user switches to their bank's app.
    showInRecents: true,
  });
}
