import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InboundEventInput } from '@semestay/contract/chat';
import type { SwipeRequest } from '@semestay/contract/discovery';

/** A release that changes the format increments this, and converts older records on reading. */
const FORMAT_VERSION = 1;

export type OutboxAction =
  | { kind: 'swipe'; swipe: SwipeRequest }
  /** With `clientId`, it undoes only the swipe that has it. */
  | { kind: 'undoSwipe'; targetId: string; clientId?: string }
  | { kind: 'readMark'; readMark: InboundEventInput<'message:read'> }
  | { kind: 'message'; message: InboundEventInput<'message:send'> };

export type OutboxItem = OutboxAction & {
  id: string;
  /** The sort key: the time of queueing, raised if needed to exceed that of every earlier item. */
  position: number;
  /** Why the server refused this message. It is not sent again until the user asks. */
  refusalMessage?: string;
};

// One key for each item: a write never rewrites the queue, and a damaged record loses only itself.
function buildKey(userId: string, itemId = ''): string {
  return `semestay.outbox.${userId}.${itemId}`;
}

function parseRecord(text: string | null): OutboxItem[] {
  try {
    const { version, item } = JSON.parse(text ?? '');
    return version === FORMAT_VERSION ? [item] : [];
  } catch {
    return [];
  }
}

export async function readStoredItems(userId: string): Promise<OutboxItem[]> {
  const keys = await AsyncStorage.getAllKeys();
  const userKeys = keys.filter((key) => key.startsWith(buildKey(userId)));
  const records = await AsyncStorage.multiGet(userKeys);
  return records
    .flatMap(([, text]) => parseRecord(text))
    .sort((first, second) => first.position - second.position);
}

export function writeStoredItem(userId: string, item: OutboxItem): Promise<void> {
  const record = JSON.stringify({ version: FORMAT_VERSION, item });
  return AsyncStorage.setItem(buildKey(userId, item.id), record);
}

export function deleteStoredItem(userId: string, itemId: string): Promise<void> {
  return AsyncStorage.removeItem(buildKey(userId, itemId));
}
