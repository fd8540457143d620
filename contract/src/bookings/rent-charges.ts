import { formatMoney, type CalendarDate } from '../core';
import {
  listFirstPaymentPeriods,
  listUnpaidRent,
  planRentPeriods,
  type RentPeriod,
  type RentRecord,
} from './rent-periods';
import { sumAmounts, type BookingTerms } from './rent-schedule';
import { isUnpaidState } from './transitions';

/** One charge. It has the date and index of its first period, and the amount of all its `periods`. */
export interface RentCharge extends RentPeriod {
  periods: RentPeriod[];
}

interface ChargedRentRecord extends RentRecord {
  minimumChargeCents: number;
}

export type RentPlan = BookingTerms & Pick<RentRecord, 'rentPeriods' | 'joinedRentCents'>;

export type ScheduledPlan = Omit<ChargedRentRecord, 'state' | 'stayEndedAt'>;

function toRentCharge(period: RentPeriod): RentCharge {
  return { periods: [period], ...period };
}

/**
 * A charge takes in the following periods until both it and the rest reach `minimumCents`.
 * `depositCents` counts toward the first charge.
 */
function joinPeriods(
  periods: RentPeriod[],
  minimumCents: number,
  { depositCents = 0, maxCount = Infinity } = {},
): RentCharge[] {
  const charges: RentCharge[] = [];
  let remainingCents = sumAmounts(periods);
  for (const period of periods.filter(({ amountCents }) => amountCents > 0)) {
    const charge = charges.at(-1);
    const extraCents = charges.length === 1 ? depositCents : 0;
    if (charge && Math.min(charge.amountCents + extraCents, remainingCents) < minimumCents) {
      charge.amountCents += period.amountCents;
      charge.periods.push(period);
    } else {
      if (charges.length === maxCount) break;
      charges.push(toRentCharge(period));
    }
    remainingCents -= period.amountCents;
  }
  return charges;
}

/** The charges that are left after the first payment, oldest first. */
export function listRentCharges(booking: ChargedRentRecord): RentCharge[] {
  return joinPeriods(listUnpaidRent(booking), booking.minimumChargeCents);
}

export function findOldestRentCharge(booking: ChargedRentRecord): RentCharge | undefined {
  return joinPeriods(listUnpaidRent(booking), booking.minimumChargeCents, { maxCount: 1 })[0];
}

export function listLaterRent(booking: ChargedRentRecord, today: CalendarDate): RentCharge[] {
  return listRentCharges(booking).filter(({ dueDate }) => dueDate > today);
}

export function listOverdueRent(booking: ChargedRentRecord, today: CalendarDate): RentCharge[] {
  return listRentCharges(booking).filter(({ dueDate }) => dueDate < today);
}

/**
 * The whole stay's rent as people are shown it, in date order: the first payment's rent, each later
 * period that is paid or waived, and each charge that is left.
 */
export function listScheduledRent(plan: ScheduledPlan): RentCharge[] {
  const firstPeriods = listFirstPaymentPeriods(plan);
  const laterPeriods = plan.rentPeriods.slice(firstPeriods.length);
  const settledPeriods = laterPeriods.filter(({ status }) => status !== 'due');
  const duePeriods = laterPeriods.filter(({ status }) => status === 'due');
  return [
    ...joinPeriods(firstPeriods, Infinity),
    ...settledPeriods.map(toRentCharge),
    ...joinPeriods(duePeriods, plan.minimumChargeCents),
  ].sort((first, second) => first.periodIndex - second.periodIndex);
}

/** Why the schedule of `plan` has an amount that is not a period's own rent, if it has one. */
export function explainJoinedRent(plan: ScheduledPlan): string | undefined {
  if (listScheduledRent(plan).every(({ periods }) => periods.length === 1)) return undefined;
  return `Rent below ${formatMoney(plan.minimumChargeCents)} is too small to charge alone, so it is part of the payment before it.`;
}

/** The rent of a stay on `terms` for which nothing has been paid. */
export function planUnpaidRent(terms: BookingTerms, minimumChargeCents: number): RentPlan {
  const rentPeriods = planRentPeriods(terms);
  const firstCharges = joinPeriods(rentPeriods, minimumChargeCents, {
    depositCents: terms.depositCents,
    maxCount: 1,
  });
  return { ...terms, rentPeriods, joinedRentCents: sumAmounts(firstCharges) - terms.rentCents };
}

/** The escrow pays those of the new periods that it covers in full, which may leave some of it over. */
function planEscrowedRent(terms: BookingTerms, joinedRentCents: number): RentPlan {
  const rentPeriods = planRentPeriods(terms);
  const paidPeriods = listFirstPaymentPeriods({ rentPeriods, joinedRentCents });
  for (const period of paidPeriods) period.status = 'paid';
  return { ...terms, rentPeriods, joinedRentCents: sumAmounts(paidPeriods.slice(1)) };
}

/** The rent of `booking` once it has changed to `terms`. */
export function planRent(booking: ChargedRentRecord, terms: BookingTerms): RentPlan {
  const { state, joinedRentCents } = booking;
  if (isUnpaidState(state)) return planUnpaidRent(terms, booking.minimumChargeCents);
  if (state === 'paid_escrow') return planEscrowedRent(terms, joinedRentCents);
  return { ...terms, rentPeriods: planRentPeriods(terms, booking.rentPeriods), joinedRentCents };
}
