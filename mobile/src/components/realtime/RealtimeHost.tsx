import { router } from 'expo-router';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { useAlertBannerTimer } from '@/components/alerts/useAlertBannerTimer';
import { useScreenAlertReadMarks } from '@/components/alerts/useScreenAlertReadMarks';
import { useUnreadChatPrefetch } from '@/components/chat/useUnreadChatPrefetch';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { HEADER_HEIGHT } from '@/components/ui/Header';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useTimeZoneReport } from '@/lib/api/viewings';
import { startRealtime } from '@/lib/realtime/start-realtime';
import { useServices, type PushAlert } from '@/lib/services';
import { showAlertBanner } from '@/store/alert-banner';
import { useSessionStore, useUserId } from '@/store/session';

function handlePush(alert: PushAlert, wasTapped: boolean): void {
  if (wasTapped) router.navigate(alert.path);
  else showAlertBanner(alert);
}

/** Runs the socket, the outbox and push for the signed-in account, and shows its alerts. */
export function RealtimeHost(): ReactElement {
  const { apiUrl, pushService } = useServices();
  const token = useSessionStore((state) => state.token);
  const userId = useUserId();
  usePushRegistration();
  useAlertBannerTimer();
  useScreenAlertReadMarks();
  useUnreadChatPrefetch();
  useTimeZoneReport();

  // A layout effect runs before the first screen's queries start.
  useLayoutEffect(() => {
    if (token && userId) return startRealtime({ apiUrl, token, userId });
  }, [apiUrl, token, userId]);
  useEffect(() => pushService?.onReceive(handlePush), [pushService]);

  return <AlertBanner topOffset={HEADER_HEIGHT} />;
}
