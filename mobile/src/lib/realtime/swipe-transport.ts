import { onlineManager } from '@tanstack/react-query';
import { useOutboxStore, type OutboxItem } from '@/store/outbox';
import { getSwipeTargetId } from '@/store/swipes';
import { callEndpoint } from '../api/client';
import type { OutboxTransport } from './outbox-worker';

/** Whether a later item in the queue undoes or replaces `item`. */
function isSuperseded(item: OutboxItem): boolean {
  const { items } = useOutboxStore.getState();
  const laterItems = items.slice(items.indexOf(item) + 1);
  return laterItems.map(getSwipeTargetId).includes(getSwipeTargetId(item));
}

export const swipeTransport: OutboxTransport<Extract<OutboxItem, { kind: 'swipe' | 'undoSwipe' }>> =
  {
    findNextItem(items) {
      if (!onlineManager.isOnline()) return undefined;
      return items.find((item) => item.kind === 'swipe' || item.kind === 'undoSwipe');
    },

    async sendItem(item) {
      if (item.kind === 'swipe') {
        // Sending a like could make a match, which its undo cannot take back.
        if (isSuperseded(item)) return undefined;
        return callEndpoint('POST /swipes', { body: item.swipe });
      }
      // An undo is always sent: an earlier attempt at its swipe may have arrived unanswered.
      const { targetId, clientId } = item;
      await callEndpoint('DELETE /swipes/:targetId', {
        params: { targetId },
        query: { clientId },
      });
      return undefined;
    },
  };
