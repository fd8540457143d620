import { isUsCity } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import type { DisplayedListing } from '@/components/listing/displayed-listing';
import { ListingContent } from '@/components/listing/ListingContent';
import { ListingPrice } from '@/components/listing/ListingPrice';
import { Notice } from '@/components/ui';
import { listingFormSchema } from './listing-form';
import type { ListingEditor } from './useListingEditor';

/** The form knows only whether its city is in the US, which is all that amounts depend on. */
const UNKNOWN_COUNTRY_CODE = 'ZZ';

export function PreviewStep({ editor }: { editor: ListingEditor }): ReactElement {
  const { data: fields, error } = listingFormSchema.safeParse(editor.form.getValues());
  if (error) {
    const message = error.issues.map((issue) => issue.message).join(' ');
    return <Notice tone="caution" title="Fix this to see the preview" message={message} />;
  }

  const listing: DisplayedListing = {
    ...fields,
    addressLine: null,
    unit: null,
    countryCode: isUsCity(fields.city) ? 'US' : UNKNOWN_COUNTRY_CODE,
    openDates: [],
    spotsOpen: fields.spotsTotal,
    photos: editor.uploads.urls,
    coverPlaceholder: null,
  };
  return (
    <ListingContent listing={listing}>
      <ListingPrice listing={listing} />
    </ListingContent>
  );
}
