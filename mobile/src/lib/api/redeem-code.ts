import { accountRefusals } from '@semestay/contract/accounts';
import { isRefusal, isTransientError } from './errors';

/**
 * A code works once, so repeating a request whose response was lost is refused as expired.
 * `confirmSuccess` then finds out whether the first request took effect.
 */
export async function redeemCode(
  sendCode: () => Promise<void>,
  confirmSuccess: () => Promise<boolean>,
): Promise<void> {
  try {
    await sendCode();
  } catch (error) {
    if (!isRefusal(error, accountRefusals.codeExpired)) throw error;
    const hasSucceeded = await confirmSuccess().catch((checkError: unknown) => {
      throw isTransientError(checkError) ? checkError : error;
    });
    if (!hasSucceeded) throw error;
  }
}
