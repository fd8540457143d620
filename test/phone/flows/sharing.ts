import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { pressText } from '../press-text';
import { launchApp, runFixture } from '../server/connect-app';

async function getSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return new File(shareAsync.mock.lastCall[0]);
}

test("a shared listing's link is in the field that the platform sends", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { listing } = await runFixture('createListing');
  await launchApp(await runFixture('createUser'), `/listing/${listing.id}`);

  fireEvent.press(await screen.findByLabelText('Share'));

  const [content] = share.mock.lastCall;
  expect(Platform.OS === 'ios' ? content.url : content.message).toContain(listing.shareUrl);
});

test('a signed agreement is shared under a readable file name', async () => {
  const { id, tenant } = await runFixture('createBooking', { state: 'signed' });
  await launchApp(tenant, `/booking/${id}/agreement`);

  await pressText('Share as PDF');

  const file = await getSharedFile();
  expect(file.name).toBe('Semestay-Rental-agreement.pdf');
  expect(await file.text()).toContain('412 Hill Street');
});

test('"Download my data" shares a file that holds the export', async () => {
  const user = await runFixture('createUser');
  await launchApp(user, '/settings/security');

  await pressText('Download my data');

  const file = await getSharedFile();
  expect(JSON.parse(await file.text()).profile.email).toBe(user.email);
});
