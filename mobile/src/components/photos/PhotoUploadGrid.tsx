import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Badge, FontScaleLimit, Icon, SpringPressable } from '@/components/ui';
import type { PhotoUploads } from '@/hooks/usePhotoUploads';
import type { PhotoUpload } from '@/lib/photo-uploads';
import { PhotoButton } from './PhotoButton';
import { PhotoUploadNotices } from './PhotoUploadNotices';
import { PhotoUploadTile } from './PhotoUploadTile';

interface OrderControlsProps {
  uploads: PhotoUploads;
  photo: PhotoUpload;
  index: number;
}

function OrderControls({ uploads, photo, index }: OrderControlsProps): ReactElement {
  return (
    <>
      {index === 0 ? (
        <FontScaleLimit>
          <Badge label="Cover" tone="onPhoto" className="absolute bottom-2.5 left-2" />
        </FontScaleLimit>
      ) : (
        <PhotoButton
          icon="arrow-back"
          label={`Move photo ${index + 1} earlier`}
          onPress={() => uploads.movePhoto(photo, index - 1)}
          className="absolute bottom-0 left-0"
        />
      )}
      {index < uploads.photos.length - 1 && (
        <PhotoButton
          icon="arrow-forward"
          label={`Move photo ${index + 1} later`}
          onPress={() => uploads.movePhoto(photo, index + 1)}
          className="absolute bottom-0 right-0"
        />
      )}
    </>
  );
}

interface PhotoUploadGridProps {
  uploads: PhotoUploads;
  /** Marks the first photo as the cover and adds buttons that change the order. */
  isOrdered?: boolean;
}

export function PhotoUploadGrid({ uploads, isOrdered }: PhotoUploadGridProps): ReactElement {
  const { photos, maxCount } = uploads;
  return (
    <View className="gap-3">
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <View key={photo.id} className="w-1/2 p-1">
            <PhotoUploadTile uploads={uploads} photo={photo} className="min-h-36 grow">
              {isOrdered && photo.status !== 'failed' && (
                <OrderControls uploads={uploads} photo={photo} index={index} />
              )}
            </PhotoUploadTile>
          </View>
        ))}
        {photos.length < maxCount && (
          <View className={photos.length === 0 ? 'w-full p-1' : 'w-1/2 p-1'}>
            <SpringPressable
              onPress={uploads.pickPhotos}
              className="min-h-36 items-center justify-center gap-1 rounded-control border-[1.5px] border-dashed border-accent bg-accent-wash p-2"
            >
              <Icon name="images-outline" size={28} color="accent" />
              <AppText variant="label" color="accent" className="text-center">
                Add photos
              </AppText>
              <AppText variant="caption" color="muted">
                {photos.length} of {maxCount}
              </AppText>
            </SpringPressable>
          </View>
        )}
      </View>
      <PhotoUploadNotices uploads={uploads} />
    </View>
  );
}
