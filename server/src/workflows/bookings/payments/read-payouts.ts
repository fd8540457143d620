import {
  getFirstPaymentCents,
  sumAmounts,
  type DepositCharge,
  type Payout,
  type PayoutListQuery,
  type PayoutSummary,
} from '@semestay/contract/bookings';
import { calendarDateSchema, idSchema, type Page, type PageQuery } from '@semestay/contract/core';
import { z } from 'zod';
import type { Context } from '../../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../../database/paging';
import {
  getProviderPayoutSummary,
  listProviderDepositCharges,
  listProviderPayouts,
  type EscrowRow,
} from '../../../queries/payout-reads';
import { isDepositReturnedEarly } from '../deposits/collect-deposit';

const payoutKeySchema = z.tuple([calendarDateSchema, idSchema]);

export async function listPayouts(
  context: Context,
  userId: string,
  { group, cursor, limit }: PayoutListQuery,
): Promise<Page<Payout>> {
  const cursorKey = decodeCursor(cursor, payoutKeySchema);
  const payouts = await listProviderPayouts(context.database, userId, context.clock.now(), {
    group,
    cursorKey,
    rowCount: limit + 1,
  });
  return buildPage(
    payouts,
    limit,
    (payout) => [payout.dueDate, payout.id],
    (payout) => payout,
  );
}

export async function listDepositCharges(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<DepositCharge>> {
  const beforeKey = decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY;
  const charges = await listProviderDepositCharges(context.database, userId, beforeKey, limit + 1);
  return buildPage(
    charges,
    limit,
    ({ chargedAt, id }) => [chargedAt, id],
    (charge) => charge,
  );
}

function toExpectedPayout(escrow: EscrowRow): Pick<Payout, 'dueDate' | 'amountCents'> {
  const returnedCents = isDepositReturnedEarly(escrow) ? escrow.depositCents : 0;
  return { dueDate: escrow.dueDate, amountCents: getFirstPaymentCents(escrow) - returnedCents };
}

export async function getPayoutSummary(context: Context, userId: string): Promise<PayoutSummary> {
  const { nextScheduledPayout, escrows, ...totals } = await getProviderPayoutSummary(
    context.database,
    userId,
    context.clock.now(),
  );
  const escrowPayouts = escrows.map(toExpectedPayout);
  const payouts = escrowPayouts.concat(nextScheduledPayout ?? []);
  const [dueDate] = payouts.map((payout) => payout.dueDate).sort();
  const isNext = (payout: Pick<Payout, 'dueDate'>): boolean => payout.dueDate === dueDate;
  return {
    nextPayout: dueDate ? { dueDate, amountCents: sumAmounts(payouts.filter(isNext)) } : null,
    nextPayoutEscrowCents: sumAmounts(escrowPayouts.filter(isNext)),
    ...totals,
  };
}
