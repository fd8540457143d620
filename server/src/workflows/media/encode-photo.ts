import type { PhotoSize } from '@semestay/contract/listings';
import sharp, { type Sharp } from 'sharp';
import computePhash from 'sharp-phash';
import { rgbaToThumbHash } from 'thumbhash';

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

function scaleDown(jpeg: Buffer, edgePixels: number): Sharp {
  return sharp(jpeg).resize(edgePixels, edgePixels, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

/** Shrinks the photo until it is under `CARD_MAX_BYTES`. */
async function encodeCard(jpeg: Buffer, edgePixels = CARD_EDGE_PIXELS): Promise<Buffer> {
  const content = await scaleDown(jpeg, edgePixels)
    .webp({ quality: CARD_WEBP_QUALITY, effort: 2 })
    .toBuffer();
  if (content.length < CARD_MAX_BYTES) return content;
  return encodeCard(jpeg, Math.round(edgePixels * CARD_SHRINK_FACTOR));
}

async function computePlaceholder(jpeg: Buffer): Promise<string> {
  const { data, info } = await scaleDown(jpeg, THUMBNAIL_EDGE_PIXELS)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Null for a blank photo, which would match every other blank photo. */
async function computePerceptualHash(jpeg: Buffer): Promise<string | null> {
  const { data, info } = await sharp(jpeg)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const isBlank = new Set(data).size < 4;
  return isBlank ? null : computePhash(data, { raw: info });
}

export async function encodePhoto(jpeg: Buffer): Promise<EncodedPhoto> {
  return {
    files: { full: jpeg, card: await encodeCard(jpeg) },
    placeholder: await computePlaceholder(jpeg),
    perceptualHash: await computePerceptualHash(jpeg),
  };
}
