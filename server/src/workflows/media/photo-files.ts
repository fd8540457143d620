import type { PhotoSize } from '@semestay/contract/listings';

const FILE_SUFFIXES: Record<PhotoSize, string> = { full: '.jpg', card: '.card.webp' };

export function getPhotoFileKey(mediaId: string, size: PhotoSize): string {
  return mediaId + FILE_SUFFIXES[size];
}
