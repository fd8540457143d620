/** Days count from today. */
export interface BookingPlan {
  tenantName: string;
  listingTitle: string;
  requestDay: number;
  days: [start: number, end: number];
  note?: string;
}

const anaDays: BookingPlan['days'] = [21, 130];

export const bookingPlans = {
  reviewed: {
    tenantName: 'Zainab',
    listingTitle: 'Garden studio',
    requestDay: -135,
    days: [-125, -65],
  },
  extending: { tenantName: 'Jamal', listingTitle: 'Burns Park', requestDay: -52, days: [-45, 100] },
  overdue: { tenantName: 'Theo', listingTitle: 'Garden studio', requestDay: -40, days: [-34, 10] },
  ending: { tenantName: 'Ben', listingTitle: 'Burns Park', requestDay: -26, days: [-20, 70] },
  payoutHeld: { tenantName: 'Leyla', listingTitle: 'Co-op beds', requestDay: -14, days: [-8, 35] },
  disputed: { tenantName: 'Oliver', listingTitle: 'Co-op beds', requestDay: -9, days: [-1, 139] },
  arriving: {
    tenantName: 'Kenji',
    listingTitle: 'Room in a friendly',
    requestDay: -8,
    days: [-3, 97],
  },
  filled: { tenantName: 'Ana', listingTitle: 'Room in a friendly', requestDay: -8, days: anaDays },
  paused: { tenantName: 'Oliver', listingTitle: 'Luxury', requestDay: -5, days: [140, 230] },
  reversed: {
    tenantName: 'Arjun',
    listingTitle: 'Garden studio',
    requestDay: -4,
    days: [231, 290],
  },
  partlyLet: { tenantName: 'Tendai', listingTitle: 'Compact', requestDay: -3, days: [9, 55] },
  takenDown: { tenantName: 'Ana', listingTitle: 'Luxury apartment', requestDay: -3, days: anaDays },
  requested: {
    tenantName: 'Lucía',
    listingTitle: 'Burns Park',
    requestDay: -1.2,
    days: [20, 140],
    note: 'I land two days before my exchange starts. Happy to have a video call first.',
  },
  processing: {
    tenantName: 'Noor',
    listingTitle: 'Garden studio',
    requestDay: -1,
    days: [110, 230],
  },
  offered: {
    tenantName: 'Dev',
    listingTitle: 'Garden studio',
    requestDay: -0.5,
    days: [11, 102],
    note: 'I work from home, quietly, and would love the garden view.',
  },
  unsigned: { tenantName: 'Ana', listingTitle: 'Attic room', requestDay: -0.3, days: anaDays },
} satisfies Record<string, BookingPlan>;
