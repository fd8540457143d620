import { getLinkHref } from '@/lib/link-href';

export function redirectSystemPath({ path }: { path: string }): string {
  return getLinkHref(path);
}
