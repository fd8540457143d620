import { randomUUID } from 'node:crypto';
import { limits } from '@semestay/contract/core';
import { afterAll, describe, expect, test } from 'vitest';
import {
  buildNumberedBodies,
  createConversation,
  listBodies,
  listHistory,
  storeMessages,
} from '../../support/chat';
import { connectSocket, sendMessage } from '../../support/socket-client';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);

async function connectConversation() {
  const conversation = await createConversation(server);
  return {
    ...conversation,
    senderSocket: await connectSocket(conversation.sender),
    recipientSocket: await connectSocket(conversation.recipient),
  };
}

describe('sending', () => {
  test('delivers the text unchanged to both members', async () => {
    const { senderSocket, recipientSocket, threadId } = await connectConversation();
    const body = `<b>100%</b> O'Test "家" \\ 🏠\nsecond line`;
    const message = await senderSocket.sendMessage(threadId, body);
    expect(message.body).toBe(body);
    expect(await recipientSocket.waitForEvent('message:new')).toEqual(message);
  });

  test('answers a resend with the stored message, to its sender alone', async () => {
    const { sender, senderSocket, recipientSocket, threadId } = await connectConversation();
    const message = await senderSocket.sendMessage(threadId, 'Hi');
    const { clientId } = message;

    expect(await sendMessage(sender, threadId, 'Hi', { clientId })).toEqual(message);
    await recipientSocket.waitForIdle();
    expect(recipientSocket.listEvents('message:new')).toHaveLength(1);
  });

  test('stores one message for a client id sent on three sockets at once', async () => {
    const { sender, threadId } = await createConversation(server);
    const sockets = await Promise.all([1, 2, 3].map(() => connectSocket(sender)));
    const clientId = randomUUID();
    await Promise.all(sockets.map((socket) => socket.sendMessage(threadId, 'ok', { clientId })));
    expect(await listBodies(sender, threadId)).toEqual(['ok']);
  });

  test('keeps the client ids of two senders apart', async () => {
    const { sender, senderSocket, recipientSocket, threadId } = await connectConversation();
    const { clientId } = await senderSocket.sendMessage(threadId, 'First');
    await recipientSocket.waitForEvent('message:new');
    await recipientSocket.sendMessage(threadId, 'Second', { clientId });
    expect(await listBodies(sender, threadId)).toEqual(['First', 'Second']);
  });

  test('stores a queue of 50 in order', async () => {
    const { sender, senderSocket, threadId } = await connectConversation();
    const bodies = buildNumberedBodies(50);
    for (const body of bodies) {
      senderSocket.sendEvent('message:send', { clientId: randomUUID(), threadId, body });
    }
    await senderSocket.waitForIdle();
    expect(await listBodies(sender, threadId)).toEqual(bodies);
  });

  test('is not delayed by a lock on another thread', async () => {
    const locked = await connectConversation();
    const unlocked = await connectConversation();
    let delayedAnswer;
    await server.database.runTransaction(async (transaction) => {
      await transaction.execute('SELECT FROM threads WHERE id = $1 FOR UPDATE', [locked.threadId]);
      delayedAnswer = locked.senderSocket.sendMessage(locked.threadId, 'Later');
      expect((await unlocked.senderSocket.sendMessage(unlocked.threadId, 'Now')).body).toBe('Now');
    });
    expect(await delayedAnswer).toMatchObject({ body: 'Later' });
  });

  test('refuses a non-member', async () => {
    const { sender, threadId } = await createConversation(server);
    const refusal = await sendMessage(await createUser(server), threadId, 'Hi');
    expect(refusal.reason).toBe('not_found');
    expect(await listBodies(sender, threadId)).toEqual([]);
  });
});

describe('read marks', () => {
  async function readSecondOfThree() {
    const conversation = await connectConversation();
    const { sender, recipientSocket, threadId } = conversation;
    await storeMessages(server, sender, threadId, buildNumberedBodies(3));
    const messages = await listHistory(sender, threadId);
    recipientSocket.sendEvent('message:read', { threadId, messageId: messages[1].id });
    await recipientSocket.waitForIdle();
    return { ...conversation, messages };
  }

  test('reach the sender', async () => {
    const { senderSocket, recipient, messages } = await readSecondOfThree();
    const readMark = await senderSocket.waitForEvent('message:read');
    expect(readMark).toMatchObject({ messageId: messages[1].id, userId: recipient.id });
  });

  test('cover the earlier messages only', async () => {
    const { sender, recipient, threadId } = await readSecondOfThree();
    const history = await listHistory(sender, threadId);
    expect(history.map(({ readBy }) => readBy.includes(recipient.id))).toEqual([true, true, false]);
  });

  test('never move backwards', async () => {
    const { recipient, recipientSocket, threadId, messages } = await readSecondOfThree();
    recipientSocket.sendEvent('message:read', { threadId, messageId: messages[0].id });
    await recipientSocket.waitForIdle();
    expect((await recipient.get('/me/unread-counts')).messageCount).toBe(1);
  });
});

describe('invalid frames', () => {
  test.each([
    ['text that is not JSON', 'hello', 'malformed_frame'],
    ['null', 'null', 'malformed_frame'],
    ['binary data', Buffer.from([0xff, 0xfe]), 'malformed_frame'],
    ['an unknown event', '{"event":"constructor","data":{}}', 'malformed_frame'],
    ['a send without data', '{"event":"message:send"}', 'invalid_input'],
  ])('%s is refused and the socket stays open', async (_name, frame, reason) => {
    const socket = await connectSocket(await createUser(server));
    socket.webSocket.send(frame);
    await socket.waitForIdle();
    expect(socket.listEvents('message:refused')).toMatchObject([{ clientId: null, reason }]);
  });

  test.each([
    ['of spaces', '  ', 'invalid_input'],
    ['with a NUL', 'a\0b', 'invalid_input'],
    ['of 2,000 emoji', '🏠'.repeat(2000), undefined],
    ['of 2,001 characters', 'a'.repeat(2001), 'invalid_input'],
    ['of 20 kB', 'a'.repeat(20_000), 'frame_too_large'],
  ])('a body %s gets its answer by client id', async (_name, body, reason) => {
    const { sender, threadId } = await createConversation(server);
    expect((await sendMessage(sender, threadId, body)).reason).toBe(reason);
  });

  test.each([
    [limits.socketFrameBytes, []],
    [limits.socketFrameBytes + 1, [{ reason: 'frame_too_large' }]],
  ])('a frame of %i bytes gets the refusals %j', async (byteCount, expectedRefusals) => {
    const socket = await connectSocket(await createUser(server));
    socket.webSocket.send('{"event":"connection:ping"}'.padEnd(byteCount));
    await socket.waitForIdle();
    expect(socket.listEvents('message:refused')).toMatchObject(expectedRefusals);
  });

  test('a frame of 2 MB closes only its own socket', async () => {
    const { senderSocket, recipientSocket, threadId } = await connectConversation();
    senderSocket.webSocket.send('a'.repeat(2_000_000));
    expect(await senderSocket.waitForClose()).toBe(1009);
    expect((await recipientSocket.sendMessage(threadId, 'Still up')).body).toBe('Still up');
  });

  test('frames past the rate limit are refused', async () => {
    const { senderSocket, threadId } = await connectConversation();
    for (let count = 1; count < limits.writesPerAccountPerMinute; count += 1) {
      senderSocket.sendEvent('connection:ping');
    }
    expect((await senderSocket.sendMessage(threadId, 'At the limit')).reason).toBeUndefined();
    expect((await senderSocket.sendMessage(threadId, 'Past it')).reason).toBe('rate_limited');
  });
});

describe('connections', () => {
  test('an unknown token is refused with 401', async () => {
    await expect(connectSocket({ baseUrl: server.url, token: 'unknown' })).rejects.toThrow('401');
  });

  test('sign-out closes the socket', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(user);
    await user.post('/auth/logout');
    expect(await socket.waitForClose()).toBe(4401);
  });

  test('a client that stops reading is disconnected', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(user);
    const frame = { event: 'message:new', data: { body: 'a'.repeat(8000) } };
    socket.webSocket.pause();
    server.context.userEventBus.emit('events', Array(4000).fill({ userIds: [user.id], frame }));
    socket.webSocket.resume();
    expect(await socket.waitForClose()).toBe(1006);
  });
});
