import type { Context } from '../../../context';
import type { JobType } from '../../../database/job-queue';
import { notifyUser } from '../../alerts/notify-user';

interface Takedown {
  auditId: number;
  providerId: string;
  title: string;
}

/** Queued by the SQL function `support.take_down_listing`. */
export const notifyTakedownJob: JobType<Takedown> = { name: 'notify_takedown' };

export function notifyTakedown(
  context: Context,
  { auditId, providerId, title }: Takedown,
): Promise<void> {
  return context.database.runTransaction((transaction) =>
    notifyUser(context, transaction, {
      userId: providerId,
      key: `takedown:${auditId}`,
      category: 'booking',
      title: 'Your listing was taken down',
      body: `Our support team took down “${title}”. If you think this is a mistake, write to ${context.settings.SUPPORT_EMAIL}.`,
      path: '/my-listings',
    }),
  );
}
