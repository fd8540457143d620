import { bookingActionRules, bookingActions, bookingSchema } from '@semestay/contract/bookings';
import { act, screen } from '@testing-library/react-native';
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
    actions,
    mainAction,
    status,
    schedule: [installment, installment],
  };
}

// describeBooking returns a subset of bookingActions. No other action can displace one that has a
// control both alone and among all the others.
test('the booking screen has a control for every action that describeBooking can allow', async () => {
  apiMock.onGet(`/bookings/${sample.id}`).replyOnce(200, sample);
  await renderApp(`/booking/${sample.id}`);
  await screen.findByText('Timeline');

  for (const actions of [bookingActions, ...bookingActions.map((action) => [action])]) {
    await act(async () =>
      queryClient.setQueryData(bookingKeys.detail(sample.id), buildBooking(actions)),
    );
    await screen.findAllByText(actions.join());
    const hasControl = (action) =>
      screen.queryAllByText(new RegExp(`(^|· )${bookingActionRules[action].label}($| ·)`)).length >
      0;
    expect(actions.filter((action) => !hasControl(action))).toEqual([]);
  }
});
