import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useIsOnline } from '@/lib/connectivity';

/** Shown while offline beside an action that is never queued. */
export function ConnectionNotice({
  activity,
}: {
  activity: 'Signing' | 'Paying' | 'Verifying';
}): ReactElement | null {
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return <Notice tone="caution" icon="cloud-offline" message={`${activity} needs a connection.`} />;
}
