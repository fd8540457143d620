import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DigestSwitch } from '@/components/saved/DigestSwitch';
import { SavedSearchCard } from '@/components/saved/SavedSearchCard';
import { ConfirmSheet, EmptyState, Screen } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { deleteSavedSearch, useSavedSearches } from '@/lib/api/saved-searches';

export function SavedSearchesScreen(): ReactElement {
  const query = useSavedSearches();
  const [deletionTargetId, setDeletionTargetId] = useState<string>();

  return (
    <Screen title="Saved searches" backHref="/profile">
      <PagedList
        query={query}
        header={query.data?.length ? <DigestSwitch /> : undefined}
        getKey={(search) => search.id}
        renderItem={(search) => (
          <SavedSearchCard search={search} onDelete={() => setDeletionTargetId(search.id)} />
        )}
        empty={
          <EmptyState
            illustration="bell"
            title="No saved searches"
            message="Choose a city in the Swipe filters and tap “Alert me about new places” to hear about them first."
            action={{ label: 'Start a search', onPress: () => router.dismissTo('/') }}
          />
        }
      />
      <ConfirmSheet
        isOpen={deletionTargetId !== undefined}
        onClose={() => setDeletionTargetId(undefined)}
        title="Delete this search?"
        message="You’ll stop getting alerts for it."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => deletionTargetId && deleteSavedSearch(deletionTargetId)}
      />
    </Screen>
  );
}
