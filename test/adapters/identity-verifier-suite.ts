import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { IdentityVerifier } from '../../server/src/ports/identity-verifier';

interface IdentityVerifierFixture {
  verifier: IdentityVerifier;
  /** Another instance, as a second server process would create it. */
  otherVerifier: IdentityVerifier;
  /** Ends the check on the vendor's page, and returns the URL to which that page leads. */
  completePage(url: string, outcome: 'verified' | 'failed' | 'expired'): Promise<string>;
  /** Runs before each check starts. */
  prepareCheck?(): Promise<void>;
}

const returnUrl = 'https://semestay.example/return?path=/payouts';

/** What the server relies on in any `IdentityVerifier`. */
export function describeIdentityVerifier(name: string, fixture: IdentityVerifierFixture) {
  const { verifier, otherVerifier, completePage, prepareCheck } = fixture;

  async function startCheck(userId = randomUUID()) {
    await prepareCheck?.();
    return verifier.startCheck({ userId, name: "Zoë O'Test", returnUrl });
  }

  describe(name, () => {
    test.each(['verified', 'failed', 'expired'] as const)(
      'keeps reporting a check as %s',
      async (status) => {
        const { checkId, url } = await startCheck();
        await completePage(url, status);
        await expect.poll(() => verifier.getCheck(checkId)).toEqual({ status });
        expect(await verifier.getCheck(checkId)).toEqual({ status });
      },
    );

    test('sends the user to returnUrl', async () => {
      const { url } = await startCheck();
      expect(await completePage(url, 'verified')).toContain(returnUrl);
    });

    test('gives another instance a url that continues an unfinished check', async () => {
      const { checkId } = await startCheck();
      const state = await otherVerifier.getCheck(checkId);
      expect(state.status).toBe('pending');
      await completePage(state.url, 'verified');
      await expect.poll(() => verifier.getCheck(checkId)).toEqual({ status: 'verified' });
    });

    test('returns a new checkId when a user starts again', async () => {
      const userId = randomUUID();
      const firstCheck = await startCheck(userId);
      expect((await startCheck(userId)).checkId).not.toBe(firstCheck.checkId);
    });
  });
}
