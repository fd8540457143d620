import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { withClient } from '../../dev/postgres';
import { buildNumberedBodies, createConversation, listBodies, listHistory } from '../support/chat';
import { startServerProcess } from '../support/server-process';
import { connectSocket } from '../support/socket-client';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const senderProcess = await startServerProcess(server);
afterAll(async () => {
  await senderProcess.stop();
  await server.stop();
});

async function connectAcrossProcesses() {
  const { recipient, threadId, ...conversation } = await createConversation(server);
  const sender = senderProcess.connectUser(conversation.sender);
  const senderSocket = await connectSocket(sender);
  const recipientSocket = await connectSocket(recipient);
  return { sender, recipient, threadId, senderSocket, recipientSocket };
}

function buildQueue(threadId, bodies) {
  return bodies.map((body) => ({ clientId: randomUUID(), threadId, body }));
}

function sendQueue(socket, queue) {
  for (const message of queue) socket.sendEvent('message:send', message);
}

function listReceivedBodies(socket) {
  return socket.listEvents('message:new').map((message) => message.body);
}

function terminateListenConnections() {
  return server.database.execute(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND query LIKE 'LISTEN %'`,
  );
}

test('a message larger than a NOTIFY payload reaches the other process', async () => {
  const { senderSocket, recipientSocket, threadId } = await connectAcrossProcesses();
  const message = await senderSocket.sendMessage(threadId, '🏠'.repeat(2000));
  expect(await recipientSocket.waitForEvent('message:new')).toEqual(message);
});

test('another database session cannot read messages from the channel', async () => {
  const { senderSocket, threadId } = await connectAcrossProcesses();
  const payload = await withClient(server.databaseUrl, async (client) => {
    const notification = new Promise((resolve) => client.once('notification', resolve));
    await client.query('LISTEN user_events');
    await senderSocket.sendMessage(threadId, 'Private text');
    return (await notification).payload;
  });
  const [, , chunk] = payload.split(' ');
  expect(payload + Buffer.from(chunk, 'base64')).not.toContain('Private text');
});

test('simultaneous senders on two processes get one order without gaps', async () => {
  const { recipient, senderSocket, recipientSocket, threadId } = await connectAcrossProcesses();
  const senderBodies = buildNumberedBodies(25, 'Sam');
  sendQueue(senderSocket, buildQueue(threadId, senderBodies));
  sendQueue(recipientSocket, buildQueue(threadId, buildNumberedBodies(25, 'Priya')));
  await expect.poll(() => listReceivedBodies(recipientSocket)).toHaveLength(50);

  const history = await listHistory(recipient, threadId);
  expect(history.map(({ sequence }) => sequence - 1)).toEqual([...Array(50).keys()]);
  const bodies = history.map(({ body }) => body);
  expect(bodies.filter((body) => body.startsWith('Sam'))).toEqual(senderBodies);
});

test('a resend after a lost acknowledgement is delivered once', async () => {
  const { sender, senderSocket, recipientSocket, threadId } = await connectAcrossProcesses();
  const queue = buildQueue(threadId, ['Hi']);
  senderSocket.webSocket.pause();
  sendQueue(senderSocket, queue);
  await recipientSocket.waitForEvent('message:new');
  senderSocket.webSocket.terminate();

  const reconnectedSocket = await connectSocket({ ...sender, baseUrl: server.url });
  sendQueue(reconnectedSocket, queue);
  await reconnectedSocket.waitForEvent('message:new');
  await recipientSocket.waitForIdle();
  expect(listReceivedBodies(recipientSocket)).toEqual(['Hi']);
});

test('a server killed mid-conversation loses and doubles nothing', async () => {
  const { sender, senderSocket, recipientSocket, threadId } = await connectAcrossProcesses();
  const bodies = buildNumberedBodies(50);
  const queue = buildQueue(threadId, bodies);
  sendQueue(senderSocket, queue);
  await recipientSocket.waitForEvent('message:new', ({ sequence }) => sequence === 5);
  await senderProcess.kill();
  await senderProcess.restart();

  sendQueue(await connectSocket(sender), queue);
  await recipientSocket.waitForEvent('message:new', ({ body }) => body === bodies.at(-1));
  expect(listReceivedBodies(recipientSocket)).toEqual(bodies);
  expect(await listBodies(sender, threadId)).toEqual(bodies);
});

test('a shutdown acknowledges every stored message before it closes the socket', async () => {
  const { recipient, senderSocket, threadId } = await connectAcrossProcesses();
  sendQueue(senderSocket, buildQueue(threadId, buildNumberedBodies(200)));
  await senderSocket.waitForEvent('message:new');
  await senderProcess.restart();

  expect(await senderSocket.waitForClose()).toBe(1012);
  expect(listReceivedBodies(senderSocket)).toEqual(await listBodies(recipient, threadId));
});

test('after LISTEN drops, clients are told to catch up and fan-out resumes', async () => {
  const { senderSocket, recipientSocket, threadId } = await connectAcrossProcesses();
  await terminateListenConnections();
  await recipientSocket.waitForEvent('connection:resync');

  const message = await senderSocket.sendMessage(threadId, 'After the outage');
  expect(await recipientSocket.waitForEvent('message:new')).toEqual(message);
});

test('a session that ends while LISTEN is down loses its socket', async () => {
  const { recipient, recipientSocket } = await connectAcrossProcesses();
  await terminateListenConnections();
  await server.database.execute('DELETE FROM sessions WHERE user_id = $1', [recipient.id]);
  expect(await recipientSocket.waitForClose()).toBe(4401);
});
