import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import logoMark from '../../../assets/splash-icon.png';
import { AppText } from './AppText';

export function Logo(): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Image source={logoMark} accessibilityLabel="" style={{ width: 36, height: 36 }} />
      <AppText variant="price" isTabular={false} isFixedSize>
        Semestay
      </AppText>
    </View>
  );
}
