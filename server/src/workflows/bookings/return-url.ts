import type { Client } from '@semestay/contract/bookings';
import type { Context } from '../../context';

/** Where a vendor's page sends the user back to the app's route `path`. Vendors accept only https. */
export function buildReturnUrl(
  { settings }: Context,
  path: string,
  client: Client = 'phone',
): string {
  return client === 'web'
    ? `${settings.PUBLIC_URL}/app${path}`
    : `${settings.PUBLIC_URL}/return?path=${path}`;
}
