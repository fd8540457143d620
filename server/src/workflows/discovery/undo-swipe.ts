import { discoveryRefusals } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import { selectMatch } from '../../queries/matches';
import { lockSwipePair, retractSwipe } from '../../queries/swipes';
import { RefusalError } from '../../refusal-error';

/** Returns the target to the user's deck. It succeeds also when there is no swipe to undo. */
export function undoSwipe(context: Context, userId: string, targetId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await lockSwipePair(transaction, userId, targetId);
    if (await selectMatch(transaction, userId, targetId)) {
      throw new RefusalError(discoveryRefusals.alreadyMatched);
    }
    await retractSwipe(transaction, userId, targetId);
  });
}
