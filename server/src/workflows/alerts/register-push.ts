import type { Context } from '../../context';
import { upsertPushRegistration, type PushRegistration } from '../../queries/push-registrations';

export function registerPush(context: Context, registration: PushRegistration): Promise<void> {
  return upsertPushRegistration(context.database, registration);
}
