import { Image } from 'expo-image';

const statusByUrl = new Map<string, 'requested' | 'loaded'>();

/** Requests `url` once, or again after a failure. */
export async function prefetchPhoto(url: string): Promise<void> {
  if (statusByUrl.has(url)) return;
  statusByUrl.set(url, 'requested');
  if (await Image.prefetch(url)) statusByUrl.set(url, 'loaded');
  else statusByUrl.delete(url);
}

export function isPhotoPrefetched(url: string): boolean {
  return statusByUrl.get(url) === 'loaded';
}
