import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showToast } from '@/components/ui';
import { getErrorMessage, isInvalidRequestError, isTransientError } from '@/lib/api/errors';
import { uploadPhoto } from '@/lib/api/media';
import { compressPhoto } from '@/lib/compress-photo';
import { pickPhotoUris } from '@/lib/photo-library';
import {
  createPickedPhoto,
  createUploadedPhoto,
  listUploadedUrls,
  replacePhoto,
  type PhotoUpload,
  type UploadState,
} from '@/lib/photo-uploads';
import { getSignOutSignal } from '@/lib/sign-out-signal';

const MAX_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 400;

export interface PhotoUploads {
  photos: PhotoUpload[];
  /** The URLs of the uploaded photos, in order. */
  urls: string[];
  maxCount: number;
  isUploading: boolean;
  hasFailed: boolean;
  isPermissionDenied: boolean;
  /** Opens the photo library. With a `maxCount` of 1, the picked photo replaces the current one. */
  pickPhotos: () => Promise<void>;
  retryPhoto: (photo: PhotoUpload) => Promise<void>;
  removePhoto: (photo: PhotoUpload) => void;
  movePhoto: (photo: PhotoUpload, toIndex: number) => void;
  /** Replaces the list with photos that are already uploaded. */
  resetPhotos: (urls?: string[]) => void;
}

interface PhotoUploadOptions {
  maxCount: number;
  initialUrls?: string[];
}

type PhotoListUpdate = (photos: PhotoUpload[]) => PhotoUpload[];

/** Uploads that end with their screen. A draft's are kept by useDraftPhotoUploads. */
export function usePhotoUploads({ maxCount, initialUrls = [] }: PhotoUploadOptions): PhotoUploads {
  const [photos, setPhotos] = useState(() => initialUrls.map(createUploadedPhoto));
  return usePhotoList(maxCount, photos, setPhotos);
}

/** Picks, compresses and uploads photos. An upload is retried three times, then marked as failed. */
export function usePhotoList(
  maxCount: number,
  photos: PhotoUpload[],
  setPhotos: (update: PhotoListUpdate) => void,
): PhotoUploads {
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  // A scope runs its mutations in turn, so only one full-size photo is decoded at a time.
  const compression = useMutation({ mutationFn: compressPhoto, scope: { id: 'compression' } });
  const upload = useMutation({
    mutationFn: uploadPhoto,
    retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
    retryDelay: (retryCount) => FIRST_RETRY_DELAY_MS * 2 ** retryCount,
  });

  async function sendPhoto({ id, previewUri }: PhotoUpload): Promise<void> {
    function setUploadState(state: UploadState): void {
      setPhotos((current) => replacePhoto(current, { id, previewUri, ...state }));
    }
    const onProgress = (progress: number): void =>
      setUploadState({ status: 'uploading', progress });

    // An upload that waits for its turn or a retry must not leave as the next account.
    const signal = getSignOutSignal();
    onProgress(0);
    try {
      // A file that the device cannot decode goes as it is, and the server names its format.
      const uri = await compression.mutateAsync(previewUri).catch(() => previewUri);
      const { url } = await upload.mutateAsync({ uri, signal, onProgress });
      setUploadState({ status: 'uploaded', url });
    } catch (error) {
      const isPermanent = isInvalidRequestError(error);
      setUploadState({ status: 'failed', errorMessage: getErrorMessage(error), isPermanent });
    }
  }

  async function pickPhotos(): Promise<void> {
    const isReplacing = maxCount === 1;
    const freeCount = isReplacing ? 1 : maxCount - photos.length;
    const showLimit = (): void => showToast(`You can add up to ${maxCount} photos.`, 'caution');
    if (freeCount <= 0) return showLimit();

    const uris = await pickPhotoUris(freeCount).catch(() => {
      showToast('That couldn’t be opened as a photo. Try another one.', 'bad');
      return [];
    });
    setIsPermissionDenied(uris === 'denied');
    if (uris === 'denied' || uris.length === 0) return;
    if (uris.length > freeCount) showLimit();

    const pickedPhotos = uris.slice(0, freeCount).map(createPickedPhoto);
    setPhotos((current) => (isReplacing ? pickedPhotos : [...current, ...pickedPhotos]));
    await Promise.all(pickedPhotos.map(sendPhoto));
  }

  function movePhoto({ id }: PhotoUpload, toIndex: number): void {
    setPhotos((current) => {
      const reordered = current.filter((photo) => photo.id !== id);
      reordered.splice(toIndex, 0, ...current.filter((photo) => photo.id === id));
      return reordered;
    });
  }

  return {
    photos,
    urls: listUploadedUrls(photos),
    maxCount,
    isUploading: photos.some((photo) => photo.status === 'uploading'),
    hasFailed: photos.some((photo) => photo.status === 'failed'),
    isPermissionDenied,
    pickPhotos,
    retryPhoto: sendPhoto,
    removePhoto: ({ id }) => setPhotos((current) => current.filter((photo) => photo.id !== id)),
    movePhoto,
    resetPhotos: (urls = []) => setPhotos(() => urls.map(createUploadedPhoto)),
  };
}
