import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import type { Credentials } from '../../queries/credentials';
import { queueContactMessage } from '../alerts/delivery';

/** Reports a sensitive change to the contacts that `account` had before it. */
export async function queueSecurityNotice(
  context: Context,
  transaction: Transaction,
  account: Pick<Credentials, 'email' | 'phone'>,
  subject: string,
): Promise<void> {
  const text = `${subject}. If this was not you, write to ${context.settings.SUPPORT_EMAIL} now.`;
  for (const contact of [account.email, account.phone]) {
    if (contact) await queueContactMessage(transaction, contact, { subject, text });
  }
}
