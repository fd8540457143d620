import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Icon, type IconName } from '@/components/ui';
import { useTheme } from '@/theme/useTheme';

const FADE_HEIGHT = 64;

interface CardLayoutProps {
  /** Fills the card. */
  photo: ReactNode;
  /** Sits at the top edge. */
  badges: ReactNode;
  /** Sits at the bottom, over a gradient that keeps white text readable on any photo. */
  children: ReactNode;
}

export function CardLayout({ photo, badges, children }: CardLayoutProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="pointer-events-none flex-1 justify-between">
      {photo}
      <View className="shrink overflow-hidden p-4">{badges}</View>
      <View>
        <LinearGradient
          colors={[colors['scrim-clear'], colors.scrim]}
          style={{ height: FADE_HEIGHT, marginTop: -FADE_HEIGHT }}
        />
        <LinearGradient colors={[colors.scrim, colors['scrim-solid']]}>
          <View className="gap-1.5 px-5 pb-5">{children}</View>
        </LinearGradient>
      </View>
    </View>
  );
}

export function CardFact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color="on-photo" />
      <AppText variant="label" color="on-photo" numberOfLines={1} className="shrink font-medium">
        {text}
      </AppText>
    </View>
  );
}
