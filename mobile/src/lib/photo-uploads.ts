import { toCardPhotoUrl } from '@semestay/contract/schemaless';
import { randomUUID } from 'expo-crypto';

export type UploadState =
  | { status: 'uploading'; progress: number }
  | { status: 'uploaded'; url: string }
  /** `isPermanent` means that a retry of the same file would fail too. */
  | { status: 'failed'; errorMessage: string; isPermanent?: boolean };

export type PhotoUpload = { id: string; previewUri: string } & UploadState;

export function createUploadedPhoto(url: string): PhotoUpload {
  return { id: randomUUID(), previewUri: toCardPhotoUrl(url), status: 'uploaded', url };
}

export function createPickedPhoto(uri: string): PhotoUpload {
  return { id: randomUUID(), previewUri: uri, status: 'uploading', progress: 0 };
}

export function canRetryUpload(photo: PhotoUpload): boolean {
  return photo.status === 'failed' && !photo.isPermanent;
}

/** Says what to do about the failed uploads among `photos`. */
export function describeFailedUploads(photos: PhotoUpload[]): string {
  const action = photos.some(canRetryUpload) ? 'Retry or remove' : 'Remove';
  const failureCount = photos.filter((photo) => photo.status === 'failed').length;
  return `${action} the ${failureCount === 1 ? 'photo' : 'photos'} that didn’t upload.`;
}

/** Has no effect once the photo with that id has been removed. */
export function replacePhoto(photos: PhotoUpload[], changedPhoto: PhotoUpload): PhotoUpload[] {
  return photos.map((photo) => (photo.id === changedPhoto.id ? changedPhoto : photo));
}

export function listUploadedUrls(photos: PhotoUpload[] = []): string[] {
  return photos.flatMap((photo) => (photo.status === 'uploaded' ? [photo.url] : []));
}

export function hasPhotoChanges(photos: PhotoUpload[], savedUrls: string[]): boolean {
  return photos.length !== savedUrls.length || listUploadedUrls(photos).join() !== savedUrls.join();
}
