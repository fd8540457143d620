import { discoveryEndpoints } from '@semestay/contract/discovery';
import { onlineManager } from '@tanstack/react-query';
import type { OutboxItem } from '@/store/outbox';
import { callEndpoint } from '../api/client';
import type { OutboxTransport } from './outbox-worker';

export const swipeTransport: OutboxTransport<Exclude<OutboxItem, { kind: 'message' }>> = {
  findNextItem(items) {
    return onlineManager.isOnline() ? items.find((item) => item.kind !== 'message') : undefined;
  },

  async sendItem(item) {
    if (item.kind === 'swipe') {
      return callEndpoint(discoveryEndpoints.createSwipe, { body: item.swipe });
    }
    await callEndpoint(discoveryEndpoints.undoSwipe, { params: { targetId: item.targetId } });
    return undefined;
  },
};
