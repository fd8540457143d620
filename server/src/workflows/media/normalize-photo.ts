import { limits } from '@semestay/contract/core';
import { listingRefusals } from '@semestay/contract/listings';
import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { RefusalError } from '../../refusal-error';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 82;
const DECODABLE_FORMATS = new Set(['jpg', 'png', 'apng', 'webp', 'gif']);

// No photo comes twice, so the cache of libvips would only hold on to memory.
sharp.cache(false);

/** The path of a photo file, or its content. */
export type PhotoSource = string | Buffer;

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

async function convertToJpeg(source: PhotoSource): Promise<Buffer> {
  await assertDecodableFormat(source);
  const { width, height } = await sharp(source, { limitInputPixels: false }).metadata();
  if (width * height > limits.photoPixels) throw new RefusalError(listingRefusals.photoTooLarge);

  // Some phone cameras write JPEGs that decode with a harmless warning.
  return sharp(source, { failOn: 'error' })
    .rotate()
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/**
 * The photo as a JPEG: upright, scaled down and without metadata. Its pixels stay inside libvips,
 * because a Buffer of their size sets off a full garbage collection.
 */
export async function normalizePhoto(source: PhotoSource): Promise<Buffer> {
  try {
    return await convertToJpeg(source);
  } catch (error) {
    throw error instanceof RefusalError ? error : new RefusalError(listingRefusals.photoDamaged);
  }
}
