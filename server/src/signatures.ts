import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Context } from './context';

/** An HMAC keyed with APP_SECRET. Start `message` with its purpose, so that uses cannot collide. */
export function computeSignature(context: Context, message: string): string {
  return createHmac('sha256', context.settings.APP_SECRET).update(message).digest('base64url');
}

export function isSignatureValid(context: Context, message: string, signature: string): boolean {
  const actual = Buffer.from(signature);
  const expected = Buffer.from(computeSignature(context, message));
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
