import type { ReactElement } from 'react';
import { PermissionNotice } from '@/components/permissions/PermissionNotice';
import { Notice } from '@/components/ui';
import type { PhotoUploads } from '@/hooks/usePhotoUploads';

/** Says why picking or uploading failed. It renders nothing while all is well. */
export function PhotoUploadNotices({ uploads }: { uploads: PhotoUploads }): ReactElement {
  const [firstFailure, ...otherFailures] = uploads.photos.filter(
    (photo) => photo.status === 'failed',
  );
  const subject = otherFailures.length === 0 ? 'A photo' : `${otherFailures.length + 1} photos`;
  return (
    <>
      {uploads.isPermissionDenied && <PermissionNotice permission="photos" />}
      {firstFailure && (
        <Notice tone="bad" title={`${subject} didn’t upload`} message={firstFailure.errorMessage} />
      )}
    </>
  );
}
