import { coreRefusals } from '@semestay/contract/core';
import type { Transaction } from '../../database/database';
import { lockCredentials, type Credentials } from '../../queries/credentials';
import { lockUsersAgainstDeletion } from '../../queries/users';
import { RefusalError, requireFound } from '../../refusal-error';

/** Serializes the transactions that change one account. A deleted account is a 404 refusal. */
export async function lockAccount(transaction: Transaction, userId: string): Promise<Credentials> {
  return requireFound(await lockCredentials(transaction, userId));
}

/**
 * Makes a deletion of any of `userIds` wait for `transaction`; a deleted account is a 404 refusal.
 * Call it before locking a listing, which is the order that deletion locks in.
 */
export async function preventAccountDeletion(
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  const lockedCount = await lockUsersAgainstDeletion(transaction, userIds);
  if (lockedCount < new Set(userIds).size) throw new RefusalError(coreRefusals.notFound);
}
