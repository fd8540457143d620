import type {
  Alert,
  AlertCategory,
  Message,
  OutboundFrame,
  Resource,
} from '@semestay/contract/chat';
import { buildMessageAlert, chatRefusals } from '@semestay/contract/schemaless';
import { noop } from '@tanstack/react-query';
import { showAlertBanner } from '@/store/alert-banner';
import { alertKeys, loadNotificationSettings } from '../api/alerts';
import { cacheMessage, cacheReadMark } from '../api/messages';
import { scheduleRefresh } from '../api/refresh-queries';
import { loadThread, threadKeys } from '../api/threads';
import { catchUpQueries, refreshResources } from './refresh-resources';

/** An alert names what changed through its category. */
const resourcesByCategory: Record<AlertCategory, Resource[]> = {
  message: ['threads'],
  match: ['threads', 'teams', 'people'],
  booking: ['bookings', 'listings'],
  money: ['bookings', 'account'],
  search: ['search'],
};

/** The queries that summarize messages. The history itself is updated from the frame. */
const messageSummaryKeys = [threadKeys.inbox, alertKeys.unreadCounts];

/** A banner whose details cannot be loaded is skipped: the badges still show its event. */
export function applyFrame({ event, data }: OutboundFrame, userId: string): void {
  switch (event) {
    case 'message:new':
      return applyNewMessage(data, userId);
    case 'message:read':
      cacheReadMark(data);
      if (data.userId === userId) scheduleRefresh(...messageSummaryKeys);
      return;
    case 'message:refused':
      if (data.reason === chatRefusals.threadClosed.reason) refreshResources(['threads']);
      return;
    case 'alert:new':
      refreshResources(['alerts', ...resourcesByCategory[data.category]]);
      announceAlert(data).catch(noop);
      return;
    case 'data:changed':
      return refreshResources(data.resources);
    case 'connection:resync':
      return catchUpQueries();
  }
}

function applyNewMessage(message: Message, userId: string): void {
  cacheMessage(message);
  scheduleRefresh(...messageSummaryKeys);
  if (message.kind === 'booking') {
    // The banner for a booking card comes from the alert that accompanies it.
    scheduleRefresh(threadKeys.detail(message.threadId));
    refreshResources(resourcesByCategory.booking);
  } else if (message.kind === 'viewing') {
    refreshResources(['threads']);
  } else if (message.senderId !== userId) {
    announceMessage(message).catch(noop);
  }
}

async function announceMessage(message: Message): Promise<void> {
  const { counterpart } = await loadThread(message.threadId);
  await announceAlert(buildMessageAlert(message, counterpart.name));
}

async function announceAlert(alert: Alert): Promise<void> {
  const settings = await loadNotificationSettings();
  if (settings[alert.category]) showAlertBanner(alert);
}
