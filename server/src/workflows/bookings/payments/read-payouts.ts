import type { Payout, PayoutListQuery, PayoutSummary } from '@semestay/contract/bookings';
import { calendarDateSchema, getDateInZone, idSchema, type Page } from '@semestay/contract/core';
import { z } from 'zod';
import type { Context } from '../../../context';
import { buildPage, decodeCursor } from '../../../database/paging';
import { selectPayouts, selectPayoutSummary } from '../../../queries/payout-reads';

const payoutKeySchema = z.tuple([calendarDateSchema, idSchema]);

export async function listPayouts(
  context: Context,
  userId: string,
  { group, cursor, limit }: PayoutListQuery,
): Promise<Page<Payout>> {
  const cursorKey = decodeCursor(cursor, payoutKeySchema);
  const payouts = await selectPayouts(context.database, userId, group, cursorKey, limit + 1);
  return buildPage(
    payouts,
    limit,
    (payout) => [payout.dueDate, payout.id],
    (payout) => payout,
  );
}

export function getPayoutSummary(context: Context, userId: string): Promise<PayoutSummary> {
  return selectPayoutSummary(context.database, userId, getDateInZone(context.clock.now(), 'UTC'));
}
