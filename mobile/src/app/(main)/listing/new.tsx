import type { ReactElement } from 'react';
import { DiscardDraftButton } from '@/components/listing-editor/DiscardDraftButton';
import { NewListingEditor } from '@/components/listing-editor/NewListingEditor';
import { useRestoredDraft } from '@/components/listing-editor/useRestoredDraft';
import { QueryState, Screen, SkeletonPage } from '@/components/ui';

export default function NewListingScreen(): ReactElement {
  const query = useRestoredDraft();
  return (
    <Screen title="New listing" backHref="/my-listings" headerRight={<DiscardDraftButton />}>
      <QueryState query={query} skeleton={<SkeletonPage />}>
        {(draft) => <NewListingEditor draft={draft} />}
      </QueryState>
    </Screen>
  );
}
