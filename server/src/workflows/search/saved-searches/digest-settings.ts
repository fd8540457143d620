import type { SearchDigestSettings } from '@semestay/contract/discovery';
import type { Context } from '../../../context';
import {
  selectDigestByToken,
  selectDigestSettings,
  upsertDigestSettings,
} from '../../../queries/search-digests';

export function getDigestSettings(context: Context, userId: string): Promise<SearchDigestSettings> {
  return selectDigestSettings(context.database, userId);
}

export function setDigestSettings(
  context: Context,
  userId: string,
  settings: SearchDigestSettings,
): Promise<SearchDigestSettings> {
  return upsertDigestSettings(context.database, userId, settings);
}

/** Switches the daily email off without a session. Returns false for an unknown `token`. */
export async function unsubscribeFromDigest(context: Context, token: string): Promise<boolean> {
  const digest = await selectDigestByToken(context.database, token);
  if (digest) await setDigestSettings(context, digest.userId, { isEnabled: false });
  return digest !== undefined;
}
