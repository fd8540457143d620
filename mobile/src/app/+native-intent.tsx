import { router } from 'expo-router';
import { getLinkHref } from '@/lib/link-href';

interface SystemLink {
  path: string;
  /** Whether the link launched the app. */
  initial: boolean;
}

export function redirectSystemPath({ path, initial }: SystemLink): string | null {
  const href = getLinkHref(path);
  if (initial) return href;
  // The router's own handling can load the link's record into the open screen of another record.
  router.navigate(href);
  return null;
}
