import { contactLabels, getContactKind } from '@semestay/contract/accounts';
import type { Context } from '../../context';
import type { JobType } from '../../database/job-queue';
import type { Credentials } from '../../queries/credentials';
import { queueContactMessage } from '../alerts/delivery';
import { queueSecurityNotice } from './queue-security-notice';

interface ContactChange {
  formerContacts: Pick<Credentials, 'email' | 'phone'>;
  newContact: string;
}

/** Queued by the SQL function `support.change_contact`. */
export const notifyContactChangeJob: JobType<ContactChange> = { name: 'notify_contact_change' };

export function notifyContactChange(
  context: Context,
  { formerContacts, newContact }: ContactChange,
): Promise<void> {
  const label = contactLabels[getContactKind(newContact)].toLowerCase();
  const subject = `Support changed the ${label} of your Semestay account`;
  const signInUrl = `${context.settings.PUBLIC_URL}/app/sign-in`;
  return context.database.runTransaction(async (transaction) => {
    await queueSecurityNotice(context, transaction, formerContacts, subject);
    await queueContactMessage(transaction, newContact, {
      subject,
      text: `${subject}. Sign in with this ${label} and your password, or choose Forgot password: ${signInUrl}`,
    });
  });
}
