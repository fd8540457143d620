import type { ReactElement } from 'react';
import { DiscardDraftButton } from '@/components/listing-editor/DiscardDraftButton';
import { NewListingEditor } from '@/components/listing-editor/NewListingEditor';
import { Screen } from '@/components/ui';

export function NewListingScreen(): ReactElement {
  return (
    <Screen title="New listing" backHref="/my-listings" headerRight={<DiscardDraftButton />}>
      <NewListingEditor />
    </Screen>
  );
}
