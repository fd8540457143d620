import type { Context } from '../../context';
import type { JobType } from '../../database/job-queue';
import type { Queryable } from '../../database/queryable';
import { PermanentDeliveryError } from '../../ports/permanent-delivery-error';
import type { PushMessage } from '../../ports/push-sender';
import {
  deletePushRegistration,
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

export async function deliverPush(context: Context, message: PushMessage): Promise<void> {
  try {
    await context.pushSender?.sendPush(message);
  } catch (error) {
    if (!(error instanceof PermanentDeliveryError)) throw error;
    await deletePushRegistration(context.database, message.pushId);
  }
}
