import assert from 'node:assert/strict';
import type { TestUser } from './users';

const buildSignature = (user: TestUser) => ({ typedName: user.name, consent: true });

/** The response to a signed proposal of `terms` for the booking at `path`. */
export function sendProposal(user: TestUser, path: string, terms: object) {
  return user.request('POST', `${path}/proposals`, { ...buildSignature(user), ...terms });
}

export function proposeTerms(user: TestUser, path: string, terms: object) {
  return user.post(`${path}/proposals`, { ...buildSignature(user), ...terms });
}

/** The response to a signed `answer`. */
export function answerProposal(user: TestUser, { id, bookingId }, answer = 'accept', body = {}) {
  return user.request('POST', `/bookings/${bookingId}/proposals/${id}/${answer}`, {
    ...buildSignature(user),
    ...body,
  });
}

/** The tenant proposes `terms` and the provider accepts. Returns the provider's booking. */
export async function agreeOnTerms({ path, tenant, provider }, terms: object) {
  const { status, body } = await answerProposal(provider, await proposeTerms(tenant, path, terms));
  assert.equal(status, 200);
  return body;
}
