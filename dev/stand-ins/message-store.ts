import type { Queryable } from '../../server/src/database/queryable';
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

export function createLocalSmsSender(database: Queryable): SmsSender {
  return { sendSms: (sms) => storeMessage(database, { ...sms, subject: null }) };
}
