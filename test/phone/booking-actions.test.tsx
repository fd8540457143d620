import { bookingActionRules, bookingActions, bookingSchema } from '@semestay/contract/bookings';
import { act, screen, userEvent } from '@testing-library/react-native';
import { bookingKeys } from '@/lib/api/bookings';
import { queryClient } from '@/lib/api/query-client';
import { apiMock, renderApp } from './render-app';
import { buildSampleResponse } from './sample-response';

const sample = buildSampleResponse(bookingSchema);

/** `actions` with the main action that describeBooking would choose. */
function buildBooking(actions) {
  const mainAction = actions.find((action) => bookingActionRules[action].isAwaited) ?? null;
  const status = { ...sample.status, sentence: actions.join() };
  const [installment] = sample.schedule;
  return {
    ...sample,
    proposal: null,
    payerLink: null,
    state: 'released',
    actions,
    mainAction,
    status,
    schedule: [installment, installment],
  };
}

/** The autopay switch is behind the row that states its value. */
function hasControl(action) {
  const label =
    action === 'set_auto_pay' ? 'Automatic payment is (on|off)' : bookingActionRules[action].label;
  return screen.queryAllByText(new RegExp(`(^|· )${label}($| ·)`)).length > 0;
}

// describeBooking returns a subset of bookingActions. No other action can displace one that has a
// control both alone and among all the others.
test('the booking screen has a control for every action that describeBooking can allow', async () => {
  apiMock.onGet(`/bookings/${sample.id}`).replyOnce(200, buildBooking(bookingActions));
  await renderApp(`/booking/${sample.id}`);
  await userEvent.press(await screen.findByRole('button', { name: /or get help$/ }));
  await screen.findByText('Cancel booking');

  for (const actions of [bookingActions, ...bookingActions.map((action) => [action])]) {
    await act(async () =>
      queryClient.setQueryData(bookingKeys.detail(sample.id), buildBooking(actions)),
    );
    await screen.findAllByText(actions.join());
    expect(actions.filter((action) => !hasControl(action))).toEqual([]);
  }
});
