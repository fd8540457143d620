import { coreRefusals } from '@semestay/contract/core';
import { safetyRefusals } from '@semestay/contract/safety';
import type { Context } from '../../context';
import { upsertBlock } from '../../queries/blocks';
import { RefusalError } from '../../refusal-error';

export async function blockUser(
  context: Context,
  userId: string,
  blockedId: string,
): Promise<void> {
  if (blockedId === userId) throw new RefusalError(safetyRefusals.ownAccount);
  const isStored = await upsertBlock(context.database, userId, blockedId, context.clock.now());
  if (!isStored) throw new RefusalError(coreRefusals.notFound);
}
