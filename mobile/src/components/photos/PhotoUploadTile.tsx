import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Photo, ProgressBar, SpringPressable } from '@/components/ui';
import type { PhotoUploads } from '@/hooks/usePhotoUploads';
import { canRetryUpload, type PhotoUpload } from '@/lib/photo-uploads';
import { PhotoButton } from './PhotoButton';

const failureClassName =
  'absolute inset-0 items-center justify-center gap-1 rounded-control border-[1.5px] border-bad bg-bad-wash pt-3';

interface PhotoUploadTileProps {
  uploads: PhotoUploads;
  photo: PhotoUpload;
  /** Sets the size. */
  className: string;
  /** Further controls, positioned on top of the photo. */
  children?: ReactNode;
}

/** One picked photo with its progress or error mark, and buttons to retry and remove it. */
export function PhotoUploadTile({
  uploads,
  photo,
  className,
  children,
}: PhotoUploadTileProps): ReactElement {
  const photoNumber = uploads.photos.indexOf(photo) + 1;
  return (
    <View className={className}>
      <Photo
        url={photo.previewUri}
        label={`Photo ${photoNumber}`}
        className="absolute inset-0 rounded-control"
      />
      {photo.status === 'uploading' && (
        <View className="absolute inset-0 justify-center rounded-control bg-scrim px-3">
          <View className="rounded-full bg-page p-0.5">
            <ProgressBar label={`Uploading photo ${photoNumber}`} value={photo.progress} />
          </View>
        </View>
      )}
      {photo.status === 'failed' && photo.isPermanent && (
        <View className={failureClassName}>
          <Icon name="alert-circle" size={24} color="bad" />
          <AppText variant="label" color="bad" isFixedSize>
            Can’t use
          </AppText>
        </View>
      )}
      {canRetryUpload(photo) && (
        <SpringPressable
          aria-label={`Retry photo ${photoNumber}`}
          onPress={() => uploads.retryPhoto(photo)}
          className={failureClassName}
        >
          <Icon name="alert-circle" size={24} color="bad" />
          <AppText variant="label" color="bad" isFixedSize>
            Retry
          </AppText>
        </SpringPressable>
      )}
      {children}
      <PhotoButton
        icon="close"
        label={`Remove photo ${photoNumber}`}
        onPress={() => uploads.removePhoto(photo)}
        className="absolute right-0 top-0"
      />
    </View>
  );
}
