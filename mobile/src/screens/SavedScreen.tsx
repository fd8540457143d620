import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SavedListings } from '@/components/saved/SavedListings';
import { IconButton, Screen } from '@/components/ui';

export function SavedScreen(): ReactElement {
  const searchesButton = (
    <IconButton
      icon="notifications-outline"
      label="Saved searches"
      onPress={() => router.push('/searches')}
    />
  );
  return (
    <Screen title="Saved" headerRight={searchesButton}>
      <SavedListings />
    </Screen>
  );
}
