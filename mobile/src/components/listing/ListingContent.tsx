import { formatRoomSummary, listFeatureLabels } from '@semestay/contract/listings';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Badge, ChipRow, ListGroup, ListRow, Section } from '@/components/ui';
import { AmenityGrid } from './AmenityGrid';
import type { DisplayedListing } from './displayed-listing';
import { ListingFacts } from './ListingFacts';
import { ListingGallery } from './ListingGallery';

interface ListingContentProps {
  listing: DisplayedListing;
  /** Shown between the title and the facts. */
  children?: ReactNode;
}

function formatAddress({ addressLine, unit, neighborhood, city, zip }: DisplayedListing): string {
  const area = zip ? `${city} ${zip}` : city;
  return [addressLine ?? neighborhood, unit, area].filter(Boolean).join(', ');
}

export function ListingContent({ listing, children }: ListingContentProps): ReactElement {
  const featureLabels = listFeatureLabels(listing);
  return (
    <>
      <ListingGallery photos={listing.photos} coverPlaceholder={listing.coverPlaceholder} />
      <View className="gap-1">
        <AppText role="heading" variant="heading">
          {listing.title}
        </AppText>
        <AppText color="muted">{formatRoomSummary(listing)}</AppText>
      </View>
      {featureLabels.length > 0 && (
        <ChipRow>
          {featureLabels.map((label) => (
            <Badge key={label} label={label} icon="checkmark" />
          ))}
        </ChipRow>
      )}
      {children}
      <ListingFacts listing={listing} />
      {listing.description !== '' && (
        <Section title="About this place">
          <AppText>{listing.description}</AppText>
        </Section>
      )}
      {listing.amenities.length > 0 && (
        <Section title="Amenities">
          <AmenityGrid amenities={listing.amenities} />
        </Section>
      )}
      {listing.houseRules !== '' && (
        <Section title="House rules">
          <AppText>{listing.houseRules}</AppText>
        </Section>
      )}
      <Section title={listing.addressLine ? 'Address' : 'Area'}>
        <ListGroup>
          <ListRow
            icon="location-outline"
            label={formatAddress(listing)}
            description="The exact address is shared only through the agreement."
          />
        </ListGroup>
      </Section>
    </>
  );
}
