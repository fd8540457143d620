import { useEffect } from 'react';
import { isUnavailableError } from '@/lib/api/errors';
import { renewPhotoUrl } from '@/lib/api/media';
import { createUploadedPhoto, replacePhoto, type PhotoUpload } from '@/lib/photo-uploads';
import { photoDrafts, updateDraftPhotos } from '@/store/photo-drafts';
import { usePhotoList, type PhotoUploads } from './usePhotoUploads';

/** A stored preview may be a file that the device has purged, or a URL whose signature expired. */
async function renewPreview(draftId: string, photo: PhotoUpload): Promise<void> {
  if (photo.status !== 'uploaded') return;
  const { id, previewUri } = photo;
  const storePhoto = (changedPhoto: PhotoUpload): void =>
    updateDraftPhotos(draftId, (photos) => replacePhoto(photos, changedPhoto));
  try {
    storePhoto({ ...createUploadedPhoto(await renewPhotoUrl(photo.url)), id });
  } catch (error) {
    if (!isUnavailableError(error)) return;
    const errorMessage = 'It waited too long in this draft. Remove the photo and add it again.';
    storePhoto({ id, previewUri, status: 'failed', errorMessage, isPermanent: true });
  }
}

/** Uploads that belong to a draft, and so outlive their screen, a restart and a sign-out. */
export function useDraftPhotoUploads(draftId: string, maxCount: number): PhotoUploads {
  useEffect(() => {
    for (const photo of photoDrafts.getDraft(draftId) ?? []) void renewPreview(draftId, photo);
  }, [draftId]);

  const photos = photoDrafts.useDraft(draftId) ?? [];
  return usePhotoList(maxCount, photos, (update) => updateDraftPhotos(draftId, update));
}
