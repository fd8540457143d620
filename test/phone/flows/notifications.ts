import { act, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { useSocketStore } from '@/store/socket';
import { createLocalPushService } from '../../../dev/app/local-push-service';
import { pressText } from '../press-text';
import { setAppState } from '../render-app';
import { callApi, launchApp, runFixture } from '../server/connect-app';

async function launchWithPermission(status) {
  const permission = { status, granted: status === 'granted' };
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: Platform.OS === 'android' ? 'denied' : 'undetermined',
    granted: false,
    canAskAgain: true,
  });
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);
    return permission;
  });
  const booking = await runFixture('createBooking');
  await launchApp(booking.tenant, '/settings/notifications', {
    pushService: createLocalPushService(),
  });
  await screen.findByText('Alert me about');
  await waitFor(() => expect(useSocketStore.getState().openSocket).not.toBeNull());
  return booking;
}

async function acceptInBackground({ provider, path }) {
  await setAppState('background');
  await callApi(provider, 'post', `${path}/accept`, {});
}

test("a tap on an acceptance's notification opens the booking", async () => {
  const booking = await launchWithPermission('granted');
  await acceptInBackground(booking);
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());

  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const [handleTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await setAppState('active');
  await act(async () => handleTap({ notification: { request } }));

  const { status } = await callApi(booking.tenant, 'get', booking.path);
  expect(await screen.findByText(status.label)).toBeOnTheScreen();
});

describe('with notifications denied', () => {
  test('the screen links to the system settings', async () => {
    await launchWithPermission('denied');
    await pressText('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('an alert appears only in the app', async () => {
    await acceptInBackground(await launchWithPermission('denied'));
    await screen.findByLabelText('New alert');
    await setAppState('active');
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
