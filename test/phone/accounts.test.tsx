import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { endSession } from '@/store/session';
import { apiMock, NOW, renderApp, TOKEN, USER_ID } from './render-app';
import { secureStoreItems } from './secure-store';

const mockFileContents = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-device', () => ({ modelName: 'Test Phone', osName: 'TestOS' }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (directory, fileName) {
    const uri = `${directory}/${fileName}`;
    return { uri, create: () => undefined, write: (content) => mockFileContents.set(uri, content) };
  },
}));

const user = {
  id: USER_ID,
  name: 'Sam Rivera',
  email: 'sam@example.com',
  phone: null,
  quiz: Array(8).fill(null),
  badges: { contactConfirmed: true, confirmedSchool: null, idVerified: false },
};

async function submitSignIn() {
  fireEvent.changeText(await screen.findByLabelText('Email'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'maple harbor lantern');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByRole('tab', { name: 'Profile' });
}

async function signIn() {
  apiMock.onPost('/auth/login').reply(200, { token: TOKEN, deviceToken: 'device-1', user });
  await renderApp('/sign-in', { session: 'signedOut' });
  await submitSignIn();
}

test("sign-in sends the previous sign-in's device token", async () => {
  await signIn();
  await act(endSession);
  await submitSignIn();
  expect(JSON.parse(apiMock.history.post.at(-1).data).deviceToken).toBe('device-1');
});

test('sign-in keeps the token in the secure store only', async () => {
  await signIn();
  expect(secureStoreItems.get('semestay.token')).toBe(TOKEN);
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain(TOKEN);
});

test("sign-in sends the phone's model and onboarding time", async () => {
  await signIn();
  expect(JSON.parse(apiMock.history.post[0].data)).toMatchObject({
    deviceName: 'Test Phone · TestOS',
    onboardedAt: NOW,
  });
});

test('"Download my data" shares a file that holds the export', async () => {
  const dataExport = { exportedAt: NOW, profile: user, records: {} };
  apiMock.onGet('/me').reply(200, user);
  apiMock.onGet('/me/export').reply(200, dataExport);
  await renderApp('/settings/security');
  fireEvent.press(await screen.findByText('Download my data'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [sharedUri] = jest.mocked(shareAsync).mock.calls[0];
  expect(JSON.parse(mockFileContents.get(sharedUri))).toEqual(dataExport);
});
