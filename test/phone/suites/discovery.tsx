import { runInThisContext } from 'node:vm';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal, ScrollView } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { queryClient } from '@/lib/api/query-client';
import { writeStoredItem } from '@/lib/outbox-storage';
import { showAlertBanner } from '@/store/alert-banner';
import { useDeckFiltersStore } from '@/store/deck-filters';
import { queueSwipe, useSwipesStore } from '@/store/swipes';
import { acceptSocket } from '../fake-web-socket';
import { imitateMislabelledParts, imitateUnparsedLocaleString } from '../hermes';
import { apiMock, renderApp, USER_ID } from '../render-app';

function buildCard(id, title) {
  return {
    id,
    title,
    city: 'Ann Arbor, MI',
    countryCode: 'US',
    roomType: 'private',
    priceCents: 950_00,
    availableFrom: '2027-05-01',
    availableTo: '2027-08-31',
    openDates: [{ from: '2027-05-01', to: '2027-08-31' }],
    spotsTotal: 1,
    spotsOpen: 1,
    photos: [],
    providerBadges: { contactConfirmed: true, confirmedSchool: null, idVerified: false },
    distanceMiles: null,
    housemateFit: null,
  };
}

function getDeckGesture() {
  return screen
    .UNSAFE_getAllByType(GestureDetector)
    .find((candidate) => candidate.findAllByProps({ testID: 'top-card' }).length > 0).props.gesture;
}

/** Runs no timer, so a swipe is still to be stored when it returns. */
async function releaseTopCard(translationX, { velocityX = 0, state = State.END } = {}) {
  await act(async () => {
    fireGestureHandler(getDeckGesture(), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state, translationX, velocityX },
    ]);
    jest.runAllTicks();
  });
}

function runDueTimers() {
  return act(() => jest.advanceTimersByTimeAsync(1));
}

async function dragTopCard(translationX, options = {}) {
  await releaseTopCard(translationX, options);
  await runDueTimers();
}

function listSentSwipes() {
  const requests = apiMock.history.post.filter(({ url }) => url === '/swipes');
  return requests.map(({ data }) => JSON.parse(data));
}

beforeEach(async () => {
  const items = [buildCard('first', 'First room'), buildCard('second', 'Second room')];
  apiMock.onGet('/listings').reply(200, { items, nextCursor: null });
  await renderApp('/');
  await acceptSocket();
  await screen.findByTestId('top-card');
});

test('a short, fast flick saves the top card', async () => {
  await dragTopCard(40, { velocityX: 1200 });
  expect(screen.getByTestId('top-card')).toHaveTextContent(/Second room/);
  expect(listSentSwipes()).toMatchObject([{ targetId: 'first', direction: 'like' }]);
});

test('Pass right after a drag does not replace its direction', async () => {
  await releaseTopCard(160);
  fireEvent.press(screen.getByRole('button', { name: 'Pass' }));
  await runDueTimers();
  expect(listSentSwipes()[0]).toMatchObject({ targetId: 'first', direction: 'like' });
});

test('Undo right after a drag does not undo the swipe before it', async () => {
  await dragTopCard(160);
  await releaseTopCard(160);
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await runDueTimers();
  expect(useSwipesStore.getState().swipedIds).toContain('first');
});

test('a drag that starts before the previous swipe has rendered swipes the next card', async () => {
  await releaseTopCard(160);
  getDeckGesture().handlers.onStart();
  await runDueTimers();

  const event = { translationX: -160, velocityX: 0 };
  getDeckGesture().handlers.onUpdate(event);
  getDeckGesture().handlers.onEnd(event, true);
  await runDueTimers();
  expect(useSwipesStore.getState().swipedIds).toEqual(['first', 'second']);
});

test('a drag that starts in the handlers of a recycled view swipes the top card', async () => {
  const items = ['first', 'second', 'third'].map((id) => buildCard(id, `${id} room`));
  apiMock.onGet('/listings').reply(200, { items, nextCursor: null });
  void queryClient.invalidateQueries();
  await screen.findByText('first room');
  const { onStart: startStaleDrag } = getDeckGesture().handlers;
  await dragTopCard(160);
  await screen.findByText('third room', { includeHiddenElements: true });

  startStaleDrag();
  const event = { translationX: -160, velocityX: 0 };
  getDeckGesture().handlers.onUpdate(event);
  getDeckGesture().handlers.onEnd(event, true);
  await runDueTimers();
  expect(useSwipesStore.getState().swipedIds).toEqual(['first', 'second']);
});

test.each([
  ['is short and slow', 60, {}],
  ['is flicked back', 150, { velocityX: -3000 }],
  ['the system cancels', 200, { state: State.CANCELLED }],
])('a drag that %s keeps the card', async (_case, translationX, options) => {
  await dragTopCard(translationX, options);
  expect(screen.getByTestId('top-card')).toHaveTextContent(/First room/);
});

test("a refetch keeps hiding a card whose swipe is in another tab's outbox", async () => {
  const swipe = { targetType: 'listing', targetId: 'first', direction: 'pass', clientId: 'id' };
  await writeStoredItem(USER_ID, { id: 'item', position: 1, kind: 'swipe', swipe });
  await act(async () => useSwipesStore.setState({ swipedIds: ['first'] }));
  const items = [buildCard('first', 'First room'), buildCard('second', 'Renamed room')];
  apiMock.onGet('/listings').reply(200, { items, nextCursor: null });

  void queryClient.invalidateQueries();

  await screen.findByText('Renamed room');
  expect(screen.queryByText('First room', { includeHiddenElements: true })).toBeNull();
});

test('a match that arrives under an open sheet shows once the sheet has closed', async () => {
  const match = { threadId: 'thread', counterpart: { name: 'Priya Nair', photoUrl: null } };
  apiMock.onPost('/swipes').reply(200, { match });
  fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
  await act(async () => {
    queueSwipe({ targetType: 'user', targetId: 'priya', direction: 'like' });
    await jest.advanceTimersByTimeAsync(1);
  });
  expect(screen.queryByText('It’s a match')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('It’s a match')).toBeOnTheScreen();
});

describe('the filter sheet', () => {
  beforeEach(async () => {
    fireEvent.press(screen.getByLabelText('Filters'));
    await screen.findByText('Reset');
  });

  test('shows an alert above itself, and gives way to its screen', async () => {
    act(() => showAlertBanner({ id: '1', title: 'Accepted', body: 'Sign.', path: '/activity' }));
    fireEvent.press(within(screen.UNSAFE_getByType(Modal)).getByText('Accepted'));
    await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
    expect(screen.getByText('Activity')).toBeOnTheScreen();
  });

  test('cannot be dragged shut while its content is scrolled', () => {
    const sheet = screen.UNSAFE_getByType(ActionSheet);
    const [content] = within(sheet).UNSAFE_getAllByType(ScrollView);
    fireEvent(content, 'scrollEndDrag', { nativeEvent: { contentOffset: { y: 200 } } });
    expect(sheet.props.gestureEnabled).toBe(false);
  });

  describe('has a calendar that', () => {
    // Jest's own `process` is a copy, whose TZ has no effect.
    const { env } = runInThisContext('process');
    const deviceTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    let hermesSpy;

    const openCalendar = () => fireEvent.press(screen.getByLabelText('Dates: Any dates'));

    afterEach(() => {
      env.TZ = deviceTimeZone;
      hermesSpy?.mockRestore();
    });

    test.each([
      ['Europe/Berlin', imitateMislabelledParts],
      ['Asia/Kolkata', imitateMislabelledParts],
      ['America/Sao_Paulo', imitateMislabelledParts],
      ['Australia/Sydney', imitateMislabelledParts],
      ['Pacific/Auckland', imitateUnparsedLocaleString],
    ])('selects the pressed days on Hermes in %s', async (timeZone, imitateHermes) => {
      env.TZ = timeZone;
      hermesSpy = imitateHermes(timeZone);
      openCalendar();

      fireEvent.press(await screen.findByText('15'));
      fireEvent.press(screen.getByTestId('btn-next'));
      for (const text of ['25', 'Use these dates', 'Show places'])
        fireEvent.press(screen.getByText(text));

      expect(new Date().getTimezoneOffset()).not.toBe(0);
      expect(useDeckFiltersStore.getState().listingFilters).toMatchObject({
        from: '2027-04-15',
        to: '2027-05-25',
      });
    });

    test('reports the selection in a native live region', async () => {
      openCalendar();
      const status = await screen.findByText('Choose the first day');
      expect(status).toHaveProp('accessibilityLiveRegion', 'polite');
    });

    test('lists years from this one', async () => {
      openCalendar();
      fireEvent.press(await screen.findByLabelText('Year: 2027'));
      expect(screen.queryByText('2026')).not.toBeOnTheScreen();
      fireEvent.press(screen.getByText('2028'));
      expect(screen.getByLabelText('Year: 2028')).toBeOnTheScreen();
    });
  });
});
