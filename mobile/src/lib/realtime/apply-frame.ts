import {
  buildMessageAlert,
  chatRefusals,
  type Alert,
  type AlertCategory,
  type Message,
  type OutboundFrame,
} from '@semestay/contract/chat';
import { noop, type QueryKey } from '@tanstack/react-query';
import { showAlertBanner } from '@/store/alert-banner';
import { alertKeys, loadNotificationSettings } from '../api/alerts';
import { bookingKeys } from '../api/bookings';
import { listingKeys } from '../api/listings';
import { cacheMessage, cacheReadMark } from '../api/messages';
import { payoutKeys } from '../api/payouts';
import { peopleKeys } from '../api/people';
import { scheduleRefresh } from '../api/refresh-queries';
import { serverInfoQuery } from '../api/server-info';
import { teamKeys } from '../api/teams';
import { loadThread, threadKeys } from '../api/threads';

/** The queries whose data may have changed when an event of each category arrives. */
const queryKeysByCategory: Record<AlertCategory, QueryKey[]> = {
  message: [threadKeys.inbox, alertKeys.unreadCounts],
  match: [threadKeys.inbox, teamKeys.all, peopleKeys.profiles],
  booking: [bookingKeys.all, payoutKeys.all, listingKeys.all],
  money: [bookingKeys.all, payoutKeys.all],
  search: [],
};

/** Refetches everything that an event could have changed while none was received. */
export function catchUpQueries(): void {
  scheduleRefresh(
    serverInfoQuery.queryKey,
    threadKeys.all,
    alertKeys.all,
    teamKeys.all,
    ...queryKeysByCategory.booking,
  );
}

/** A banner whose details cannot be loaded is skipped: the badges still show its event. */
export function applyFrame({ event, data }: OutboundFrame, userId: string): void {
  switch (event) {
    case 'message:new':
      return applyNewMessage(data, userId);
    case 'message:read':
      cacheReadMark(data);
      if (data.userId === userId) scheduleRefresh(...queryKeysByCategory.message);
      return;
    case 'message:refused':
      if (data.reason === chatRefusals.threadClosed.reason) scheduleRefresh(threadKeys.all);
      return;
    case 'alert:new':
      scheduleRefresh(alertKeys.all, ...queryKeysByCategory[data.category]);
      announceAlert(data).catch(noop);
      return;
    case 'connection:resync':
      return catchUpQueries();
  }
}

function applyNewMessage(message: Message, userId: string): void {
  cacheMessage(message);
  scheduleRefresh(...queryKeysByCategory.message);
  if (message.kind === 'booking') {
    // The banner for a booking card comes from the alert that accompanies it.
    scheduleRefresh(threadKeys.detail(message.threadId), ...queryKeysByCategory.booking);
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
