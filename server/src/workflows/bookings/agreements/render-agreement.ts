import {
  DEDUCTION_REVIEW_DAYS,
  DEPOSIT_RETURN_DAYS,
  DISPUTE_WINDOW_HOURS,
  getFirstPaymentCents,
  listScheduledRent,
  RENT_RETRY_DAYS,
  sumAmounts,
  summarizeRentSchedule,
  type AgreementTerms,
  type RentPlan,
} from '@semestay/contract/bookings';
import { formatCalendarDate, formatList, formatMoney } from '@semestay/contract/core';
import { roomTypeLabels, type LandlordConsent } from '@semestay/contract/listings';
import type { AgreementSource } from '../../../queries/agreements';
import { isTooSmallToCharge } from '../payments/money-records';

type AgreementInput = AgreementTerms &
  AgreementSource &
  RentPlan & { timeZone: string; minimumChargeCents: number; isAmendment: boolean };
type Section = [heading: string, ...paragraphs: string[]];

const ESCROW_PROMISE =
  'The first month and the deposit are held in escrow until the tenant confirms move-in. ' +
  `The tenant can report a problem within ${DISPUTE_WINDOW_HOURS} hours of the start of move-in ` +
  `day. ${DISPUTE_WINDOW_HOURS} hours of silence counts as confirmation.`;

const AMENDMENT_CLAUSE =
  'It cancels and replaces the agreement that they last signed for this booking. Rent and deposit that are already paid or waived count toward it.';

const landlordConsentStatements: Record<LandlordConsent, string> = {
  owner: 'The provider states that they own the home.',
  granted: 'The provider states that the landlord has agreed to this sublease.',
  pending: 'The provider states that they have asked the landlord, who has not agreed yet.',
  not_required: 'The provider states that their lease allows subletting without consent.',
  not_stated: 'The provider has made no statement on whether the landlord has agreed.',
};

const leadPaintSection: Section = [
  'Lead paint notice',
  'This home was, or may have been, built before 1978 and may contain lead-based paint. Lead ' +
    'from paint, paint chips and dust can harm health, above all that of young children and ' +
    'pregnant women. The provider must disclose any known lead-based paint or hazard, and give ' +
    'the tenant the federal pamphlet on preventing lead poisoning.',
];

function nameParty(name: string): string {
  return name || 'the account holder who signs below';
}

function renderSmallRent(input: AgreementInput): string[] {
  const { rentPeriods, minimumChargeCents } = input;
  if (!rentPeriods.some(({ amountCents }) => isTooSmallToCharge(input, amountCents))) return [];
  return [
    `Rent below ${formatMoney(minimumChargeCents)} is too small to charge alone, so it is ` +
      'charged together with the neighboring payment, on the earlier of their dates. If no other ' +
      'payment is left and its own charge fails, it is waived. The first payment is never ' +
      'waived: if it is too small to charge, the booking lapses unless the parties agree on ' +
      'higher amounts.',
  ];
}

function renderRent(input: AgreementInput): Section {
  const schedule = listScheduledRent(input);
  return [
    'Rent',
    `The rent is ${formatMoney(input.rentCents)} a month for one spot. All amounts are in US ` +
      'dollars (USD), and there is no platform fee. A last part-month is charged by the day.',
    ...summarizeRentSchedule(schedule).map(({ label, amountCents, paymentCount }) => {
      const repetition = paymentCount > 1 ? ` each, ${paymentCount} payments` : '';
      return `${label}: ${formatMoney(amountCents)}${repetition}`;
    }),
    `Total rent: ${formatMoney(sumAmounts(schedule))}`,
    ...renderSmallRent(input),
  ];
}

function renderDeposit(input: AgreementInput): Section {
  const { depositCents } = input;
  if (depositCents === 0) return ['Deposit', 'There is no deposit.'];
  if (isTooSmallToCharge(input, depositCents)) {
    return [
      'Deposit',
      `The deposit is ${formatMoney(depositCents)}. That is too small to charge to the ` +
        'provider after the stay, so it goes back to the tenant out of the first payout.',
    ];
  }
  return [
    'Deposit',
    `The deposit is ${formatMoney(depositCents)}. It goes to the provider when the escrow is released.`,
    `Within ${DEPOSIT_RETURN_DAYS} days of the stay's end the provider returns it in the app, ` +
      `less itemized deductions, which the tenant may contest within ${DEDUCTION_REVIEW_DAYS} ` +
      `days. If the provider says nothing, all of it is returned on day ${DEPOSIT_RETURN_DAYS}. ` +
      "The provider authorizes Semestay to take the returned amount from this booking's held " +
      'payouts, or else to charge it to the provider.',
  ];
}

function renderHouseRules(houseRules: string): Section {
  // Without blank lines, the provider's text cannot pass for a section of its own.
  const lines = houseRules.split(/[\r\n\u2028\u2029]/).filter((line) => line.trim() !== '');
  return ['House rules', ...(lines.length > 0 ? lines : ['The provider has set no house rules.'])];
}

/** The text that both parties sign. It is stored, so a change here affects only new agreements. */
export function renderAgreement(input: AgreementInput): string {
  const retryDays = formatList(RENT_RETRY_DAYS.map(String));
  const { roomType, roomName, utilitiesIncluded, houseRules, landlordConsent, builtBefore1978 } =
    input.homeTerms;
  const room = roomName ? ` in “${roomName}”` : '';
  const needsLeadPaintNotice = input.countryCode === 'US' && builtBefore1978 !== false;
  const sections: Section[] = [
    [
      'Parties',
      `This agreement is between ${nameParty(input.providerName)} (the provider) and ` +
        `${nameParty(input.tenantName)} (the tenant). ` +
        'Semestay handles the payments and is not a party to it.',
      ...(input.isAmendment ? [AMENDMENT_CLAUSE] : []),
    ],
    [
      'Home',
      `The provider rents out one spot (${roomTypeLabels[roomType].toLowerCase()})${room} at ${input.address}.`,
    ],
    [
      'Dates',
      `The stay runs from ${formatCalendarDate(input.startDate)} to ` +
        `${formatCalendarDate(input.endDate)}, both days included. Dates and times are those of ` +
        `the home's time zone, ${input.timeZone.replaceAll('_', ' ')}.`,
    ],
    renderRent(input),
    renderDeposit(input),
    [
      'Escrow',
      `The tenant's first payment is ${formatMoney(getFirstPaymentCents(input))}. ` +
        `${ESCROW_PROMISE} If a problem is reported, Semestay support decides whether the ` +
        'payment is released or refunded.',
    ],
    [
      'Monthly charges',
      'The tenant consents to each later rent payment being charged automatically on its due ' +
        `date. A failed charge is tried again ${retryDays} days later. The tenant may switch ` +
        'automatic charges off, and must then pay in the app when rent is due.',
    ],
    [
      'Utilities',
      utilitiesIncluded
        ? 'Utilities are included in the rent.'
        : 'Utilities are not included in the rent. The parties settle them between themselves.',
    ],
    renderHouseRules(houseRules),
    ['Landlord consent', landlordConsentStatements[landlordConsent]],
    [
      'Cancellation',
      'Either party may cancel for free before the first payment. While that payment is in ' +
        'escrow, the tenant may cancel before the start date and the provider at any time, with ' +
        'a full refund. A running stay ends early when both parties agree or support rules so; ' +
        'its last day is then the last day paid for, or the day of that decision if it is later. ' +
        'Rent up to the last day stays owed, by the day.',
      'A signed agreement cannot be edited. To change it, both parties sign a new one. This one binds until they have.',
    ],
    ...(needsLeadPaintNotice ? [leadPaintSection] : []),
  ];
  return sections.map((section, index) => `${index + 1}. ${section.join('\n')}`).join('\n\n');
}
