import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { liveRegionProps } from '@/lib/announce';
import type { PushAlert } from '@/lib/services';
import { dismissAlertBanner, useAlertBannerStore } from '@/store/alert-banner';
import { floatingShadow, motion } from '@/theme/tokens';
import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { useIsTopLayer } from './SheetLayer';
import { SpringPressable } from './SpringPressable';

function AlertCard({ alert }: { alert: PushAlert }): ReactElement {
  function openAlert(): void {
    dismissAlertBanner();
    router.navigate(alert.path);
  }

  return (
    <View
      role="status"
      aria-label="New alert"
      className="mt-2 flex-row items-center rounded-card border border-hairline bg-raised pr-1"
      style={floatingShadow}
    >
      <SpringPressable onPress={openAlert} className="flex-1 flex-row items-center gap-3 py-3 pl-3">
        <IconTile icon={alert.path.startsWith('/chat/') ? 'chatbubble' : 'notifications'} />
        <View className="flex-1 gap-0.5">
          <AppText variant="label" numberOfLines={1}>
            {alert.title}
          </AppText>
          <AppText variant="label" color="muted" numberOfLines={2} className="font-regular">
            {alert.body}
          </AppText>
        </View>
      </SpringPressable>
      <IconButton
        icon="close"
        label="Dismiss alert"
        variant="ghost"
        size="small"
        onPress={dismissAlertBanner}
      />
    </View>
  );
}

/** The latest alert, over every screen except the one that it would open. Each layer has one. */
export function AlertBanner({ topOffset = 0 }: { topOffset?: number }): ReactElement {
  const latestAlert = useAlertBannerStore((state) => state.alert);
  const isOnAlertScreen = usePathname() === latestAlert?.path;
  const alert = useIsTopLayer() && !isOnAlertScreen ? latestAlert : null;
  const top = useSafeAreaInsets().top + topOffset;

  return (
    <View
      {...liveRegionProps}
      className="absolute w-full max-w-content self-center px-3"
      style={{ top }}
    >
      {alert && (
        <Animated.View entering={FadeInUp.duration(motion.selectionDurationMs)}>
          <FontScaleLimit>
            <AlertCard alert={alert} />
          </FontScaleLimit>
        </Animated.View>
      )}
    </View>
  );
}
