import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ListRow, showErrorToast, Spinner } from '@/components/ui';
import { downloadMyData } from '@/lib/api/account-settings';

export function DownloadDataRow(): ReactElement {
  const download = useMutation({ mutationFn: downloadMyData, onError: showErrorToast });
  return (
    <ListRow
      icon="download-outline"
      tone="note"
      label="Download my data"
      description="Your whole account in one file"
      trailing={download.isPending && <Spinner />}
      onPress={() => !download.isPending && download.mutate()}
    />
  );
}
