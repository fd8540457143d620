import type { Context } from '../../context';
import { computeSignature } from '../../signatures';

/** Keyed with APP_SECRET: a plain hash of six digits could be reversed from a database dump. */
export function hashCode(context: Context, challengeId: string, code: string): string {
  return computeSignature(context, `code:${challengeId}:${code}`);
}
