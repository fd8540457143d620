import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import type { Request, Response } from 'express';
import { expect, test, vi } from 'vitest';
import { createBurstPacer } from './burst-pacer';

function buildRequest(authorization?: string, { ip = '192.0.2.1', readable = true } = {}): Request {
  return { ip, headers: { authorization }, socket: { readable } } as Request;
}

function buildBurst(authorization: string): Request[] {
  return Array.from({ length: 195 }, () => buildRequest(authorization));
}

/** Passes `requests` to a pacer at once, and returns those that it lets through, in order. */
async function paceRequests(requests: Request[]): Promise<Request[]> {
  const paceRequest = createBurstPacer();
  const admitted: Request[] = [];
  await Promise.all(
    requests.map((request) =>
      paceRequest(request, { socket: request.socket } as Response, () => admitted.push(request)),
    ),
  );
  return admitted;
}

test("another caller's request overtakes a burst", async () => {
  const bystander = buildRequest('Bearer bystander');
  const admitted = await paceRequests([...buildBurst('Bearer heavy'), bystander]);
  expect(admitted.indexOf(bystander)).toBe(3);
});

test('a burst whose Authorization header is an address does not delay that address', async () => {
  const bystander = buildRequest(undefined, { ip: '192.0.2.2' });
  const admitted = await paceRequests([...buildBurst('192.0.2.2'), bystander]);
  expect(admitted.indexOf(bystander)).toBe(3);
});

test('every request of a burst gets through', async () => {
  expect(await paceRequests(buildBurst('Bearer heavy'))).toHaveLength(195);
});

test('a request whose client has left is dropped', async () => {
  expect(await paceRequests([buildRequest('Bearer heavy', { readable: false })])).toEqual([]);
});

test('pipelined requests are not queued', async ({ onTestFinished }) => {
  const paceRequest = createBurstPacer();
  const immediateCallCounts: number[] = [];
  const server = createServer((request, response) => {
    const next = vi.fn();
    paceRequest(request as Request, response as Response, next);
    immediateCallCounts.push(next.mock.calls.length);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const client = connect((server.address() as AddressInfo).port, '127.0.0.1');
  onTestFinished(() => {
    client.destroy();
    server.close();
  });

  client.write('GET / HTTP/1.1\r\nHost: localhost\r\n\r\n'.repeat(10));

  await expect.poll(() => immediateCallCounts).toEqual(Array(10).fill(1));
});
