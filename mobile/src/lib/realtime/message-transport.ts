import type { OutboundFrame } from '@semestay/contract/chat';
import { coreRefusals } from '@semestay/contract/core';
import type { OutboxItem, QueuedMessage } from '@/store/outbox';
import { useSocketStore } from '@/store/socket';
import { ApiError, unreachableRefusal } from '../api/errors';
import type { OutboxTransport } from './outbox-worker';

const ANSWER_TIMEOUT_MS = 15_000;

interface PendingSend {
  clientId: string;
  resolve(value: undefined): void;
  reject(error: ApiError): void;
}

/** Sends a message over the socket and waits for the frame that answers it. */
export class MessageTransport implements OutboxTransport<QueuedMessage> {
  private pendingSend?: PendingSend;

  findNextItem(items: OutboxItem[]): QueuedMessage | undefined {
    const { openSocket } = useSocketStore.getState();
    return openSocket ? items.find((item) => item.kind === 'message') : undefined;
  }

  sendItem({ message }: QueuedMessage): Promise<undefined> {
    const timer = setTimeout(() => this.abortPendingSend(), ANSWER_TIMEOUT_MS);
    const answer = new Promise<undefined>((resolve, reject) => {
      this.pendingSend = { clientId: message.clientId, resolve, reject };
      useSocketStore.getState().openSocket?.sendEvent('message:send', message);
    });
    return answer.finally(() => clearTimeout(timer));
  }

  handleFrame({ event, data }: OutboundFrame): void {
    const { pendingSend } = this;
    if (!pendingSend) return;
    if (event === 'message:new' && data.clientId === pendingSend.clientId) {
      pendingSend.resolve(undefined);
    }
    if (event === 'message:refused' && data.clientId === pendingSend.clientId) {
      // Frames carry no status. Only the rate limit is worth a retry.
      const { rateLimited, invalidInput } = coreRefusals;
      const { status } = data.reason === rateLimited.reason ? rateLimited : invalidInput;
      pendingSend.reject(new ApiError(data, status));
    }
  }

  /** The message stays queued, and is sent again under the same client id. */
  abortPendingSend(): void {
    this.pendingSend?.reject(new ApiError(unreachableRefusal, null));
  }
}
