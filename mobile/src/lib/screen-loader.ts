import { Platform } from 'react-native';
import { create } from 'zustand';
import type * as screenModule from '@/screens';

export type Screens = typeof screenModule;

interface ScreensState {
  screens?: Screens;
  error?: unknown;
}

const useDownloadStore = create<ScreensState>(() => ({}));

/**
 * Resolves to whether the download succeeded. The screens are one script, because Metro loads at
 * start whatever two lazy scripts share.
 */
export async function downloadScreens(): Promise<boolean> {
  if (useDownloadStore.getState().screens) return true;
  useDownloadStore.setState({ error: undefined });
  try {
    useDownloadStore.setState({ screens: await import('@/screens') });
    return true;
  } catch (error) {
    useDownloadStore.setState({ error });
    return false;
  }
}

/** A phone has the screens in its bundle. A browser has them after `downloadScreens`. */
export function useScreens(): ScreensState {
  const downloadState = useDownloadStore();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- keeps them out of the web's entry
  return Platform.OS === 'web' ? downloadState : { screens: require('@/screens') };
}
