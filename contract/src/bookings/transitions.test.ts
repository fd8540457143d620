import { expect, test } from 'vitest';
import { getTimedTransition } from './transitions';

test.each([
  ['Pacific/Kiritimati', '2027-05-08T10:01:00Z', '2027-05-15T10:00:00Z'],
  ['Pacific/Pago_Pago', '2027-05-09T11:01:00Z', '2027-05-16T11:00:00Z'],
])(
  'a request in %s expires when its start date ends there',
  (timeZone, stateChangedAt, expectedDueAt) => {
    const transition = getTimedTransition({
      state: 'requested',
      stateChangedAt,
      startDate: '2027-05-15',
      timeZone,
      agreementSentAt: null,
      disputeWindowRestartedAt: null,
      paymentRetryUntil: null,
      pausedAt: null,
      resumedAt: null,
      pendingCharges: [],
    });
    expect(transition?.dueAt).toEqual(new Date(expectedDueAt));
  },
);
