import { useIsFetching } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useIsOnline } from '@/lib/connectivity';
import { downloadScreens, useScreens } from '@/lib/screen-loader';

/** Leaves the network to the first screen's photos. */
const PRELOAD_DELAY_MS = 1000;

function PreloadTimer(): null {
  const isOnline = useIsOnline();
  const isIdle = useIsFetching() === 0;

  useEffect(() => {
    if (!isOnline || !isIdle) return;
    const timer = setTimeout(downloadScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOnline, isIdle]);

  return null;
}

/** Downloads the other screens after the first has its data, so that they open offline too. */
export function ScreenPreloader(): ReactElement | null {
  return useScreens().screens ? null : <PreloadTimer />;
}
