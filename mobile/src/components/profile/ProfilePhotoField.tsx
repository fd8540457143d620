import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PhotoUploadNotices } from '@/components/photos/PhotoUploadNotices';
import { Avatar, Button, Icon, Spinner, SpringPressable } from '@/components/ui';
import type { PhotoUploads } from '@/hooks/usePhotoUploads';
import { canRetryUpload } from '@/lib/photo-uploads';
import { mergeClasses } from '@/theme/merge-classes';

export function ProfilePhotoField({ uploads }: { uploads: PhotoUploads }): ReactElement {
  const [photo] = uploads.photos;

  return (
    <>
      <View className="items-center">
        <SpringPressable
          aria-label={photo ? 'Change photo' : 'Add photo'}
          onPress={uploads.pickPhotos}
          className="rounded-full"
        >
          {/* An initial would be visible text that the accessible name lacks (WCAG 2.5.3). */}
          <Avatar name="" photoUrl={photo?.previewUri} size="extraLarge" />
          <View
            className={mergeClasses(
              'absolute -bottom-1 -right-1 h-11 w-11 items-center justify-center',
              'rounded-full border-4 border-page',
              uploads.hasFailed ? 'bg-bad' : 'bg-accent',
            )}
          >
            {uploads.isUploading ? (
              <Spinner color="on-accent" />
            ) : (
              <Icon name={uploads.hasFailed ? 'alert' : 'camera'} size={18} color="on-accent" />
            )}
          </View>
        </SpringPressable>
        {photo && (
          <View className="-mb-3 max-w-full flex-row flex-wrap justify-center">
            {canRetryUpload(photo) && (
              <Button
                label="Retry"
                variant="ghost"
                size="small"
                onPress={() => uploads.retryPhoto(photo)}
              />
            )}
            <Button
              label="Remove photo"
              variant="ghost"
              tone="neutral"
              size="small"
              onPress={() => uploads.removePhoto(photo)}
            />
          </View>
        )}
      </View>
      <PhotoUploadNotices uploads={uploads} />
    </>
  );
}
