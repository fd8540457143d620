import { formatHousemateCount } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { PersonRow } from '@/components/booking/PersonRow';
import { ScoreSummary } from '@/components/discovery/ScoreSummary';
import { UserBadges } from '@/components/profile/UserBadges';
import { Card, Divider } from '@/components/ui';
import type { DisplayedListing } from './displayed-listing';

interface HouseholdCardProps {
  listing: DisplayedListing;
  onOpenProvider?: () => void;
}

function describeHousehold({ providerLivesHere, housemateCount }: DisplayedListing): string {
  const relation = providerLivesHere ? 'Lives here' : 'Listed this place';
  return housemateCount === null
    ? relation
    : `${relation} · ${formatHousemateCount(housemateCount)}`;
}

export function HouseholdCard({ listing, onOpenProvider }: HouseholdCardProps): ReactElement {
  const { provider, housemateFit } = listing;
  return (
    <Card role="group" aria-label="Who lives here">
      <PersonRow
        person={provider}
        description={describeHousehold(listing)}
        hasBadgeIcons={false}
        onPress={onOpenProvider}
      />
      <UserBadges badges={provider.badges} />
      {housemateFit !== null && (
        <>
          <Divider />
          <ScoreSummary
            title="Housemate fit"
            score={housemateFit}
            description="How your quiz compares with the people here, out of 100."
          />
        </>
      )}
    </Card>
  );
}
