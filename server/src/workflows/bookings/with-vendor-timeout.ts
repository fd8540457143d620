import type { RefusalDefinition } from '@semestay/contract/core';
import pTimeout from 'p-timeout';
import type { Context } from '../../context';
import { RefusalError } from '../../refusal-error';

const VENDOR_TIMEOUT_MS = 8_000;

/** Rejects when `call` does not settle in time, so that a hung adapter cannot stall the sweep. */
export function withVendorTimeout<Result>(call: Promise<Result>): Promise<Result> {
  return pTimeout(call, { milliseconds: VENDOR_TIMEOUT_MS });
}

/** For a call that a user waits for. Throws `refusal` when the vendor gives no answer. */
export function callVendorOrRefuse<Result>(
  { logger }: Context,
  call: Promise<Result>,
  refusal: RefusalDefinition,
): Promise<Result> {
  return withVendorTimeout(call).catch((error: unknown) => {
    logger.warn({ err: error, reason: refusal.reason }, 'Vendor gave no answer');
    throw new RefusalError(refusal);
  });
}
