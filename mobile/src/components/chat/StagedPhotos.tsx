import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { PhotoUploadNotices } from '@/components/photos/PhotoUploadNotices';
import { PhotoUploadTile } from '@/components/photos/PhotoUploadTile';
import type { PhotoUploads } from '@/hooks/usePhotoUploads';

export function StagedPhotos({ uploads }: { uploads: PhotoUploads }): ReactElement {
  return (
    <>
      <PhotoUploadNotices uploads={uploads} />
      {uploads.photos.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2"
        >
          {uploads.photos.map((photo) => (
            <PhotoUploadTile key={photo.id} uploads={uploads} photo={photo} className="h-24 w-24" />
          ))}
        </ScrollView>
      )}
    </>
  );
}
