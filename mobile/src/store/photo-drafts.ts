import { createUploadedPhoto, type PhotoUpload } from '@/lib/photo-uploads';
import { createDraftStore } from './draft-store';
import { addSignOutListener } from './session';

/** Neither a picked file nor its upload is sure to outlast the app. */
function restorePhoto(photo: PhotoUpload): PhotoUpload {
  if (photo.status === 'uploaded') return createUploadedPhoto(photo.url);
  if (photo.status === 'failed') return photo;
  const errorMessage = 'The upload was interrupted. Retry, or remove the photo and add it again.';
  return { id: photo.id, previewUri: photo.previewUri, status: 'failed', errorMessage };
}

/** The photos of each draft. Their uploads go on after the draft's screen has closed. */
export const photoDrafts = createDraftStore<PhotoUpload[]>({
  name: 'semestay.photo-drafts',
  version: 1,
  restoreDraft: (photos) => photos.map(restorePhoto),
});

export function updateDraftPhotos(
  draftId: string,
  update: (photos: PhotoUpload[]) => PhotoUpload[],
): void {
  const photos = update(photoDrafts.getDraft(draftId) ?? []);
  photoDrafts.setDraft(draftId, photos.length > 0 ? photos : undefined);
}

// A sign-out interrupts uploads just as a restart does.
addSignOutListener(photoDrafts.loadDrafts);
