import pTimeout from 'p-timeout';

const VENDOR_TIMEOUT_MS = 8_000;

/** Rejects when `call` does not settle in time, so that a hung adapter cannot stall the sweep. */
export function withVendorTimeout<Result>(call: Promise<Result>): Promise<Result> {
  return pTimeout(call, { milliseconds: VENDOR_TIMEOUT_MS });
}
