import { once } from 'node:events';
import { connect, type AddressInfo } from 'node:net';
import { limits } from '@semestay/contract/core';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { limitPipelining } from './limit-pipelining';

const REQUEST = 'GET / HTTP/1.1\r\nHost: localhost\r\n\r\n';
const MAX_BATCH_SIZE = 1 + limits.pipelinedRequests;

async function connectClient() {
  const counts = { handled: 0, finished: 0 };
  const server = express()
    .use(limitPipelining, (_request, response) => {
      counts.handled += 1;
      setImmediate(() => response.end(() => (counts.finished += 1)));
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = connect((server.address() as AddressInfo).port, '127.0.0.1').resume();
  // A server that closes with input unread resets the connection.
  client.on('error', () => undefined);
  onTestFinished(() => {
    client.destroy();
    server.close();
  });
  return { client, counts };
}

test('a connection can pipeline up to the limit again and again', async () => {
  const { client, counts } = await connectClient();
  for (const batchCount of [1, 2]) {
    client.write(REQUEST.repeat(MAX_BATCH_SIZE));
    await expect.poll(() => counts.finished).toBe(batchCount * MAX_BATCH_SIZE);
  }
});

test('a connection is closed at the first request past the limit', async () => {
  const { client, counts } = await connectClient();
  client.write(REQUEST.repeat(2 * MAX_BATCH_SIZE));
  await expect.poll(() => client.closed).toBe(true);
  expect(counts.handled).toBe(MAX_BATCH_SIZE);
});
