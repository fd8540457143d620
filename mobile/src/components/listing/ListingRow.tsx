import type { Listing } from '@semestay/contract/listings';
import { appendPerSpot, formatListingAmount, toCardPhotoUrl } from '@semestay/contract/schemaless';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Photo, useIsExtraLargeText } from '@/components/ui';
import { useFontScale } from '@/theme/useFontScale';

const photoClasses = {
  small: 'h-12 w-12 rounded-tile',
  regular: 'h-20 w-20 self-start rounded-control',
  stacked: 'h-24 rounded-control',
};

interface ListingRowProps {
  title: string;
  photoUrl: string | null | undefined;
  pricing?: Pick<Listing, 'priceCents' | 'countryCode' | 'spotsTotal'>;
  /** A line under the title, such as the city or the dates. */
  description?: string;
  size?: 'small' | 'regular';
  /** Shown last, such as a status badge. */
  children?: ReactNode;
}

/** A listing in brief. Wrap it in a Card or a pressable. */
export function ListingRow({
  title,
  photoUrl,
  pricing,
  description,
  size = 'regular',
  children,
}: ListingRowProps): ReactElement {
  const isSmall = size === 'small';
  const isStacked = useIsExtraLargeText() && !isSmall;
  const titleLineCount = Math.round((isSmall ? 1 : 2) * useFontScale());
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row items-center gap-3'}>
      {isStacked && !photoUrl ? null : (
        <Photo
          url={photoUrl && toCardPhotoUrl(photoUrl)}
          fallback={<Icon name="home-outline" size={isSmall ? 20 : 28} color="outline" />}
          className={photoClasses[isStacked ? 'stacked' : size]}
        />
      )}
      <View className={isStacked ? 'gap-1' : 'flex-1 gap-0.5'}>
        <AppText
          variant={isSmall ? 'label' : 'body'}
          numberOfLines={titleLineCount}
          className="font-bold"
        >
          {title}
        </AppText>
        {description ? (
          <AppText variant="label" color="muted" className="font-regular">
            {description}
          </AppText>
        ) : null}
        {pricing && (
          <AppText variant="label" color="muted" className="font-regular">
            <AppText variant="label">
              {formatListingAmount(pricing.priceCents, pricing.countryCode)}
            </AppText>{' '}
            {appendPerSpot('a month', pricing)}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}
