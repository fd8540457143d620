import type { Context } from '../../context';
import { updateAlertsAsRead } from '../../queries/alerts';
import { requireFound } from '../../refusal-error';

/** Alerts after `alertId` stay unread: the user has not seen them. */
export async function markActivityRead(
  context: Context,
  userId: string,
  alertId: string,
): Promise<void> {
  requireFound(await updateAlertsAsRead(context.database, userId, alertId));
}
