import type { Context } from '../../context';
import type { JobType } from '../../database/job-queue';
import type { Queryable } from '../../database/queryable';
import type { PushMessage } from '../../ports/push-sender';
import { insertPushJobs, type AddressedAlert } from '../../queries/push-registrations';

export const sendPushJob: JobType<PushMessage> = { name: 'send_push' };

export async function queuePushes(
  context: Context,
  transaction: Queryable,
  alerts: AddressedAlert[],
): Promise<void> {
  if (context.pushSender) await insertPushJobs(transaction, sendPushJob.name, alerts);
}
