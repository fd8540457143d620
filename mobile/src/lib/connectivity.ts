import NetInfo from '@react-native-community/netinfo';
import type { operationsEndpoints } from '@semestay/contract/operations';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const HEALTH_PATH: typeof operationsEndpoints.getHealth.path = '/health';

/** Feeds server reachability and the foreground state to TanStack Query's managers. */
export function monitorConnectivity(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: apiUrl + HEALTH_PATH,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    // Both values are null until known, which counts as online.
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setFocused(appState === 'active');
      // iOS reports no network change that happened in the background.
      if (appState === 'active') recheckConnectivity();
    });
    return () => subscription.remove();
  });
}

/** Checks reachability now, ahead of the next scheduled check. */
export function recheckConnectivity(): void {
  void NetInfo.refresh();
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
