import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { queueSwipe } from '@/store/swipes';
import { apiMock, renderApp } from './render-app';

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

async function dragTopCard(translationX, { velocityX = 0, state = State.END } = {}) {
  const detector = screen
    .UNSAFE_getAllByType(GestureDetector)
    .find((candidate) => candidate.findAllByProps({ testID: 'top-card' }).length > 0);
  await act(async () => {
    fireGestureHandler(detector.props.gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state, translationX, velocityX },
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
}

beforeEach(async () => {
  const items = [buildCard('first', 'First room'), buildCard('second', 'Second room')];
  apiMock.onGet('/listings').reply(200, { items, nextCursor: null });
  await renderApp('/');
  await screen.findByTestId('top-card');
});

test('a short, fast flick saves the top card', async () => {
  await dragTopCard(40, { velocityX: 1200 });
  await waitFor(() => expect(screen.getByTestId('top-card')).toHaveTextContent(/Second room/));
  const swipes = apiMock.history.post.filter(({ url }) => url === '/swipes');
  expect(swipes.map(({ data }) => JSON.parse(data))).toMatchObject([
    { targetId: 'first', direction: 'like' },
  ]);
});

test.each([
  ['is short and slow', 60, {}],
  ['is flicked back', 150, { velocityX: -3000 }],
  ['the system cancels', 200, { state: State.CANCELLED }],
])('a drag that %s keeps the card', async (_case, translationX, options) => {
  await dragTopCard(translationX, options);
  expect(screen.getByTestId('top-card')).toHaveTextContent(/First room/);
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

test('the calendar opens in a sheet above the filters', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
  fireEvent.press(await screen.findByLabelText('Dates: Any dates'));

  fireEvent.press(await screen.findByText('15'));

  expect(await screen.findByText(/^From \w+ 15,/)).toBeOnTheScreen();
});
