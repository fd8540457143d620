import type { UserSummary } from '@semestay/contract/core';
import { isUsCity, type Listing } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DisplayedListing } from '@/components/listing/displayed-listing';
import { HouseholdCard } from '@/components/listing/HouseholdCard';
import { ListingContent } from '@/components/listing/ListingContent';
import { ListingGallery } from '@/components/listing/ListingGallery';
import { ListingSummary } from '@/components/listing/ListingSummary';
import { Notice, QueryState } from '@/components/ui';
import { useMe } from '@/lib/api/me';
import { listingFormSchema } from './listing-form';
import type { ListingEditor } from './useListingEditor';

/** The form knows only whether its city is in the US, which is all that amounts depend on. */
const UNKNOWN_COUNTRY_CODE = 'ZZ';

interface PreviewStepProps {
  editor: ListingEditor;
  savedListing?: Listing;
}

/** Subtracts the bookings of `savedListing`. Only the server knows the open dates of edited terms. */
function getOpenings(
  fields: Pick<Listing, 'spotsTotal' | 'availableFrom' | 'availableTo'>,
  savedListing?: Listing,
): Pick<Listing, 'spotsOpen' | 'openDates'> {
  if (!savedListing) return { spotsOpen: fields.spotsTotal, openDates: [] };
  const addedSpotCount = fields.spotsTotal - savedListing.spotsTotal;
  const isUnchanged =
    addedSpotCount === 0 &&
    fields.availableFrom === savedListing.availableFrom &&
    fields.availableTo === savedListing.availableTo;
  return {
    spotsOpen: Math.max(0, savedListing.spotsOpen + addedSpotCount),
    openDates: isUnchanged ? savedListing.openDates : [],
  };
}

function Preview({
  editor,
  savedListing,
  provider,
}: PreviewStepProps & { provider: UserSummary }): ReactElement {
  const { data: fields, error } = listingFormSchema.safeParse(editor.form.getValues());
  if (error) {
    const message = error.issues.map((issue) => issue.message).join(' ');
    return <Notice tone="caution" title="Fix this to see the preview" message={message} />;
  }

  const listing: DisplayedListing = {
    ...fields,
    provider,
    housemateFit: null,
    addressLine: null,
    unit: null,
    countryCode: isUsCity(fields.city) ? 'US' : UNKNOWN_COUNTRY_CODE,
    ...getOpenings(fields, savedListing),
    photos: editor.uploads.urls,
    coverPlaceholder: null,
  };
  return (
    <>
      <View className="aspect-[4/3] w-full overflow-hidden rounded-card">
        <ListingGallery photos={listing.photos} />
      </View>
      <ListingSummary listing={listing} />
      <HouseholdCard listing={listing} />
      <ListingContent listing={listing} />
    </>
  );
}

export function PreviewStep(props: PreviewStepProps): ReactElement {
  const query = useMe();
  return <QueryState query={query}>{(user) => <Preview {...props} provider={user} />}</QueryState>;
}
