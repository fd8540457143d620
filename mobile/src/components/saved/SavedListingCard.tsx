import type { SavedListing } from '@semestay/contract/discovery';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DatesAndLocation } from '@/components/discovery/DatesAndLocation';
import { describeLocation } from '@/components/discovery/listing-wording';
import { formatAvailability } from '@/components/listing/listing-availability';
import { ListingRow } from '@/components/listing/ListingRow';
import { Card, Chip, IconButton, SpringPressable } from '@/components/ui';
import { useToday } from '@/lib/api/server-info';
import { useListingFilters } from '@/store/deck-filters';
import { ChangeBadges } from './ChangeBadges';

interface SavedListingCardProps {
  listing: SavedListing;
  isSelected: boolean;
  onToggleSelection: () => void;
  onRemove: () => void;
}

export function SavedListingCard({
  listing,
  isSelected,
  onToggleSelection,
  onRemove,
}: SavedListingCardProps): ReactElement {
  const today = useToday();
  const filters = useListingFilters();
  return (
    <Card role="group" aria-label={listing.title}>
      <SpringPressable onPress={() => router.push(`/listing/${listing.id}`)}>
        <ListingRow title={listing.title} photoUrl={listing.photos[0]} pricing={listing}>
          <ChangeBadges listing={listing} />
        </ListingRow>
        <DatesAndLocation
          dates={formatAvailability(listing, today)}
          location={describeLocation(listing, filters)}
        />
      </SpringPressable>
      <View className="flex-row items-center justify-between gap-2">
        <Chip label="Compare" icon="add" isSelected={isSelected} onPress={onToggleSelection} />
        <IconButton
          icon="heart"
          label="Remove from Saved"
          tone="accent"
          size="small"
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}
