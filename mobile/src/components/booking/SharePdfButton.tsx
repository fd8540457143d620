import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, showErrorToast } from '@/components/ui';
import { sharePdf } from '@/lib/share-pdf';

interface SharePdfButtonProps {
  documentName: string;
  buildHtml: () => string;
}

export function SharePdfButton({ documentName, buildHtml }: SharePdfButtonProps): ReactElement {
  const share = useMutation({
    mutationFn: () => sharePdf(buildHtml(), documentName),
    onError: showErrorToast,
  });
  return (
    <Button
      label="Share as PDF"
      icon="share-outline"
      variant="outline"
      size="small"
      isLoading={share.isPending}
      onPress={share.mutate}
    />
  );
}
