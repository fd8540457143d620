import { createHash } from 'node:crypto';
import sharp from 'sharp';
import type { ApiClient } from './api-client';

/** A request with only the fields that every client sends. */
export const listingInput = {
  title: 'Sunny room near campus',
  description: 'A bright room in a quiet house.',
  addressLine: '412 Hill Street',
  city: 'Ann Arbor, MI',
  roomType: 'private',
  priceCents: 950_00,
  depositCents: 500_00,
  availableFrom: '2027-05-01',
  availableTo: '2028-04-30',
  spotsTotal: 1,
  photos: [],
  status: 'active',
};

export function createListing(provider: ApiClient, overrides: Record<string, unknown> = {}) {
  return provider.post('/listings', { ...listingInput, ...overrides });
}

let photoCount = 0;

/** A JPEG of soft colour patches. Each `seed` gives another picture. */
export function generatePhoto(seed = `photo ${photoCount++}`, width = 320, height = 240) {
  const raw = { width: 8, height: 6, channels: 3 } as const;
  const pixels = createHash('shake256', { outputLength: raw.width * raw.height * raw.channels })
    .update(seed)
    .digest();
  return sharp(pixels, { raw }).resize(width, height, { fit: 'fill' }).jpeg().toBuffer();
}

export function buildPhotoForm(content: Buffer, fileName = 'photo.jpg') {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(content)], { type: 'image/jpeg' }), fileName);
  return form;
}

/** Uploads `content`, or a new picture, and returns its URL. */
export async function uploadPhoto(user: ApiClient, content?: Buffer): Promise<string> {
  const { url } = await user.post('/media', buildPhotoForm(content ?? (await generatePhoto())));
  return url;
}

/** The first bytes of a HEIC file, by which its format is recognised. */
export const heicHeader = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
