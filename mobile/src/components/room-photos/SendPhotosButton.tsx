import type { ComponentProps, ReactElement } from 'react';
import { FieldError, SubmitButton } from '@/components/ui';
import type { PhotoUploads } from '@/hooks/usePhotoUploads';
import { describeFailedUploads } from '@/lib/photo-uploads';

interface SendPhotosButtonProps extends ComponentProps<typeof SubmitButton> {
  uploads: PhotoUploads;
}

/** Stays disabled until every picked photo is uploaded, so that none is dropped silently. */
export function SendPhotosButton({
  uploads,
  label,
  ...buttonProps
}: SendPhotosButtonProps): ReactElement {
  const { isUploading, hasFailed } = uploads;
  return (
    <>
      {hasFailed && <FieldError message={describeFailedUploads(uploads.photos)} />}
      <SubmitButton
        {...buttonProps}
        label={isUploading ? 'Uploading photos…' : label}
        isDisabled={isUploading || hasFailed}
      />
    </>
  );
}
