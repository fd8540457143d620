import { generateEmail } from './accounts';
import type { BookingFixture } from './bookings';
import type { TestServer } from './test-server';

export const arrivalInstructions = {
  keys: 'In the lockbox by the porch, from 3 PM.',
  door: 'Side door, code 4821#',
  wifi: 'HillHouse / maple-river-9',
  contact: 'Maya, +1 202 555 0110',
};

/** Mails a landlord, and returns the link that arrives. */
export async function askLandlord(
  server: TestServer,
  { provider, path }: Pick<BookingFixture, 'provider' | 'path'>,
  email = generateEmail(),
) {
  await provider.post(`${path}/landlord-consent`, { email });
  const [mail] = await server.listMessages(email);
  const token = mail?.text.match(/token=(\S+)/)?.[1];
  const linkPath = `/landlord?token=${token}`;
  const sendAnswer = (form = {}) =>
    server.api.request('POST', linkPath, { outcome: 'approved', typedName: 'Pat Owner', ...form });
  return { email, token, linkPath, sendAnswer };
}
