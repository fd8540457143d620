import type { Page } from '@playwright/test';
import { createBooking, type BookingFixture } from '../support/bookings';
import type { TestServer } from '../support/test-server';
import { createUser } from '../support/users';

/** The longest title allowed: 80 characters. */
export const LONG_TITLE =
  'Bright corner room in a renovated Victorian house, five minutes from the library';
export const LONG_NAME = 'Александра Константиновна Рождественская-Иванова';

export function openAsNewUser(path: string, options?: Parameters<typeof createUser>[1]) {
  return async (server: TestServer) => ({ user: await createUser(server, options), path });
}

/** Steps that press the first button with this name, and wait for its sheet. */
export function openSheetWith(name: string | RegExp) {
  return async (page: Page) => {
    await page.getByRole('button', { name, exact: true }).first().click();
    await page.getByRole('dialog').waitFor();
  };
}

type BookingOptions = Parameters<typeof createBooking>[1];
type CreateFixture = (server: TestServer) => Promise<BookingFixture>;

/** Opens `route`, with `:id` standing for the booking, as one party of a new fixture. */
export function openAs(
  role: 'tenant' | 'provider',
  route: string,
  source: BookingOptions | CreateFixture,
) {
  return async (server: TestServer) => {
    const fixture = await (typeof source === 'function'
      ? source(server)
      : createBooking(server, source));
    return { user: fixture[role], path: route.replace(':id', fixture.id) };
  };
}
