import { act, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { storeListingDraft } from '../listing-draft';
import { launchApp, runFixture } from '../server/connect-app';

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
