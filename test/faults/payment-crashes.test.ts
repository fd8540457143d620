import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { shareBookingServer } from '../support/booking-server';
import { createBooking } from '../support/bookings';
import { listMoneyMoves, paymentCases, wrapProcessor } from '../support/money';
import { startServerProcess } from '../support/server-process';

// This server cannot pay for the booking under test, so only the restarted process can recover it.
let bookingIdUnderTest;
const hungCalls = [];
const server = await shareBookingServer((services) =>
  wrapProcessor(services, (callProcessor, _kind, { bookingId }) =>
    bookingId === bookingIdUnderTest
      ? new Promise((_resolve, reject) => hungCalls.push({ reject }))
      : callProcessor(),
  ),
);

afterEach(() => {
  bookingIdUnderTest = undefined;
  for (const call of hungCalls.splice(0)) call.reject(new Error('Unreachable'));
});

const planPath = path.join(server.mediaDirectory, 'crash-plan');
await writeFile(planPath, '');
const child = await startServerProcess(server, {
  entry: 'test/faults/payment-crash-entry.ts',
  environment: { CRASH_PLAN_PATH: planPath },
});
afterAll(() => child.stop());

describe.each(paymentCases)(
  'a $kind',
  ({ kind, options, action, expectedMoves, expectedBooking }) => {
    test.each(['before_call', 'after_call', 'before_commit'])(
      'happens exactly once when the server is killed %s',
      async (crashPoint) => {
        const fixture = await createBooking(server, options);
        bookingIdUnderTest = fixture.id;
        await writeFile(planPath, `${kind} ${crashPoint}`);

        await expect(
          child.connectUser(fixture.tenant).post(`${fixture.path}/${action}`),
        ).rejects.toThrow('fetch failed');
        await child.waitForExit();
        const movesBeforeRestart =
          crashPoint === 'before_call' ? expectedMoves.slice(0, -1) : expectedMoves;
        expect(await listMoneyMoves(server, fixture)).toEqual(movesBeforeRestart);
        expect(await fixture.tenant.get(fixture.path)).not.toMatchObject(expectedBooking);

        await child.restart();
        await expect.poll(() => fixture.tenant.get(fixture.path)).toMatchObject(expectedBooking);
        expect(await listMoneyMoves(server, fixture)).toEqual(expectedMoves);
      },
    );
  },
);
