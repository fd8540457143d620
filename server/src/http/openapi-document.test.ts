import { endpointsByFeature } from '@semestay/contract/endpoints';
import { expect, test } from 'vitest';
import { getOpenApiDocument } from './openapi-document';

const { paths } = getOpenApiDocument();

test('describes every endpoint under an operationId of its own', () => {
  const operationIds = Object.values(paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);
  expect(new Set(operationIds).size).toBe(
    Object.values(endpointsByFeature).flatMap(Object.keys).length,
  );
});

test("takes a body's required fields from the contract", () => {
  const { schema } = paths['/bookings'].post.requestBody.content['application/json'];
  expect(schema.required.toSorted()).toEqual(['endDate', 'listingId', 'startDate']);
});

test('describes a path parameter', () => {
  expect(paths['/bookings/{id}'].get.parameters).toMatchObject([{ name: 'id', in: 'path' }]);
});

test('requires a token only where the contract does', () => {
  expect(paths['/me'].get.security).toEqual([{ sessionToken: [] }]);
  expect(paths['/auth/login'].post.security).toEqual([]);
});
