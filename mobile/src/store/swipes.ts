import type { SwipeRequest } from '@semestay/contract/discovery';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { syncAcrossTabs } from '@/lib/other-tabs';
import { readStoredItems } from '@/lib/outbox-storage';
import { enqueueAction, useOutboxStore, type OutboxItem } from './outbox';
import { createPersistOptions } from './persist-options';
import { addSignOutListener } from './session';

/** Several times the number of cards that the cached decks can hold. */
const MAX_SWIPED_IDS = 300;

interface SwipesState {
  /** Recently swiped listings and people. Decks hide them, as a cached page may still hold them. */
  swipedIds: string[];
}

export const useSwipesStore = create<SwipesState>()(
  persist(
    (): SwipesState => ({ swipedIds: [] }),
    createPersistOptions({ name: 'semestay.swipes', version: 1 }),
  ),
);

syncAcrossTabs(useSwipesStore);
addSignOutListener(() => useSwipesStore.setState({ swipedIds: [] }));

// A queue outlives a sign-out, and its cards must stay hidden while it is sent.
useOutboxStore.subscribe(({ isLoaded, items }, previous) => {
  if (!isLoaded || previous.isLoaded) return;
  for (const item of items) {
    if (item.kind === 'swipe') addSwipedId(item.swipe.targetId);
    if (item.kind === 'undoSwipe') removeSwipedIds([item.targetId]);
  }
});

function addSwipedId(targetId: string): void {
  useSwipesStore.setState(({ swipedIds }) => ({
    swipedIds: [...swipedIds.filter((id) => id !== targetId), targetId].slice(-MAX_SWIPED_IDS),
  }));
}

/** Returns the swipe's `clientId`. */
export function queueSwipe(swipe: Omit<SwipeRequest, 'clientId'>): string {
  const clientId = randomUUID();
  enqueueAction({ kind: 'swipe', swipe: { ...swipe, clientId } });
  addSwipedId(swipe.targetId);
  return clientId;
}

export function removeSwipedIds(targetIds: string[]): void {
  if (targetIds.length === 0) return;
  useSwipesStore.setState(({ swipedIds }) => ({
    swipedIds: swipedIds.filter((id) => !targetIds.includes(id)),
  }));
}

export function queueSwipeUndo(targetId: string, clientId?: string): void {
  enqueueAction({ kind: 'undoSwipe', targetId, clientId });
  removeSwipedIds([targetId]);
}

/** The listing or person of a swipe or an undo; undefined for any other item. */
export function getSwipeTargetId(item: OutboxItem): string | undefined {
  if (item.kind === 'swipe') return item.swipe.targetId;
  return item.kind === 'undoSwipe' ? item.targetId : undefined;
}

export function isLikeItem(item: OutboxItem): boolean {
  return item.kind === 'swipe' && item.swipe.direction === 'like';
}

/** The swiped ids that the server has already answered for. */
export async function listSettledSwipeIds(): Promise<string[]> {
  const { swipedIds } = useSwipesStore.getState();
  const { userId, items } = useOutboxStore.getState();
  if (!userId) return [];
  // Another browser tab's queued swipes are in `swipedIds` and in storage, but not in `items`.
  const queuedIds = [...items, ...(await readStoredItems(userId))].map(getSwipeTargetId);
  return swipedIds.filter((id) => !queuedIds.includes(id));
}

/** False while `isEnabled` is false, so that the caller does not render for every swipe. */
export function useHasQueuedSwipes(isEnabled = true): boolean {
  return useOutboxStore((state) => isEnabled && state.items.some(getSwipeTargetId));
}

/** Whether the last of `items` for `targetId` is a like; undefined when there is none. */
export function findQueuedLikeStatus(items: OutboxItem[], targetId: string): boolean | undefined {
  const lastItem = items.filter((item) => getSwipeTargetId(item) === targetId).at(-1);
  return lastItem && isLikeItem(lastItem);
}
