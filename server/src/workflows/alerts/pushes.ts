import type { Context } from '../../context';
import type { JobType } from '../../database/job-queue';
import type { Queryable } from '../../database/queryable';
import type { PushMessage } from '../../ports/push-sender';
import {
  insertPushJobs,
  upsertPushRegistration,
  type AddressedAlert,
  type PushRegistration,
} from '../../queries/push-registrations';

export const sendPushJob: JobType<PushMessage> = { name: 'send_push' };

export async function queuePushes(
  context: Context,
  transaction: Queryable,
  alerts: AddressedAlert[],
): Promise<void> {
  if (context.pushSender) await insertPushJobs(transaction, sendPushJob.name, alerts);
}

export function registerPush(context: Context, registration: PushRegistration): Promise<void> {
  return upsertPushRegistration(context.database, registration);
}
