import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Modal, Platform } from 'react-native';
import { receiveLink } from '../links';
import { pressText } from '../press-text';
import { callApi, launchApp, runFixture } from '../server/connect-app';

test('a tenant requests, signs and pays', async () => {
  const { provider, listing } = await runFixture('createListing');
  const tenant = await runFixture('createUser');
  await launchApp(tenant, `/listing/${listing.id}/request`);
  await pressText('All available dates');
  await pressText('Send request');
  await screen.findAllByText('Awaiting answer');

  const { items } = await callApi(tenant, 'get', '/bookings?role=tenant');
  const path = `/bookings/${items[0].id}`;
  await callApi(provider, 'post', `${path}/accept`, {});
  await callApi(provider, 'post', `${path}/agreement`, {});
  await callApi(provider, 'post', `${path}/agreement/sign`, {
    typedName: provider.name,
    consent: true,
  });

  await pressText('Review and sign');
  fireEvent.changeText(await screen.findByLabelText('Your full name'), tenant.name);
  await pressText('I agree to these terms');
  await pressText('Sign agreement');
  await pressText('Pay now');
  await pressText('Pay $1,450.00');
  await pressText('Confirm payment');

  await waitFor(() => expect(screen.queryByText('You pay, in USD')).not.toBeOnTheScreen());
  expect(await callApi(provider, 'get', path)).toMatchObject({ state: 'paid_escrow' });
});

test("a card chosen on the processor's page shows in the payment sheet", async () => {
  const { id, tenant } = await runFixture('createBooking', { state: 'signed' });
  const path = `/booking/${id}/checkout`;
  openAuthSessionAsync.mockImplementation(async (url) => {
    await runFixture('submitVendorPage', { url, choice: 'mastercard' });
    // Android has no authentication session, so the router also receives the page's return link.
    if (Platform.OS === 'android') await receiveLink(`semestay:/${path}`);
  });
  await launchApp(tenant, path);
  await pressText(/^Pay \$/);
  const getSheet = () => within(screen.UNSAFE_getByType(Modal));

  fireEvent.press(await waitFor(() => getSheet().getByLabelText('Change card or wallet')));

  await waitFor(() => expect(getSheet().getByText(/^Mastercard/)).toBeOnTheScreen());
});
