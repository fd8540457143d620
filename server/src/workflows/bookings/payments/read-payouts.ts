import type {
  DepositCharge,
  Payout,
  PayoutListQuery,
  PayoutSummary,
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
} from '../../../queries/payout-reads';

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

export function getPayoutSummary(context: Context, userId: string): Promise<PayoutSummary> {
  return getProviderPayoutSummary(context.database, userId, context.clock.now());
}
