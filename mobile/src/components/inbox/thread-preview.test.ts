import { expect, test } from 'vitest';
import { buildThreadPreview } from './thread-preview';

const lastMessageAt = '2027-04-01T15:00:00.000Z';
const lastMessage = { kind: 'text', senderId: 'counterpart', body: 'Stored' };

function getPreviewText(deviceState, unreadCount = 0) {
  const thread = { lastMessage, lastMessageAt, unreadCount };
  return buildThreadPreview(thread, { userId: 'user', clockOffsetMs: 0, ...deviceState }).text;
}

function buildQueuedMessage(ageOffsetMs: number, refusalMessage?: string) {
  return {
    message: { body: 'Mine' },
    position: Date.parse(lastMessageAt) + ageOffsetMs,
    refusalMessage,
  };
}

test('a refused message shows while it is the newest', () => {
  expect(getPreviewText({ queuedMessage: buildQueuedMessage(1000, 'Closed') })).toBe(
    'Not sent: Mine',
  );
});

test('a newer stored message replaces a refused one', () => {
  expect(getPreviewText({ queuedMessage: buildQueuedMessage(-1000, 'Closed') })).toBe('Stored');
});

test('a message that is still queued shows whatever its age', () => {
  expect(getPreviewText({ queuedMessage: buildQueuedMessage(-1000) })).toBe('Queued: Mine');
});

test('a draft shows in a read thread', () => {
  expect(getPreviewText({ draft: 'Half' })).toBe('Draft: Half');
});

test('a draft does not hide an unread message', () => {
  expect(getPreviewText({ draft: 'Half' }, 1)).toBe('Stored');
});
