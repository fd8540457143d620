import { appendPerSpot, formatListingAmount } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { Card, KeyValueRow, Section } from '@/components/ui';
import type { DisplayedListing } from './displayed-listing';

export function ListingCosts({ listing }: { listing: DisplayedListing }): ReactElement {
  const { depositCents, utilitiesCents, utilitiesIncluded, countryCode } = listing;
  return (
    <Section title="Besides the rent">
      <Card variant="raised">
        {depositCents > 0 ? (
          <KeyValueRow
            label={appendPerSpot('Refundable deposit', listing)}
            value={formatListingAmount(depositCents, countryCode)}
          />
        ) : (
          <KeyValueRow label="Deposit" value="None" />
        )}
        {utilitiesIncluded && <KeyValueRow label="Utilities" value="Included" />}
        {utilitiesCents !== null && (
          <KeyValueRow
            label="Utilities a month"
            value={`About ${formatListingAmount(utilitiesCents, countryCode)}`}
          />
        )}
        <KeyValueRow label="Platform fee" value="None" valueColor="good" />
      </Card>
    </Section>
  );
}
