import type { Listing } from '@semestay/contract/listings';
import type { ReactElement, ReactNode } from 'react';
import { PhotoUploadGrid } from '@/components/photos/PhotoUploadGrid';
import { ErrorNotice, ScrollBody, Section } from '@/components/ui';
import { DetailsStep } from './DetailsStep';
import { PlaceStep } from './PlaceStep';
import { PreviewStep } from './PreviewStep';
import { PriceStep } from './PriceStep';
import { RulesStep } from './RulesStep';
import type { ListingEditor } from './useListingEditor';

interface EditorBodyProps {
  editor: ListingEditor;
  savedListing?: Listing;
  actions: ReactNode;
}

export function EditorBody({ editor, savedListing, actions }: EditorBodyProps): ReactElement {
  const { form, step } = editor;
  const footer = (
    <>
      <ErrorNotice error={editor.saveError} />
      {actions}
    </>
  );
  return (
    // The key scrolls each step to its top.
    <ScrollBody key={step.name} footer={footer}>
      <Section title={step.title} description={step.description} />
      {step.name === 'place' && <PlaceStep form={form} />}
      {step.name === 'price' && <PriceStep form={form} />}
      {step.name === 'details' && <DetailsStep form={form} />}
      {step.name === 'rules' && <RulesStep form={form} />}
      {step.name === 'photos' && <PhotoUploadGrid uploads={editor.uploads} isOrdered />}
      {step.name === 'preview' && <PreviewStep editor={editor} savedListing={savedListing} />}
    </ScrollBody>
  );
}
