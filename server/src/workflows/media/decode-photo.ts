import { limits } from '@semestay/contract/core';
import { listingRefusals } from '@semestay/contract/listings';
import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';
import sharp, { type OutputInfo } from 'sharp';
import { RefusalError } from '../../refusal-error';

const MAX_EDGE_PIXELS = 1600;
const DECODABLE_FORMATS = new Set(['jpg', 'png', 'apng', 'webp', 'gif']);

// Each photo is decoded once, so the cache of libvips would only hold on to memory.
sharp.cache(false);

/** The path of a photo file, or its content. */
export type PhotoSource = string | Buffer;

export interface Pixels {
  data: Buffer;
  info: OutputInfo;
}

async function assertDecodableFormat(source: PhotoSource): Promise<void> {
  const fileType = await (typeof source === 'string'
    ? fileTypeFromFile(source)
    : fileTypeFromBuffer(source));
  if (!fileType) throw new RefusalError(listingRefusals.photoFormatUnsupported);
  if (!DECODABLE_FORMATS.has(fileType.ext)) {
    throw new RefusalError(listingRefusals.photoFormatUnsupported, {
      message: `We cannot read ${fileType.ext.toUpperCase()} files. Use a JPEG, PNG or WebP photo.`,
    });
  }
}

async function decodePixels(source: PhotoSource): Promise<Pixels> {
  await assertDecodableFormat(source);
  const { width, height } = await sharp(source, { limitInputPixels: false }).metadata();
  if (width * height > limits.photoPixels) throw new RefusalError(listingRefusals.photoTooLarge);

  // Some phone cameras write JPEGs that decode with a harmless warning.
  return sharp(source, { failOn: 'error' })
    .rotate()
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/** The photo's pixels: upright, scaled down and without metadata. */
export async function decodePhoto(source: PhotoSource): Promise<Pixels> {
  try {
    return await decodePixels(source);
  } catch (error) {
    throw error instanceof RefusalError ? error : new RefusalError(listingRefusals.photoDamaged);
  }
}
