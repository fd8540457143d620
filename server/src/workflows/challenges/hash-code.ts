import { createHmac } from 'node:crypto';
import type { Context } from '../../context';

/** Keyed with APP_SECRET: a plain hash of six digits could be reversed from a database dump. */
export function hashCode(context: Context, challengeId: string, code: string): string {
  return createHmac('sha256', context.settings.APP_SECRET)
    .update(`code:${challengeId}:${code}`)
    .digest('hex');
}
