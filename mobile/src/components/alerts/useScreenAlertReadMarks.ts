import { noop } from '@tanstack/react-query';
import { usePathname, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { markScreenAlertsRead, useActivity, useUnreadCounts } from '@/lib/api/alerts';
import { useIsInForeground, useIsOnline } from '@/lib/connectivity';

/** An alert is read once the user has the screen open that it leads to, however they got there. */
export function useScreenAlertReadMarks(): void {
  const pathname = usePathname();
  // People pass through tabs for other reasons.
  const isOnTab = useSegments().some((segment) => segment === '(tabs)');
  const { alertCount } = useUnreadCounts();
  const { data: alerts } = useActivity({
    enabled: alertCount > 0 && !isOnTab,
    staleTime: Infinity,
  });
  const alertId = alerts?.find(({ path, isRead }) => !isRead && path === pathname)?.id;
  const isInForeground = useIsInForeground();
  const canMark = useIsOnline() && isInForeground && !isOnTab;

  useEffect(() => {
    if (alertId && canMark) markScreenAlertsRead(pathname).catch(noop);
  }, [alertId, canMark, pathname]);
}
