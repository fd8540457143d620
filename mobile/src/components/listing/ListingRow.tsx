import { formatListingAmount, toCardPhotoUrl } from '@semestay/contract/listings';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Photo } from '@/components/ui';

interface ListingRowProps {
  title: string;
  photoUrl: string | null | undefined;
  priceCents?: number;
  countryCode?: string;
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
  priceCents,
  countryCode = 'US',
  description,
  size = 'regular',
  children,
}: ListingRowProps): ReactElement {
  const isSmall = size === 'small';
  return (
    <View className="flex-row items-center gap-3">
      <Photo
        url={photoUrl && toCardPhotoUrl(photoUrl)}
        fallback={<Icon name="home" size={isSmall ? 20 : 28} color="accent" />}
        className={`bg-accent-wash ${isSmall ? 'h-12 w-12 rounded-tile' : 'h-20 w-20 rounded-control'}`}
      />
      <View className="flex-1 gap-0.5">
        <AppText
          variant={isSmall ? 'label' : 'body'}
          numberOfLines={isSmall ? 1 : 2}
          className="font-bold"
        >
          {title}
        </AppText>
        {description ? (
          <AppText variant="label" color="muted" className="font-regular">
            {description}
          </AppText>
        ) : null}
        {priceCents !== undefined && (
          <AppText variant="label" color="muted" className="font-regular">
            <AppText variant="label">{formatListingAmount(priceCents, countryCode)}</AppText> a
            month per spot
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}
