import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { useSessionStore } from '@/store/session';
import { createLocalPushService } from '../../dev/app/local-push-service';
import { sockets } from './fake-web-socket';
import { apiMock, NOW, renderApp, setAppState, USER_ID } from './render-app';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const THREAD_ID = '00000000-0000-4000-8000-0000000000aa';
let alertCount = 0;

beforeEach(() => {
  const settings = { message: true, match: true, booking: true, money: true, search: true };
  apiMock.onGet('/me/notification-settings').reply(200, settings);
  apiMock
    .onGet('/me/unread-counts')
    .reply(200, { messageCount: 0, alertCount: 0, requestCount: 0 });
  apiMock.onPut('/me/push-registration').reply(204);
  apiMock.onGet(`/threads/${THREAD_ID}/messages`).reply(200, { items: [], nextCursor: null });
  apiMock.onGet(`/threads/${THREAD_ID}`).reply(200, {
    id: THREAD_ID,
    counterpart: { id: 'counterpart', name: 'Priya Nair', photoUrl: null, badges: {} },
    listingId: null,
    listing: null,
    bookingId: null,
    canSend: true,
  });
});

function buildAlert() {
  alertCount += 1;
  const text = { title: 'Request accepted', body: 'Sign by Apr 4.' };
  return { id: `alert-${alertCount}`, category: 'booking', path: '/activity', ...text };
}

const acceptSocket = () => act(async () => sockets.at(-1).accept());
const dropSocket = (code = 1006) => act(async () => sockets.at(-1).close(code));
const receiveFrame = (event, data) => act(async () => sockets.at(-1).receiveFrame({ event, data }));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function listSentMessages(socket) {
  return socket.sentFrames.filter(({ event }) => event === 'message:send').map(({ data }) => data);
}

describe('notification permission', () => {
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
    const services = { pushService: createLocalPushService() };
    await renderApp('/settings/notifications', { services });
    await screen.findByText('Alert me about');
    await acceptSocket();
  }

  test('when denied, the settings screen links to the system settings', async () => {
    await launchWithPermission('denied');
    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('when denied, an alert appears only in the app', async () => {
    await launchWithPermission('denied');
    await setAppState('background');
    await receiveFrame('alert:new', buildAlert());
    expect(await screen.findByText('Request accepted')).toBeTruthy();
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('when granted, a background alert raises a notification that opens its screen', async () => {
    await launchWithPermission('granted');
    await setAppState('background');
    await receiveFrame('alert:new', buildAlert());
    await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());

    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    const [handleTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    await act(async () => handleTap({ notification: { request } }));
    expect(await screen.findByRole('heading', { name: 'Activity' })).toBeTruthy();
  });
});

test('an alert that arrives over the socket and then as a push shows once', async () => {
  const pushService = { register: async () => null, onReceive: jest.fn() };
  const alert = buildAlert();
  await renderApp('/inbox', { services: { pushService } });
  await acceptSocket();
  await receiveFrame('alert:new', alert);
  fireEvent.press(await screen.findByRole('button', { name: 'Dismiss alert' }));

  const [handlePush] = pushService.onReceive.mock.lastCall;
  await act(async () => handlePush(alert, false));
  expect(screen.queryByText(alert.title)).toBeNull();
});

test("a listing's provider gets the scam notice about taking payment", async () => {
  const counterpart = { id: 'counterpart', name: 'Priya Nair', photoUrl: null, badges: {} };
  const message = { id: 'message', kind: 'text', body: 'Zelle?', readBy: [USER_ID], sentAt: NOW };
  const items = [{ ...message, safetyNotice: 'outside_payment' }];
  apiMock
    .onGet(`/threads/${THREAD_ID}`)
    .reply(200, { id: THREAD_ID, counterpart, isProvider: true });
  apiMock.onGet(`/threads/${THREAD_ID}/messages`).reply(200, { items, nextCursor: null });
  await renderApp(`/chat/${THREAD_ID}`);
  expect(await screen.findByText('Take payment only in Semestay')).toBeTruthy();
});

describe('the socket', () => {
  beforeEach(async () => {
    await renderApp(`/chat/${THREAD_ID}`);
    await acceptSocket();
  });

  async function sendText(text) {
    fireEvent.changeText(await screen.findByLabelText('Message'), text);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
  }

  test('reconnects at once on return to the foreground', async () => {
    await setAppState('background');
    // Failed attempts raise the backoff to its maximum.
    await advanceTime(150_000);
    await dropSocket();
    const socketCount = sockets.length;
    await setAppState('active');
    expect(sockets).toHaveLength(socketCount + 1);
  });

  test('is replaced if it died unnoticed in the background', async () => {
    await setAppState('background');
    await setAppState('active');
    await advanceTime(11_000);
    expect(sockets.map(({ readyState }) => readyState)).toEqual([
      WebSocket.CLOSED,
      WebSocket.CONNECTING,
    ]);
  });

  test('resends an unacknowledged message under the same client id', async () => {
    await sendText('Hi');
    await dropSocket();
    await advanceTime(1000);
    await acceptSocket();
    expect(listSentMessages(sockets[1])).toEqual([listSentMessages(sockets[0])[0]]);
  });

  test('retries a rate-limited message before sending the next', async () => {
    await sendText('First');
    await sendText('Second');
    const [{ clientId }] = listSentMessages(sockets[0]);
    await receiveFrame('message:refused', { clientId, reason: 'rate_limited', message: 'Wait.' });
    await advanceTime(1000);
    expect(listSentMessages(sockets[0]).map(({ body }) => body)).toEqual(['First', 'First']);
  });

  test('fetches the messages that a gap in the sequence reveals', async () => {
    const buildMessage = (sequence, body) => {
      const fields = { threadId: THREAD_ID, kind: 'text', readBy: [USER_ID], sentAt: NOW };
      return { ...fields, id: `message-${sequence}`, sequence, body };
    };
    await advanceTime(1000);
    const items = [buildMessage(2, 'Received'), buildMessage(1, 'Missed')];
    apiMock.onGet(`/threads/${THREAD_ID}/messages`).reply(200, { items, nextCursor: null });
    await receiveFrame('message:new', items[0]);
    expect(await screen.findByText('Missed')).toBeTruthy();
  });

  test('signs the user out when the server has ended the session', async () => {
    apiMock.onGet('/me/unread-counts').reply(401, { reason: 'unauthorized', message: 'Sign in.' });
    await dropSocket(4401);
    await waitFor(() => expect(useSessionStore.getState().token).toBeNull());
  });
});
