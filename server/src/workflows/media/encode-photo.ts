import type { PhotoSize } from '@semestay/contract/listings';
import sharp, { type Sharp } from 'sharp';
import computePhash from 'sharp-phash';
import { rgbaToThumbHash } from 'thumbhash';
import type { Pixels } from './decode-photo';

const FULL_JPEG_QUALITY = 82;
const CARD_WEBP_QUALITY = 68;
const CARD_EDGE_PIXELS = 1080;
const CARD_MAX_BYTES = 100_000;
const CARD_SHRINK_FACTOR = 0.75;
const THUMBNAIL_EDGE_PIXELS = 64;

export interface EncodedPhoto {
  files: Record<PhotoSize, Buffer>;
  placeholder: string;
  perceptualHash: string | null;
}

/** Unlike sharp's `clone`, this does not copy the megabytes of `data` on the main thread. */
function createPipeline({ data, info: { width, height, channels } }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

function scaleDown(pixels: Pixels, edgePixels: number): Sharp {
  return createPipeline(pixels).resize(edgePixels, edgePixels, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

/** Shrinks the photo until it is under `CARD_MAX_BYTES`. */
async function encodeCard(pixels: Pixels, edgePixels = CARD_EDGE_PIXELS): Promise<Buffer> {
  const content = await scaleDown(pixels, edgePixels)
    .webp({ quality: CARD_WEBP_QUALITY, effort: 2 })
    .toBuffer();
  if (content.length < CARD_MAX_BYTES) return content;
  return encodeCard(pixels, Math.round(edgePixels * CARD_SHRINK_FACTOR));
}

async function computePlaceholder(pixels: Pixels): Promise<string> {
  const { data, info } = await scaleDown(pixels, THUMBNAIL_EDGE_PIXELS)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Null for a blank photo, which would match every other blank photo. */
async function computePerceptualHash(pixels: Pixels): Promise<string | null> {
  const { data, info } = await createPipeline(pixels)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const isBlank = new Set(data).size < 4;
  return isBlank ? null : computePhash(data, { raw: info });
}

export async function encodePhoto(pixels: Pixels): Promise<EncodedPhoto> {
  return {
    files: {
      full: await createPipeline(pixels).jpeg({ quality: FULL_JPEG_QUALITY }).toBuffer(),
      card: await encodeCard(pixels),
    },
    placeholder: await computePlaceholder(pixels),
    perceptualHash: await computePerceptualHash(pixels),
  };
}
