import type { Request, Response } from 'express';
import { expect, test } from 'vitest';
import { createBurstPacer } from './burst-pacer';

function buildRequest(authorization: string, readable = true): Request {
  return { headers: { authorization }, socket: { readable } } as Request;
}

/** Passes `requests` to a pacer at once, and returns those that it lets through, in order. */
async function paceRequests(requests: Request[]): Promise<Request[]> {
  const paceRequest = createBurstPacer();
  const admitted: Request[] = [];
  await Promise.all(
    requests.map((request) => paceRequest(request, {} as Response, () => admitted.push(request))),
  );
  return admitted;
}

const burst = Array.from({ length: 195 }, () => buildRequest('Bearer heavy'));

test("another caller's request overtakes a burst", async () => {
  const bystander = buildRequest('Bearer bystander');
  expect((await paceRequests([...burst, bystander])).indexOf(bystander)).toBe(3);
});

test('every request of a burst gets through', async () => {
  expect(await paceRequests(burst)).toHaveLength(195);
});

test('a request whose client has left is dropped', async () => {
  expect(await paceRequests([buildRequest('Bearer heavy', false)])).toEqual([]);
});
