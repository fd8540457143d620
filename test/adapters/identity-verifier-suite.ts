import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { IdentityVerifier } from '../../server/src/ports/identity-verifier';

interface IdentityVerifierFixture {
  verifier: IdentityVerifier;
  /** Another instance, as a second server process would create it. */
  otherVerifier: IdentityVerifier;
  /** Starts a check that the vendor's test mode ends with `outcome`. */
  startCheckWithOutcome(outcome: 'verified' | 'failed'): Promise<{ checkId: string }>;
}

/** What the server relies on in any `IdentityVerifier`. */
export function describeIdentityVerifier(name: string, fixture: IdentityVerifierFixture) {
  const { verifier, otherVerifier, startCheckWithOutcome } = fixture;

  describe(name, () => {
    test.each(['verified', 'failed'] as const)('keeps reporting a %s check', async (outcome) => {
      const { checkId } = await startCheckWithOutcome(outcome);
      await expect.poll(() => verifier.getCheckStatus(checkId)).toBe(outcome);
      expect(await verifier.getCheckStatus(checkId)).toBe(outcome);
    });

    test('reports a check that another instance started', async () => {
      const { checkId } = await startCheckWithOutcome('verified');
      await expect.poll(() => otherVerifier.getCheckStatus(checkId)).toBe('verified');
    });

    test('returns a new checkId when a user starts again', async () => {
      const request = { userId: randomUUID(), name: "Zoë O'Test" };
      const firstCheck = await verifier.startCheck(request);
      const secondCheck = await verifier.startCheck(request);
      expect(secondCheck.checkId).not.toBe(firstCheck.checkId);
    });
  });
}
