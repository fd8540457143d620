import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, showErrorToast } from '@/components/ui';
import { sharePdf } from '@/lib/share-pdf';

interface SharePdfButtonProps {
  label?: string;
  documentName: string;
  buildHtml: () => string;
}

export function SharePdfButton({
  label = 'Share as PDF',
  documentName,
  buildHtml,
}: SharePdfButtonProps): ReactElement {
  const share = useMutation({
    mutationFn: () => sharePdf(buildHtml(), documentName),
    onError: showErrorToast,
  });
  return (
    <Button
      label={label}
      icon="share-outline"
      variant="outline"
      size="small"
      isLoading={share.isPending}
      onPress={share.mutate}
    />
  );
}
