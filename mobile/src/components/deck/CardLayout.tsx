import type { UserBadges as Badges } from '@semestay/contract/core';
import {
  createContext,
  memo,
  use,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { AppText, Icon, Illustration, type IconName } from '@/components/ui';
import type { ColorName } from '@/theme/tokens';
import { CardBadges } from './CardBadges';
import { CardPhoto } from './CardPhoto';
import { CardScrim } from './CardScrim';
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
  const { fadeHeight, textClassName } = useIsCompactCard() ? compactLayout : regularLayout;
  const illustration = <Illustration canShrink name={fallbackIllustration} />;

  if (!photoUrl) {
    return (
      <View className="flex-1 justify-end overflow-hidden rounded-deck border border-hairline bg-raised">
        <CardBadges {...badges} variant="regular" />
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
    <View className="flex-1 justify-between overflow-hidden rounded-deck">
      <CardPhoto
        url={photoUrl}
        thumbhash={thumbhash}
        fallback={<View className="pb-40">{illustration}</View>}
      />
      <CardBadges {...badges} variant="onPhoto" />
      <View>
        <CardScrim fadeHeight={fadeHeight} />
        <View className={textClassName}>{children}</View>
      </View>
    </View>
  );
}

export const CardText = memo(function CardText(
  props: Omit<ComponentProps<typeof AppText>, 'color'>,
): ReactElement {
  return <AppText color={use(TextColorContext)} {...props} />;
});

export const CardFact = memo(function CardFact({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color={use(TextColorContext)} />
      <CardText variant="label" numberOfLines={2} className="shrink font-medium">
        {text}
      </CardText>
    </View>
  );
});
