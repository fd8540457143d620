import type { OutboundFrame } from '@semestay/contract/chat';
import { coreRefusals } from '@semestay/contract/schemaless';
import type { OutboxItem } from '@/store/outbox';
import { useSocketStore } from '@/store/socket';
import { ApiError, unreachableRefusal } from '../api/errors';
import type { OutboxTransport } from './outbox-worker';

const ANSWER_TIMEOUT_MS = 15_000;

type ChatItem = Extract<OutboxItem, { kind: 'message' | 'readMark' }>;

interface PendingSend {
  /** Undefined for a read mark. */
  clientId?: string;
  resolve(value: undefined): void;
  reject(error: ApiError): void;
}

/** Sends a message or a read mark over the socket and waits for the frame that answers it. */
export class MessageTransport implements OutboxTransport<ChatItem> {
  private pendingSend?: PendingSend;

  findNextItem(items: OutboxItem[]): ChatItem | undefined {
    if (!useSocketStore.getState().openSocket) return undefined;
    return items.find((item) => item.kind === 'message' || item.kind === 'readMark');
  }

  sendItem(item: ChatItem): Promise<undefined> {
    const { openSocket } = useSocketStore.getState();
    const timer = setTimeout(() => this.abortPendingSend(), ANSWER_TIMEOUT_MS);
    const answer = new Promise<undefined>((resolve, reject) => {
      if (item.kind === 'message') {
        this.pendingSend = { clientId: item.message.clientId, resolve, reject };
        openSocket?.sendEvent('message:send', item.message);
      } else {
        this.pendingSend = { resolve, reject };
        openSocket?.sendEvent('message:read', item.readMark);
        // A repeated read mark gets no answer, but the pong follows every earlier frame.
        openSocket?.sendEvent('connection:ping', {});
      }
    });
    return answer.finally(() => clearTimeout(timer));
  }

  handleFrame({ event, data }: OutboundFrame): void {
    const { pendingSend } = this;
    if (!pendingSend) return;
    if (event === 'connection:pong' && !pendingSend.clientId) pendingSend.resolve(undefined);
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
