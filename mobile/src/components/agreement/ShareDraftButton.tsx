import type { ReactElement } from 'react';
import { SharePdfButton } from '@/components/booking/SharePdfButton';
import { AGREEMENT_TITLE } from '@/lib/documents/agreement-document';

export function ShareDraftButton({ buildHtml }: { buildHtml: () => string }): ReactElement {
  return (
    <SharePdfButton
      label="Share draft as PDF"
      documentName={`${AGREEMENT_TITLE} draft`}
      buildHtml={buildHtml}
    />
  );
}
