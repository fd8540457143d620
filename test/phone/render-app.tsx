import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render } from '@testing-library/react-native';
import AxiosMockAdapter from 'axios-mock-adapter';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { apiIdentityService, apiPaymentService } from '@/lib/api/api-services';
import { httpClient } from '@/lib/api/client';
import { initializeApp } from '@/lib/initialize-app';
import { ServicesContext, type AppServices } from '@/lib/services';
import { endSession, useSessionStore } from '@/store/session';
import { FakeWebSocket, sockets } from './fake-web-socket';
import { secureStoreItems } from './secure-store';

export const NOW = '2027-04-01T15:00:00.000Z';
export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const TOKEN = 'phone-test-token';
const API_URL = 'https://api.semestay.test';

const productionServices = {
  apiUrl: API_URL,
  paymentService: apiPaymentService,
  identityService: apiIdentityService,
};

/** Script responses before renderApp. A request without one stays pending. */
export const apiMock = new AxiosMockAdapter(httpClient, { onNoMatch: 'passthrough' });
apiMock.originalAdapter = () => new Promise(() => undefined);

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

/** Moves the app to the background or the foreground. */
export async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

beforeEach(() => {
  globalThis.WebSocket = FakeWebSocket;
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  apiMock.onGet('/server-info').reply(200, {
    now: NOW,
    supportEmail: 'support@semestay.test',
    supportResponseHours: 48,
    paymentMode: 'test',
    minimumChargeCents: 50,
    hasIdentityChecks: true,
    hasSms: true,
  });
});

afterEach(async () => {
  cleanup();
  jest.runOnlyPendingTimers();
  await endSession();
  useSessionStore.setState(useSessionStore.getInitialState());
  apiMock.reset();
  sockets.length = 0;
});

interface RenderAppOptions {
  /** What the device has stored; `unchanged` leaves that to the test. */
  session?: 'signedIn' | 'needsProfile' | 'signedOut' | 'unchanged';
  user?: { id: string; token: string };
  services?: Partial<AppServices>;
}

async function storeSession(session: RenderAppOptions['session'], user) {
  const isSignedIn = session !== 'signedOut';
  const state = {
    onboardedAt: NOW,
    userId: isSignedIn ? user.id : null,
    hasProfile: session === 'signedIn',
  };
  await AsyncStorage.setItem('semestay.session', JSON.stringify({ state, version: 1 }));
  if (isSignedIn) secureStoreItems.set('semestay.token', user.token);
}

/** Launches the app's real routes at `path`. Query it with the testing library's `screen`. */
export async function renderApp(
  path: string,
  { session = 'signedIn', user = { id: USER_ID, token: TOKEN }, services }: RenderAppOptions = {},
) {
  if (session !== 'unchanged') await storeSession(session, user);
  await initializeApp(services?.apiUrl ?? API_URL);
  render(
    <ServicesContext value={{ ...productionServices, ...services }}>
      <ExpoRoot context={getMockContext('mobile/src/app')} location={path} />
    </ServicesContext>,
  );
  // Flushes the font loading that the root layout waits for.
  await act(async () => undefined);
}
