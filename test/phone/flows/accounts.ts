import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { httpClient } from '@/lib/api/client';
import { endSession, useSessionStore } from '@/store/session';
import { pressText } from '../press-text';
import { NOW } from '../render-app';
import { secureStoreItems } from '../secure-store';
import { launchApp, runFixture } from '../server/connect-app';

describe('sign-in', () => {
  const sendRequest = jest.spyOn(httpClient, 'request');
  const getSignInBody = () =>
    sendRequest.mock.calls.findLast(([{ url }]) => url === '/auth/login')[0].data;
  let user;

  async function submitSignIn() {
    fireEvent.changeText(await screen.findByLabelText('Email'), user.email);
    fireEvent.changeText(screen.getByLabelText('Password'), user.password);
    await pressText('Sign in');
    await screen.findByRole('tab', { name: 'Profile' });
  }

  beforeEach(async () => {
    user = await runFixture('createUserWithPassword');
    await launchApp(null, '/sign-in');
    await submitSignIn();
  });

  test('keeps the token in the secure store only', async () => {
    const { token } = useSessionStore.getState();
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(secureStoreItems.get('semestay.token')).toBe(token);
    expect(JSON.stringify(storedEntries)).not.toContain(token);
  });

  test("identifies the phone, with the previous sign-in's device token", async () => {
    const { deviceToken } = useSessionStore.getState();
    await act(endSession);
    await submitSignIn();
    expect(deviceToken).toBeTruthy();
    expect(getSignInBody()).toMatchObject({
      deviceToken,
      deviceName: 'Test Phone · TestOS',
      onboardedAt: NOW,
    });
  });
});
