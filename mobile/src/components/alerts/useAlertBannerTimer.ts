import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useAnnouncement } from '@/lib/announce';
import { dismissAlertBanner, useAlertBannerStore } from '@/store/alert-banner';

const BANNER_DURATION_MS = 5000;

/** Announces each alert, and dismisses its banner after a while, or at once on its own screen. */
export function useAlertBannerTimer(): void {
  const alert = useAlertBannerStore((state) => state.alert);
  const isOnAlertScreen = usePathname() === alert?.path;
  useAnnouncement(alert && !isOnAlertScreen ? `${alert.title}. ${alert.body}` : undefined);

  useEffect(() => {
    if (!alert) return;
    const timer = setTimeout(dismissAlertBanner, isOnAlertScreen ? 0 : BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [alert, isOnAlertScreen]);
}
