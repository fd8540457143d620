import { listingEndpoints, type UploadedPhoto } from '@semestay/contract/listings';
import { isBrowser } from '../browser';
import { callEndpoint, httpClient } from './client';

const UPLOAD_TIMEOUT_MS = 120_000;

async function buildPhotoForm(uri: string): Promise<FormData> {
  const form = new FormData();
  // React Native's FormData streams a file from a descriptor, which the DOM types do not know.
  const file = isBrowser
    ? await (await fetch(uri)).blob()
    : ({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  form.append('file', file);
  return form;
}

interface PhotoUploadRequest {
  uri: string;
  signal: AbortSignal;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
}

export async function uploadPhoto({
  uri,
  signal,
  onProgress,
}: PhotoUploadRequest): Promise<UploadedPhoto> {
  const response = await httpClient.postForm<UploadedPhoto>(
    listingEndpoints.uploadPhoto.path,
    await buildPhotoForm(uri),
    {
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    },
  );
  return response.data;
}

/** A current URL for one of this account's uploads, whose signature may have expired. */
export async function renewPhotoUrl(url: string): Promise<string> {
  const id = new URL(url).pathname.replace(/.*\//, '');
  const photo = await callEndpoint('GET /media/:id/url', { params: { id } });
  return photo.url;
}
