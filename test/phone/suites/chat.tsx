import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSessionStore } from '@/store/session';
import { acceptSocket, sockets } from '../fake-web-socket';
import { apiMock, NOW, renderApp, setAppState, USER_ID } from '../render-app';

const THREAD_ID = '00000000-0000-4000-8000-0000000000aa';
let alertCount = 0;

beforeEach(() => {
  apiMock.onGet('/me/notification-settings').reply(200, { message: true, booking: true });
  apiMock
    .onGet('/me/unread-counts')
    .reply(200, { messageCount: 0, alertCount: 0, requestCount: 0 });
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

const dropSocket = (code = 1006) => act(async () => sockets.at(-1).close(code));
const receiveFrame = (event, data) => act(async () => sockets.at(-1).receiveFrame({ event, data }));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function openChat() {
  await renderApp(`/chat/${THREAD_ID}`);
  await acceptSocket();
}

async function sendText(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

function listSentMessages(socket) {
  return socket.sentFrames.filter(({ event }) => event === 'message:send').map(({ data }) => data);
}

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

test.each([
  { isKeyboardVisible: false, expectedCount: 1 },
  { isKeyboardVisible: true, expectedCount: 0 },
])(
  'a chat pins $expectedCount listing rows when isKeyboardVisible is $isKeyboardVisible',
  async ({ isKeyboardVisible, expectedCount }) => {
    const counterpart = { id: 'counterpart', name: 'Priya Nair', photoUrl: null, badges: {} };
    const listing = { id: 'listing', title: 'Attic room', isPublished: false };
    apiMock
      .onGet(`/threads/${THREAD_ID}`)
      .reply(200, { id: THREAD_ID, counterpart, listingId: listing.id, listing });

    await jest.mocked(useKeyboardState).withImplementation(
      (selector) => selector({ isVisible: isKeyboardVisible }),
      async () => {
        await renderApp(`/chat/${THREAD_ID}`);
        await screen.findByText('No messages yet');
        expect(screen.queryAllByText(listing.title)).toHaveLength(expectedCount);
      },
    );
  },
);

describe('a chat with a message', () => {
  beforeEach(async () => {
    await openChat();
    await sendText('Hi');
  });

  test('closes the keyboard on a drag, in a mode that the platform supports', () => {
    const expectedMode = Platform.select({ ios: 'interactive', android: 'on-drag' });
    expect(screen.UNSAFE_getByType(FlatList).props.keyboardDismissMode).toBe(expectedMode);
  });

  test('tells a screen reader that the server refused it', async () => {
    const [{ clientId }] = listSentMessages(sockets[0]);
    await receiveFrame('message:refused', { clientId, reason: 'forbidden', message: 'Closed.' });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not sent. Closed.');
  });
});

describe('the socket', () => {
  beforeEach(openChat);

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
