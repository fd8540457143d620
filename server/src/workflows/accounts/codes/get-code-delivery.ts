import type { CodeDelivery } from '@semestay/contract/accounts';
import { coreRefusals } from '@semestay/contract/core';
import type { Context } from '../../../context';
import { findChallengeDelivery } from '../../../queries/challenges';
import { RefusalError } from '../../../refusal-error';

export async function getCodeDelivery(
  context: Context,
  challengeId: string,
): Promise<CodeDelivery> {
  const delivery = await findChallengeDelivery(context.database, challengeId);
  // A reset sends only to a contact that has an account, which its status would reveal.
  if (!delivery || delivery.purpose === 'password_reset')
    throw new RefusalError(coreRefusals.notFound);
  return { status: delivery.status };
}
