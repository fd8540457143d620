import type { ReactElement } from 'react';
import { View } from 'react-native';
import { liveRegionProps, useAnnouncement } from '@/lib/announce';
import { useIsOnline } from '@/lib/connectivity';
import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';
import { Icon } from './Icon';

export function OfflineBanner(): ReactElement {
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? undefined : 'Offline');

  return (
    <View {...liveRegionProps}>
      {!isOnline && (
        <View className="flex-row items-center justify-center gap-2 bg-caution-wash px-4 py-1.5">
          <Icon name="cloud-offline" size={16} color="caution" />
          <FontScaleLimit>
            <AppText variant="label" color="caution">
              Offline
            </AppText>
          </FontScaleLimit>
        </View>
      )}
    </View>
  );
}
