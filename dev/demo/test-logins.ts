export const DEMO_PASSWORD = 'semester-abroad';
export const DEMO_PHONE = '+12025550188';

export const testLogins = [
  {
    contact: 'ana@semestay.example',
    description:
      'Ana looks for a room: saved places, matches, an agreement to sign, a blocked scammer',
  },
  {
    contact: 'marcus@semestay.example',
    description:
      'Marcus rents out rooms: applicants, proposals, overdue rent, an early end, a chargeback, payouts',
  },
  {
    contact: DEMO_PHONE,
    description:
      'Kenji has paid into escrow and moves in on the day of seeding. His father covers the rent',
  },
  {
    contact: 'oliver@semestay.example',
    description: 'Oliver has disputed his move-in, and a suspension has paused his next booking',
  },
  {
    contact: 'caleb@semestay.example',
    description:
      'Caleb has that dispute to answer, and a payout that waits for his ID and bank account',
  },
].map((login) => ({ ...login, password: DEMO_PASSWORD }));
