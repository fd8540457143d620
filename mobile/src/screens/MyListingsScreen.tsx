import { listingGroupSchema } from '@semestay/contract/listings';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { openNewListing, OwnListingList } from '@/components/listing/OwnListingList';
import { Button, SegmentedTabs, TabScreen } from '@/components/ui';
import { useOwnListingCounts } from '@/lib/api/listings';

const groupParamSchema = listingGroupSchema.catch('published');

export function MyListingsScreen(): ReactElement {
  const group = groupParamSchema.parse(useLocalSearchParams().group);
  const counts = useOwnListingCounts().data;
  return (
    <TabScreen
      title="My Listings"
      headerRight={<Button label="New" icon="add" size="small" onPress={openNewListing} />}
    >
      <SegmentedTabs
        tabs={[
          { value: 'published', label: 'Published', count: counts?.published },
          { value: 'draft', label: 'Drafts', count: counts?.draft },
          { value: 'archived', label: 'Archived', count: counts?.archived },
        ]}
        value={group}
        onChange={(value) => router.setParams({ group: value })}
      />
      <OwnListingList key={group} group={group} />
    </TabScreen>
  );
}
