import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { create } from 'zustand';
import { announceMessage, liveRegionProps } from '@/lib/announce';
import { getErrorMessage } from '@/lib/api/errors';
import { floatingShadow, gutter } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';
import { AppText } from './AppText';
import { TAB_BAR_HEIGHT, useTabBarOffset } from './bottom-inset';
import { Icon } from './Icon';
import { toneIcons } from './Notice';
import { useIsTopLayer } from './SheetLayer';

const TOAST_DURATION_MS = 4000;

const useToastStore = create<{ toast: { message: string; tone: Tone } | null }>(() => ({
  toast: null,
}));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string, tone: Tone = 'good'): void {
  useToastStore.setState({ toast: { message, tone } });
  announceMessage(message);
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'bad');
}

/** Shows the latest toast above the tab bar or the keyboard. Each layer has one. */
export function ToastHost(): ReactElement {
  const isTopLayer = useIsTopLayer();
  const toast = useToastStore((state) => (isTopLayer ? state.toast : null));
  const bottom = useTabBarOffset() + TAB_BAR_HEIGHT + gutter;

  return (
    <View
      {...liveRegionProps}
      className="pointer-events-none absolute w-full max-w-content self-center px-4"
      style={{ bottom }}
    >
      {toast && (
        <KeyboardStickyView>
          <View
            role="status"
            testID="toast"
            className="max-w-full flex-row items-center gap-2.5 self-center rounded-control bg-foreground px-4 py-3"
            style={floatingShadow}
          >
            <Icon name={toneIcons[toast.tone]} color="page" />
            <AppText variant="label" color="page" className="shrink">
              {toast.message}
            </AppText>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
