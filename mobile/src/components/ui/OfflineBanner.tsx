import type { ReactElement } from 'react';
import { View } from 'react-native';
import { liveRegionProps, useAnnouncement } from '@/lib/announce';
import { useIsOnline } from '@/lib/connectivity';
import { maxCompactFontScale } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner(): ReactElement {
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? undefined : 'Offline');

  return (
    <View {...liveRegionProps}>
      {!isOnline && (
        <View className="flex-row items-center justify-center gap-2 bg-caution-wash px-4 py-1.5">
          <Icon name="cloud-offline" size={16} color="caution" />
          <AppText maxFontSizeMultiplier={maxCompactFontScale} variant="label" color="caution">
            Offline
          </AppText>
        </View>
      )}
    </View>
  );
}
