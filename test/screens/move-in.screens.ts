import { createBooking } from '../support/bookings';
import { arrivalInstructions, askLandlord } from '../support/move-in';
import { defineScreens } from './define-screens';

function openBooking(role, state, buildPath, prepare?) {
  return async (server) => {
    const booking = await createBooking(server, { state });
    await prepare?.(server, booking);
    return { user: booking[role], path: buildPath(`/booking/${booking.id}`) };
  };
}

async function prepareMoveIn(server, booking) {
  await booking.provider.put(`${booking.path}/arrival-instructions`, arrivalInstructions);
  await (await askLandlord(server, booking, 'pat@example.com')).sendAnswer();
}

defineScreens([
  {
    name: 'move-in-landlord',
    setup: openBooking('provider', 'accepted', (path) => `${path}/landlord`),
  },
  {
    name: 'move-in-arrival',
    setup: openBooking('provider', 'accepted', (path) => `${path}/arrival`),
  },
  {
    name: 'move-in-ready',
    setup: openBooking('tenant', 'paid_escrow', (path) => path, prepareMoveIn),
  },
  {
    name: 'move-in-first-tab',
    setup: openBooking('tenant', 'paid_escrow', () => '/'),
    steps: (page) => page.getByText(/Move in May 15/).waitFor(),
  },
  {
    name: 'booking-attention-strip',
    setup: openBooking('tenant', 'signed', () => '/'),
    steps: (page) => page.getByText(/A booking needs you/).waitFor(),
  },
]);
