import { bookingRefusals } from '@semestay/contract/bookings';
import { coreRefusals } from '@semestay/contract/core';
import { discoveryRefusals, type Swipe, type SwipeRequest } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { canContactUser } from '../../queries/blocks';
import { findVisibleListing } from '../../queries/listing-cards';
import { selectMatch } from '../../queries/matches';
import {
  findCurrentSwipe,
  hasLiked,
  insertSwipe,
  lockSwipePair,
  retractSwipe,
  selectSwipeByClientId,
} from '../../queries/swipes';
import { RefusalError, requireFound } from '../../refusal-error';
import { preventAccountDeletion } from '../accounts/lock-account';
import { createMatch, removeMatch, toMatch } from '../people/matches';

/** Throws a refusal unless the user may swipe the target. Returns its price if it is a listing. */
async function checkTarget(
  transaction: Transaction,
  userId: string,
  { targetType, targetId, direction }: SwipeRequest,
): Promise<{ priceCents: number | null }> {
  if (targetType === 'user') {
    if (targetId === userId) throw new RefusalError(discoveryRefusals.ownTarget);
    const isVisible = await canContactUser(transaction, userId, targetId);
    if (!isVisible) throw new RefusalError(coreRefusals.notFound);
    return { priceCents: null };
  }

  const listing = requireFound(await findVisibleListing(transaction, userId, targetId));
  if (listing.providerId === userId) throw new RefusalError(discoveryRefusals.ownTarget);
  if (listing.status === 'archived') throw new RefusalError(coreRefusals.notFound);
  if (listing.status === 'filled' && direction === 'like') {
    throw new RefusalError(bookingRefusals.listingFull, { message: 'That place just filled up.' });
  }
  return { priceCents: listing.priceCents };
}

async function storeSwipe(
  context: Context,
  transaction: Transaction,
  userId: string,
  request: SwipeRequest,
): Promise<Swipe> {
  const { priceCents } = await checkTarget(transaction, userId, request);
  await retractSwipe(transaction, userId, request.targetId);
  const now = context.clock.now();
  const swipe = await insertSwipe(transaction, { ...request, userId, priceCents, now });
  if (!swipe) throw new RefusalError(discoveryRefusals.clientIdReused);

  if (isLikeOfPerson(swipe) && (await hasLiked(transaction, swipe.targetId, userId))) {
    await createMatch(context, transaction, userId, swipe.targetId);
  }
  return swipe;
}

function isLikeOfPerson({ targetType, direction }: Swipe): boolean {
  return targetType === 'user' && direction === 'like';
}

/** Stores a swipe once for each `clientId`. A new swipe on the same target replaces the old one. */
export function recordSwipe(
  context: Context,
  userId: string,
  request: SwipeRequest,
): Promise<Swipe> {
  return context.database.runTransaction(async (transaction) => {
    const userIds = request.targetType === 'user' ? [userId, request.targetId] : [userId];
    const [, , earlierSwipe] = await Promise.all([
      preventAccountDeletion(transaction, userIds),
      // Without the lock, two simultaneous likes would each miss the other and make no match.
      lockSwipePair(transaction, userId, request.targetId),
      selectSwipeByClientId(transaction, userId, request.clientId),
    ]);
    const swipe = earlierSwipe ?? (await storeSwipe(context, transaction, userId, request));
    if (swipe.targetId !== request.targetId) {
      throw new RefusalError(discoveryRefusals.clientIdReused);
    }

    const match = isLikeOfPerson(swipe) && (await selectMatch(transaction, userId, swipe.targetId));
    return match ? { ...swipe, match: toMatch(context, match) } : swipe;
  });
}

/**
 * Returns the target to the user's deck. It succeeds also when there is no swipe to undo.
 * With `clientId`, it undoes only that swipe, and never one that has replaced it.
 */
export function undoSwipe(
  context: Context,
  userId: string,
  targetId: string,
  clientId?: string,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await lockSwipePair(transaction, userId, targetId);
    if (await selectMatch(transaction, userId, targetId)) {
      throw new RefusalError(discoveryRefusals.alreadyMatched);
    }
    const swipe = await findCurrentSwipe(transaction, userId, targetId);
    if (swipe && clientId && swipe.clientId !== clientId) {
      throw new RefusalError(discoveryRefusals.swipeReplaced);
    }
    // A hidden match ends with its like, because a refusal would reveal the block.
    if (swipe?.targetType === 'user') await removeMatch(transaction, [userId, targetId]);
    await retractSwipe(transaction, userId, targetId);
  });
}

export async function getLikeStatus(
  context: Context,
  userId: string,
  targetId: string,
): Promise<{ isLiked: boolean }> {
  return { isLiked: await hasLiked(context.database, userId, targetId) };
}
