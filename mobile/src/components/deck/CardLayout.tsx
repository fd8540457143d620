import type { UserBadges as Badges } from '@semestay/contract/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { UserBadges } from '@/components/profile/UserBadges';
import { AppText, Icon, Illustration, Photo, type IconName } from '@/components/ui';
import { useTheme } from '@/theme/useTheme';

const FADE_HEIGHT = 96;

interface CardLayoutProps {
  photoUrl: string | undefined;
  thumbhash?: string | null;
  fallbackIllustration: 'home' | 'people';
  badges: Badges;
  /** Sits at the bottom, over a gradient that keeps white text readable on any photo. */
  children: ReactNode;
}

export function CardLayout({
  photoUrl,
  thumbhash,
  fallbackIllustration,
  badges,
  children,
}: CardLayoutProps): ReactElement {
  const { colors } = useTheme();
  const isVerified = badges.idVerified || badges.confirmedSchool !== null;
  return (
    <View className="pointer-events-none flex-1 justify-between">
      <Photo
        url={photoUrl}
        placeholder={thumbhash ? { thumbhash } : undefined}
        priority="high"
        fallback={
          <View className="h-full w-full items-center justify-center bg-accent pb-40">
            <Illustration name={fallbackIllustration} />
          </View>
        }
        className="absolute inset-0"
      />
      <UserBadges
        // Every account has a confirmed contact, so that badge gives way to the rarer ones.
        badges={{ ...badges, contactConfirmed: badges.contactConfirmed && !isVerified }}
        variant="onPhoto"
        className="z-10 mx-4 mt-4 shrink overflow-hidden"
      />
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
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color="on-photo" />
      <AppText variant="label" color="on-photo" numberOfLines={2} className="shrink font-medium">
        {text}
      </AppText>
    </View>
  );
}
