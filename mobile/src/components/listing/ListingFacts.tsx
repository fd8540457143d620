import {
  formatDateRanges,
  formatListingAmount,
  formatOpenSpots,
  listHomeSizeLabels,
} from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '@/components/ui';
import { useToday } from '@/lib/api/server-info';
import type { DisplayedListing } from './displayed-listing';
import { formatAvailability } from './listing-availability';
import { landlordConsentLabels } from './listing-options';

export function ListingFacts({ listing }: { listing: DisplayedListing }): ReactElement {
  const today = useToday();
  const { depositCents, countryCode, landlordConsent } = listing;
  const laterDates = listing.openDates.slice(1);
  const homeSize = listHomeSizeLabels(listing).join(' · ');
  const isConsentMissing = landlordConsent === 'pending' || landlordConsent === 'not_stated';
  return (
    <ListGroup>
      <ListRow
        icon="calendar-outline"
        label={formatAvailability(listing, today)}
        description={
          laterDates.length > 0
            ? `Also open ${formatDateRanges(laterDates)}`
            : 'Stay one month or longer'
        }
      />
      <ListRow
        icon="people-outline"
        label={formatOpenSpots(listing)}
        description={listing.providerLivesHere ? 'The provider lives here too' : undefined}
      />
      {listing.roomName !== null && (
        <ListRow icon="bed-outline" label={listing.roomName} description="The room on offer" />
      )}
      {homeSize !== '' && <ListRow icon="home-outline" label={homeSize} />}
      {listing.utilitiesCents !== null && (
        <ListRow
          icon="flash-outline"
          label={`About ${formatListingAmount(listing.utilitiesCents, countryCode)} a month for utilities`}
          description="The provider’s estimate, on top of the rent"
        />
      )}
      {depositCents > 0 ? (
        <ListRow
          icon="wallet-outline"
          label={`${formatListingAmount(depositCents, countryCode)} deposit per spot`}
          description="Refundable after your stay"
        />
      ) : (
        <ListRow icon="wallet-outline" label="No deposit" />
      )}
      <ListRow
        icon="key-outline"
        tone={isConsentMissing ? 'caution' : 'good'}
        label={landlordConsentLabels[landlordConsent].public}
        description={isConsentMissing ? 'Ask before you sign' : 'As stated by the provider'}
      />
    </ListGroup>
  );
}
