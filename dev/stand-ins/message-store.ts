import type { Queryable } from '../../server/src/database/queryable';
import { PermanentDeliveryError } from '../../server/src/ports/permanent-delivery-error';
import type { SmsSender } from '../../server/src/ports/sms-sender';

export interface ReceivedMessage {
  to: string;
  /** Null for an SMS. */
  subject: string | null;
  text: string;
}

export async function storeMessage(database: Queryable, message: ReceivedMessage): Promise<void> {
  await database.execute(
    'INSERT INTO stand_ins.messages (recipient, subject, text) VALUES ($1, $2, $3)',
    [message.to, message.subject, message.text],
  );
}

/** Newest first. */
export function listMessages(database: Queryable, recipient?: string): Promise<ReceivedMessage[]> {
  return database.queryRows(
    `SELECT recipient AS "to", subject, text FROM stand_ins.messages
     WHERE $1::text IS NULL OR recipient = lower($1)
     ORDER BY id DESC LIMIT 500`,
    [recipient],
  );
}

const UNREACHABLE_PHONE = '+15005550009';

export function createLocalSmsSender(database: Queryable): SmsSender {
  return {
    async sendSms(sms) {
      if (sms.to === UNREACHABLE_PHONE) throw new PermanentDeliveryError('Not a mobile number');
      await storeMessage(database, { ...sms, subject: null });
    },
  };
}
