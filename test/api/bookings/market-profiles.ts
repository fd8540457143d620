export const ordinaryProfile = {
  listings: [{}, { priceCents: 1024_10 }],
  dayCounts: Array.from({ length: 41 }, (_, index) => 31 + index),
  extensionDayCounts: [-9, -2, 5, 14, 40],
  buildOffer: (choice) => ({ rentCents: 900_00 + (choice % 50) * 100, depositCents: 480_00 }),
  omittedSteps: ['failPaymentLate', 'changeMinimum'],
};

/** Whole months, last days and deposits on either side of the minimum charge. */
export const cheapProfile = {
  listings: [
    { priceCents: 3_00, depositCents: 20 },
    { priceCents: 30, depositCents: 60 },
  ],
  dayCounts: [31, 32, 33, 34, 45, 62, 63, 64, 65, 93, 94, 95, 125],
  extensionDayCounts: [-2, -1, 1, 2, 30],
  buildOffer: (choice) => ({ rentCents: 10 + (choice % 17) * 20, depositCents: choice % 71 }),
  omittedSteps: [],
};
