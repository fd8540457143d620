import { expect, test } from 'vitest';
import { buildChatRows } from './chat-rows';

function buildMessage(id, fields = {}) {
  const sentAt = '2027-04-03T12:00:00Z';
  return { id, kind: 'text', senderId: 'me', clientId: id, readBy: ['me'], sentAt, ...fields };
}

const buildQueuedMessage = (clientId) => ({ message: { clientId, body: 'Hi' } });

test('queued messages follow the stored ones', () => {
  const queue = [buildQueuedMessage('second'), buildQueuedMessage('third')];
  const rows = buildChatRows([buildMessage('first')], queue, 'me');
  expect(rows.map((row) => row.rowKey)).toEqual(['third', 'second', 'first']);
});

test('a message that is both stored and queued shows once, as sent', () => {
  const rows = buildChatRows([buildMessage('same')], [buildQueuedMessage('same')], 'me');
  expect(rows.map((row) => row.status)).toEqual(['sent']);
});

test('the oldest message of each day starts that day', () => {
  const earlier = buildMessage('first', { sentAt: '2027-04-01T12:00:00Z' });
  const rows = buildChatRows([buildMessage('third'), buildMessage('second'), earlier], [], 'me');
  expect(rows.map((row) => row.isFirstOfDay)).toEqual([false, true, true]);
});

test('each booking has one latest card', () => {
  const cards = ['new', 'new', 'old'].map((bookingId, index) =>
    buildMessage(`card-${index}`, { kind: 'booking', bookingId }),
  );
  const rows = buildChatRows(cards, [], 'me');
  expect(rows.map((row) => row.isLatestCard)).toEqual([true, false, true]);
});
