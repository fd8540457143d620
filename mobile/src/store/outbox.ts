import type { Swipe } from '@semestay/contract/discovery';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { ApiError } from '@/lib/api/errors';
import {
  deleteStoredItem,
  readStoredItems,
  writeStoredItem,
  type OutboxAction,
  type OutboxItem,
} from '@/lib/outbox-storage';

export type { OutboxItem };
export type QueuedMessage = Extract<OutboxItem, { kind: 'message' }>;

export type OutboxResult =
  /** `swipe` is the server's answer to an item of kind `swipe`. */
  | { status: 'sent'; item: OutboxItem; swipe?: Swipe }
  | { status: 'refused'; item: OutboxItem; error: ApiError };

interface OutboxState {
  userId: string | null;
  isLoaded: boolean;
  /** Oldest first. Only the signed-in account's items are ever in memory. */
  items: OutboxItem[];
}

export const useOutboxStore = create<OutboxState>(() => ({
  userId: null,
  isLoaded: false,
  items: [],
}));

const resultListeners = new Set<(result: OutboxResult) => void>();

/** Swaps in the queue of `userId`. The previous account's queue stays on the device. */
export async function switchOutboxAccount({ userId }: { userId: string | null }): Promise<void> {
  if (userId === useOutboxStore.getState().userId) return;
  useOutboxStore.setState({ userId, isLoaded: false, items: [] });
  if (!userId) return;

  const storedItems = await readStoredItems(userId);
  useOutboxStore.setState((state) => {
    if (state.userId !== userId) return state;
    const newItems = state.items.filter(({ id }) => !storedItems.some((item) => item.id === id));
    return { isLoaded: true, items: [...storedItems, ...newItems] };
  });
}

export function useQueuedMessages(threadId: string): QueuedMessage[] {
  return useOutboxStore((state) => state.items)
    .filter((item) => item.kind === 'message')
    .filter(({ message }) => message.threadId === threadId);
}

/** Queues `action` for the signed-in account. It is sent at once if there is a connection. */
export function enqueueAction(action: OutboxAction): void {
  const { userId, items } = useOutboxStore.getState();
  if (!userId) return;
  const position = Math.max(Date.now(), (items.at(-1)?.position ?? 0) + 1);
  const item = { ...action, id: randomUUID(), position };
  void writeStoredItem(userId, item);
  useOutboxStore.setState({ items: [...items, item] });
}

export function enqueueMessage(message: Omit<QueuedMessage['message'], 'clientId'>): void {
  enqueueAction({ kind: 'message', message: { ...message, clientId: randomUUID() } });
}

export function removeOutboxItem(itemId: string): void {
  const { userId, items } = useOutboxStore.getState();
  if (!userId) return;
  void deleteStoredItem(userId, itemId);
  useOutboxStore.setState({ items: items.filter(({ id }) => id !== itemId) });
}

export function clearOutbox(): void {
  for (const { id } of useOutboxStore.getState().items) removeOutboxItem(id);
}

/** `listener` runs just before each item leaves the queue. Returns a function that removes it. */
export function subscribeToOutboxResults(listener: (result: OutboxResult) => void): () => void {
  resultListeners.add(listener);
  return () => resultListeners.delete(listener);
}

/** Records the server's final answer. A refused message stays, marked, so its text is not lost. */
export function settleOutboxItem(result: OutboxResult): void {
  const { userId, items } = useOutboxStore.getState();
  if (!userId || !items.includes(result.item)) return;
  resultListeners.forEach((listener) => listener(result));

  if (result.status === 'refused' && result.item.kind === 'message') {
    const refusedItem = { ...result.item, refusalMessage: result.error.message };
    void writeStoredItem(userId, refusedItem);
    useOutboxStore.setState((state) => ({
      items: state.items.map((item) => (item === result.item ? refusedItem : item)),
    }));
  } else {
    removeOutboxItem(result.item.id);
  }
}
