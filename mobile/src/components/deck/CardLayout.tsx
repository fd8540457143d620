import type { UserBadges as Badges } from '@semestay/contract/core';
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { UserBadges } from '@/components/profile/UserBadges';
import { AppText, Icon, Illustration, Photo, type IconName } from '@/components/ui';
import type { ColorName } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/useFontScale';
import { useTheme } from '@/theme/useTheme';
import { useIsCompactCard } from './useIsCompactCard';

const regularLayout = { fadeHeight: 96, textClassName: 'gap-1.5 px-5 pb-5' };
const compactLayout = { fadeHeight: 40, textClassName: 'gap-0.5 px-4 pb-3.5' };

const TextColorContext = createContext<ColorName>('on-photo');

interface CardLayoutProps {
  photoUrl: string | undefined;
  thumbhash?: string | null;
  fallbackIllustration: 'home' | 'people';
  badges: Badges;
  /** Sits at the bottom. Use CardText and CardFact, which stay readable with or without a photo. */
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
  const isCompact = useIsCompactCard();
  const hasSingleBadge = useIsLargeText() && isCompact;
  const { fadeHeight, textClassName } = isCompact ? compactLayout : regularLayout;
  const isVerified = badges.idVerified || badges.confirmedSchool !== null;
  const illustration = <Illustration canShrink name={fallbackIllustration} />;
  const badgeRow = (
    <UserBadges
      badges={{
        ...badges,
        confirmedSchool: hasSingleBadge && badges.idVerified ? null : badges.confirmedSchool,
        // Every account has a confirmed contact, so that badge gives way to the rarer ones.
        contactConfirmed: badges.contactConfirmed && !isVerified,
      }}
      variant={photoUrl ? 'onPhoto' : 'regular'}
      className="z-10 mx-4 mt-4 shrink overflow-hidden"
    />
  );

  if (!photoUrl) {
    return (
      <View className="pointer-events-none flex-1 justify-end rounded-deck border border-hairline bg-raised">
        {badgeRow}
        <View className="flex-1 items-center justify-center overflow-hidden py-1">
          {illustration}
        </View>
        <View className={textClassName}>
          <TextColorContext value="foreground">{children}</TextColorContext>
        </View>
      </View>
    );
  }

  return (
    <View className="pointer-events-none flex-1 justify-between">
      <Photo
        url={photoUrl}
        placeholder={thumbhash ? { thumbhash } : undefined}
        priority="high"
        fallback={<View className="pb-40">{illustration}</View>}
        className="absolute inset-0"
      />
      {badgeRow}
      <View>
        <LinearGradient
          colors={[colors['scrim-clear'], colors.scrim]}
          style={{ height: fadeHeight, marginTop: -fadeHeight }}
        />
        <LinearGradient colors={[colors.scrim, colors['scrim-solid']]}>
          <View className={textClassName}>{children}</View>
        </LinearGradient>
      </View>
    </View>
  );
}

export function CardText(props: Omit<ComponentProps<typeof AppText>, 'color'>): ReactElement {
  return <AppText color={use(TextColorContext)} {...props} />;
}

export function CardFact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color={use(TextColorContext)} />
      <CardText variant="label" numberOfLines={2} className="shrink font-medium">
        {text}
      </CardText>
    </View>
  );
}
