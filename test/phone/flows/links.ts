import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { receiveLink } from '../links';
import { storeListingDraft } from '../listing-draft';
import { callApi, launchApp, runFixture } from '../server/connect-app';

const pressHardwareBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

function launchByLink(user, url) {
  if (Platform.OS === 'ios') getLinkingURL.mockReturnValue(url);
  else Linking.getInitialURL.mockResolvedValue(url);
  return launchApp(user);
}

test('a cold link to a shared listing opens it', async () => {
  const { listing } = await runFixture('createListing');
  await launchByLink(await runFixture('createUser'), listing.shareUrl);
  expect(await screen.findByText(listing.description)).toBeOnTheScreen();
});

test('a cold link from a mail opens its booking', async () => {
  const { id, tenant } = await runFixture('createBooking');
  await launchByLink(tenant, `https://semestay.test/app/booking/${id}`);
  expect(await screen.findByText('Awaiting answer')).toBeOnTheScreen();
});

test('a link to the running app opens above the current screen', async () => {
  const { listing } = await runFixture('createListing');
  await launchApp(await runFixture('createUser'), '/settings/profile');
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Half a name');

  await receiveLink(listing.shareUrl);
  await screen.findByText(listing.description);
  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByDisplayValue('Half a name')).toBeOnTheScreen();
});

test('a link to another record of the open route opens above it', async () => {
  const { listing: first } = await runFixture('createListing');
  const { listing: second, provider } = await runFixture('createListing');
  await callApi(provider, 'patch', `/listings/${second.id}`, { description: 'The second place.' });
  await launchApp(await runFixture('createUser'), `/listing/${first.id}`);
  await screen.findByText(first.description);

  await receiveLink(second.shareUrl);
  await screen.findByText('The second place.');
  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText(first.description)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back after a cold link opens the parent', async () => {
    await launchByLink(await runFixture('createUser'), 'semestay://settings/appearance');
    await screen.findByText('Appearance');
    await pressHardwareBack();
    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeSelected();
  });

  test('Back in the editor opens the previous step', async () => {
    const user = await runFixture('createUser');
    await storeListingDraft(user.id, 'price');
    await launchApp(user, '/listing/new');
    await screen.findByLabelText(/^Step 2 of/);
    await pressHardwareBack();
    expect(screen.getByLabelText(/^Step 1 of/)).toBeOnTheScreen();
  });
}
