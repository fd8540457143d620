import { getDisplayName } from '@semestay/contract/chat';
import { listFeatureLabels, listHomeSizeLabels } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { AppText, Badge, ChipRow, FactRow, Section } from '@/components/ui';
import { AmenityGrid } from './AmenityGrid';
import type { DisplayedListing } from './displayed-listing';
import { landlordConsentLabels } from './listing-options';
import { ListingCosts } from './ListingCosts';

interface ListingProps {
  listing: DisplayedListing;
}

function formatAddress({ addressLine, unit, neighborhood, city, zip }: DisplayedListing): string {
  const area = zip ? `${city} ${zip}` : city;
  return [addressLine ?? neighborhood, unit, area].filter(Boolean).join(', ');
}

function AboutSection({ listing }: ListingProps): ReactElement | null {
  const { description, roomName } = listing;
  const labels = [
    ...(roomName ? [roomName] : []),
    // HouseholdCard counts the housemates, and ListingSummary names a gender restriction.
    ...listHomeSizeLabels({ ...listing, housemateCount: null }),
    ...listFeatureLabels({ ...listing, restrictedToGender: null }),
  ];
  if (labels.length === 0 && description === '') return null;
  return (
    <Section title="About this place">
      {labels.length > 0 && (
        <ChipRow>
          {labels.map((label, index) => (
            <Badge key={index} label={label} className="px-3 py-2" />
          ))}
        </ChipRow>
      )}
      {description !== '' && <AppText>{description}</AppText>}
    </Section>
  );
}

function SafetySection({ listing }: ListingProps): ReactElement {
  const { landlordConsent } = listing;
  const providerName = getDisplayName(listing.provider.name);
  const isConsentMissing = landlordConsent === 'pending' || landlordConsent === 'not_stated';
  return (
    <Section title="Before you book">
      <FactRow
        icon="location-outline"
        label={formatAddress(listing)}
        description="The exact address is shared only through the agreement."
      />
      <FactRow
        icon={isConsentMissing ? 'warning' : 'key-outline'}
        tone={isConsentMissing ? 'caution' : 'accent'}
        label={landlordConsentLabels[landlordConsent].public}
        description={
          isConsentMissing
            ? `Ask ${providerName} before you sign.`
            : `As stated by ${providerName}.`
        }
      />
      <FactRow
        icon="shield-checkmark"
        tone="good"
        label="Pay only in Semestay"
        description="Your first payment is held in escrow until you move in."
      />
    </Section>
  );
}

/** The sections under a listing's summary and household. */
export function ListingContent({ listing }: ListingProps): ReactElement {
  return (
    <>
      <AboutSection listing={listing} />
      {listing.amenities.length > 0 && (
        <Section title="Amenities">
          <AmenityGrid amenities={listing.amenities} />
        </Section>
      )}
      <ListingCosts listing={listing} />
      {listing.houseRules !== '' && (
        <Section title="House rules">
          <AppText>{listing.houseRules}</AppText>
        </Section>
      )}
      <SafetySection listing={listing} />
    </>
  );
}
