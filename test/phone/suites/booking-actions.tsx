import { bookingActionRules, bookingActions, bookingSchema } from '@semestay/contract/bookings';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { listPlacedActions } from '@/components/booking/action-placement';
import { bookingKeys } from '@/lib/api/bookings';
import { queryClient } from '@/lib/api/query-client';
import { listBookingResults, rentPeriods } from '../booking-results';
import { apiMock, renderApp } from '../render-app';
import { buildSampleResponse } from '../sample-response';

const MENU_LABEL = /or get help$/;

const sample = buildSampleResponse(bookingSchema);
const stay = {
  ...sample,
  proposal: null,
  payerLink: null,
  state: 'released',
  rentPeriods,
  joinedRentCents: 0,
};

/** `actions` with the main action that describeBooking would choose. */
function buildBooking(actions) {
  const mainAction = actions.find((action) => bookingActionRules[action].isAwaited) ?? null;
  return { ...stay, actions, mainAction };
}

const describedBookings = listBookingResults().map(({ facts, role, description }) => ({
  ...stay,
  ...facts,
  ...description,
  role,
  proposal: facts.proposal && { ...sample.proposal, ...facts.proposal },
}));

function getExpectedLabel({ proposal }, action) {
  // The autopay switch is behind the row that states its value.
  if (action === 'set_auto_pay') return 'Automatic payment is on';
  const labelsBesideOffer = { accept: 'Accept original terms', decline: 'Decline request' };
  return (proposal && labelsBesideOffer[action]) ?? bookingActionRules[action].label;
}

const listChildren = (node) => (Array.isArray(node) ? node : (node.children ?? []));

function listTexts(node) {
  return typeof node === 'string' ? node.split(' · ') : listChildren(node).flatMap(listTexts);
}

/** One pass over the tree. A query by role for each action would cost more than the rendering. */
function listButtonTexts(node) {
  if (node.props?.role === 'button') return listTexts(node);
  return listChildren(node).flatMap(listButtonTexts);
}

function hasControl(buttonTexts, booking, action) {
  const isInMenu = listPlacedActions([action], 'menu').length > 0;
  if (isInMenu && !buttonTexts.some((text) => MENU_LABEL.test(text))) return false;
  return buttonTexts.includes(getExpectedLabel(booking, action));
}

/** Shows each of `bookings` with the menu open, and names the actions that have no button. */
async function listMissingControls(bookings) {
  apiMock.onGet(`/bookings/${sample.id}`).replyOnce(200, buildBooking(bookingActions));
  await renderApp(`/booking/${sample.id}`);
  await userEvent.press(await screen.findByRole('button', { name: MENU_LABEL }));
  await screen.findByText('Cancel booking');

  const missingControls = [];
  for (const booking of bookings) {
    const sentence = `${booking.role}, ${booking.state}: [${booking.actions}]`;
    const status = { ...booking.status, sentence };
    queryClient.setQueryData(bookingKeys.detail(sample.id), { ...booking, status });
    await act(() => jest.advanceTimersByTimeAsync(0));
    const tree = screen.toJSON();
    expect(listTexts(tree)).toContain(sentence);
    const buttonTexts = listButtonTexts(tree);
    for (const action of booking.actions) {
      if (!hasControl(buttonTexts, booking, action))
        missingControls.push(`${action} of ${sentence}`);
    }
  }
  return missingControls;
}

test('the booking screen has a control for every action, alone and among all the others', async () => {
  const actionLists = [bookingActions, ...bookingActions.map((action) => [action])];
  expect(await listMissingControls(actionLists.map(buildBooking))).toEqual([]);
});

test('the listed results of describeBooking include every action', () => {
  const describedActions = describedBookings.flatMap(({ actions }) => actions);
  expect(new Set(describedActions)).toEqual(new Set(bookingActions));
});

test('the booking screen has a control for each action in every result of describeBooking', async () => {
  // There are over 500, and no placement depends on the platform, so each platform renders half.
  const bookings = describedBookings.filter(
    (_, index) => index % 2 === (Platform.OS === 'ios' ? 0 : 1),
  );
  expect(await listMissingControls(bookings)).toEqual([]);
});
