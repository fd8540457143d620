import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { coreRefusals } from '@semestay/contract/core';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Linking from 'expo-linking';
import { Modal } from 'react-native';
import { Photo } from '@/components/ui';
import { httpClient } from '@/lib/api/client';
import { meKey, updateProfile } from '@/lib/api/me';
import { queryClient } from '@/lib/api/query-client';
import { endSession, startSession } from '@/store/session';
import { apiMock, renderApp, setAppState, TOKEN, USER_ID } from '../render-app';
import { getItemAsync, secureStoreItems } from '../secure-store';

const signIn = (token = TOKEN) =>
  act(() => startSession({ token, user: { id: USER_ID, name: 'Sam' } }));

describe('the secure store', () => {
  test('a token left by an earlier install is dropped', async () => {
    secureStoreItems.set('semestay.token', TOKEN);
    await renderApp('/', { session: 'unchanged' });

    expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
    expect(secureStoreItems.size).toBe(0);
  });

  test('the stored token is sent as a bearer header after a restart', async () => {
    await renderApp('/inbox');

    await waitFor(() =>
      expect(apiMock.history.get[0].headers.Authorization).toBe(`Bearer ${TOKEN}`),
    );
  });

  test('a backup restored without the token starts signed out, with no cached data', async () => {
    const state = { onboardedAt: '2027-01-01T00:00:00Z', userId: USER_ID, hasProfile: true };
    await AsyncStorage.setItem('semestay.session', JSON.stringify({ state, version: 1 }));
    await AsyncStorage.setItem('semestay.query-cache', '{}');
    await renderApp('/inbox', { session: 'unchanged' });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('semestay.query-cache')).toBeNull();
  });

  test("a token that cannot be decrypted signs out and drops the account's data", async () => {
    getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
    await AsyncStorage.setItem('semestay.query-cache', '{}');

    await renderApp('/inbox');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('semestay.query-cache')).toBeNull();
  });

  test('a 401 signs out and deletes the token', async () => {
    apiMock.onGet('/threads').reply(401, coreRefusals.unauthorized);
    await renderApp('/inbox');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(secureStoreItems.size).toBe(0);
  });

  test('a late 401 for an earlier token leaves the new session alone', async () => {
    let sendResponse;
    const response = new Promise((resolve) => (sendResponse = resolve));
    apiMock.onGet('/slow').reply(() => response);
    await renderApp('/settings/appearance');
    const request = httpClient.get('/slow');
    await act(endSession);
    await signIn('newer-token');

    sendResponse([401, coreRefusals.unauthorized]);

    await expect(request).rejects.toMatchObject({ status: 401 });
    expect(secureStoreItems.get('semestay.token')).toBe('newer-token');
  });
});

describe('a late response to an ended session', () => {
  let receiveResponse;

  beforeEach(async () => {
    let sendResponse;
    const response = new Promise((resolve) => (sendResponse = resolve));
    apiMock.onPatch('/me').reply(() => response);
    await renderApp('/settings/appearance');
    const request = updateProfile({ bio: 'Private' });
    await act(endSession);
    receiveResponse = () => {
      sendResponse([200, { id: USER_ID, bio: 'Private' }]);
      return act(() => Promise.allSettled([request]));
    };
  });

  test('is dropped from the cache at the next sign-in', async () => {
    await receiveResponse();
    await signIn('newer-token');

    expect(queryClient.getQueryData(meKey)).toBeUndefined();
  });

  test('is not cached after the next sign-in', async () => {
    await signIn('newer-token');
    await receiveResponse();

    expect(queryClient.getQueryData(meKey)).toBeUndefined();
  });
});

describe('cached files', () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

  async function signOut() {
    await renderApp('/settings/appearance');
    clearDiskCache.mockClear();
    await act(endSession);
  }

  test('sign-out leaves only fonts in the cache directory', async () => {
    const fontName = 'ExponentAsset-1.ttf';
    for (const name of [fontName, 'semestay-data.json', 'Print/1.pdf', 'ImagePicker/1.jpg']) {
      new File(Paths.cache, name).create({ intermediates: true });
    }
    await signOut();
    await waitFor(() => expect(Paths.cache.list().map(({ name }) => name)).toEqual([fontName]));
  });

  test('sign-out clears the photos that were shown', async () => {
    await signOut();
    expect(clearDiskCache).toHaveBeenCalled();
  });

  test('a signed photo is cached without its signature', () => {
    render(<Photo url="https://api.semestay.test/media/1?expires=2&signature=a-b_c&size=card" />);
    expect(screen.UNSAFE_getByType(Image).props.source.cacheKey).toBe(
      'https://api.semestay.test/media/1?size=card',
    );
  });
});

test('a link opened while signed out opens after sign-in', async () => {
  const url = 'semestay://settings/appearance';
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
  await renderApp('/settings/appearance', { session: 'signedOut' });
  await screen.findByRole('button', { name: 'Sign in' });

  await signIn();

  expect(await screen.findByRole('heading', { name: 'Appearance' })).toBeOnTheScreen();
});

test('reachability is checked against our own server', async () => {
  await renderApp('/sign-in', { session: 'signedOut' });

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.semestay.test/health' }),
  );
});

test('reachability is checked again on return to the foreground', async () => {
  await renderApp('/sign-in', { session: 'signedOut' });
  await setAppState('background');

  await setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('the system back button closes a sheet and stays on the screen', async () => {
  await renderApp('/');
  await userEvent.press(await screen.findByRole('button', { name: 'Filters' }));
  await screen.findByRole('heading', { name: 'Filters' });

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  await waitFor(() =>
    expect(screen.queryByRole('heading', { name: 'Filters' })).not.toBeOnTheScreen(),
  );
  expect(screen.getByRole('tab', { name: 'Swipe' })).toBeSelected();
});
