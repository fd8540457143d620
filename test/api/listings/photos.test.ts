import { createHash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { limits } from '@semestay/contract/core';
import { toCardPhotoUrl } from '@semestay/contract/listings';
import { addDays } from 'date-fns/addDays';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { afterAll, describe, expect, test } from 'vitest';
import { eraseUserPhotos } from '../../../server/src/workflows/media/erase-photos';
import { createBooking } from '../../support/bookings';
import { createThread } from '../../support/chat';
import {
  buildPhotoForm,
  createListing,
  generatePhoto,
  heicHeader,
  uploadPhoto,
} from '../../support/listings';
import { sendMessage } from '../../support/socket-client';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);
const owner = await createUser(server);
const stranger = await createUser(server);

const postPhoto = (content) => owner.request('POST', '/media', buildPhotoForm(content));
const downloadPhoto = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
const fetchStatus = async (url) => (await fetch(url, { method: 'HEAD' })).status;
const removeSignature = (url) => url.split('?')[0];
const getMediaId = (url) => removeSignature(url).split('/').at(-1);
const createRedImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });
const advanceClock = (dayCount) => server.setClock(addDays(server.context.clock.now(), dayCount));

async function countFiles(url) {
  const fileNames = await readdir(server.mediaDirectory, { recursive: true });
  return fileNames.filter((fileName) => fileName.includes(getMediaId(url))).length;
}

describe('an upload', () => {
  test('is served upright and without metadata', async () => {
    const sidewaysPhoto = await createRedImage(300, 200)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '42/1 16/1 20/1' } })
      .jpeg()
      .toBuffer();
    const served = await downloadPhoto(await uploadPhoto(owner, sidewaysPhoto));
    const { width, height, exif, orientation } = await sharp(served).metadata();
    expect({ width, height, exif, orientation }).toEqual({ width: 200, height: 300 });
  });

  test.each([
    ['transparent PNG', (image) => image.ensureAlpha(0.5).png()],
    ['16-bit PNG', (image) => image.toColourspace('rgb16').png()],
    ['CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg()],
    ['WebP', (image) => image.webp()],
  ])('keeps the colour of a %s', async (_name, encode) => {
    const url = await uploadPhoto(owner, await encode(createRedImage(40, 30)).toBuffer());
    const { dominant } = await sharp(await downloadPhoto(url)).stats();
    expect(dominant.r).toBeGreaterThan(dominant.g + 100);
  });

  test('has a card variant under 100 kB, even when it is pure noise', async () => {
    const raw = { width: 1080, height: 1080, channels: 3 } as const;
    const noise = createHash('shake256', { outputLength: 1080 * 1080 * 3 }).digest();
    const url = await uploadPhoto(owner, await sharp(noise, { raw }).jpeg().toBuffer());
    const card = await downloadPhoto(toCardPhotoUrl(url));
    expect((await sharp(card).metadata()).size).toBeLessThan(100_000);
  });

  test("gives a listing a placeholder in its cover photo's colour", async () => {
    const cover = await uploadPhoto(owner, await createRedImage(40, 30).png().toBuffer());
    const { coverPlaceholder } = await createListing(owner, { photos: [cover] });
    const color = thumbHashToAverageRGBA(Buffer.from(coverPlaceholder, 'base64'));
    expect(color).toMatchObject({ r: expect.closeTo(1, 1), g: expect.closeTo(0, 1) });
  });

  test('of HEIC named .jpg is refused by the name of its format', async () => {
    expect(await postPhoto(heicHeader)).toMatchObject({
      status: 400,
      body: { reason: 'photo_format_unsupported', message: expect.stringContaining('HEIC') },
    });
  });

  test.each(['', 'plain text', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
    'of %j is refused',
    async (text) => {
      expect((await postPhoto(Buffer.from(text))).body.reason).toBe('photo_format_unsupported');
    },
  );

  test('that is truncated is refused', async () => {
    const photo = await generatePhoto();
    const response = await postPhoto(photo.subarray(0, photo.length / 2));
    expect(response.body.reason).toBe('photo_damaged');
  });

  test('without a file is refused', async () => {
    expect((await owner.request('POST', '/media', {})).body.reason).toBe('photo_missing');
  });

  test.each([
    [limits.photoBytes, 200],
    [limits.photoBytes + 1, 413],
  ])('of %i bytes gives %i', async (byteCount, expectedStatus) => {
    const paddedPhoto = Buffer.concat([await generatePhoto()], byteCount);
    expect((await postPhoto(paddedPhoto)).status).toBe(expectedStatus);
  });

  test.each([
    [5000, 200],
    [5001, 413],
  ])('of 10,000 × %i pixels gives %i', async (height, expectedStatus) => {
    const photo = await createRedImage(10_000, height).jpeg({ optimiseCoding: false }).toBuffer();
    expect((await postPhoto(photo)).status).toBe(expectedStatus);
  });
});

describe('a photo', () => {
  test('is served with its signature only, until it is published', async () => {
    const url = await uploadPhoto(owner);
    await createListing(owner, { photos: [url], status: 'draft' });
    expect([await fetchStatus(url), await fetchStatus(removeSignature(url))]).toEqual([200, 404]);
  });

  test("is not served with another photo's signature", async () => {
    const [url, otherUrl] = [await uploadPhoto(owner), await uploadPhoto(owner)];
    expect(await fetchStatus(removeSignature(url) + new URL(otherUrl).search)).toBe(404);
  });

  test('is public on a published listing', async () => {
    const url = await uploadPhoto(owner);
    await createListing(owner, { photos: [url] });
    expect(await fetchStatus(removeSignature(url))).toBe(200);
  });

  test('is public on a profile', async () => {
    const photoUrl = await uploadPhoto(owner);
    await owner.patch('/me', { photoUrl });
    expect(await fetchStatus(removeSignature(photoUrl))).toBe(200);
  });

  test('is private again after support takes its listing down', async () => {
    const { id, photos } = await createListing(owner, { photos: [await uploadPhoto(owner)] });
    await server.database.execute("SELECT support.take_down_listing($1, 'Copied ad')", [id]);
    expect(await fetchStatus(photos[0])).toBe(404);
  });

  test('is private again after it is removed from its listing', async () => {
    const { id, photos } = await createListing(owner, { photos: [await uploadPhoto(owner)] });
    await owner.patch(`/listings/${id}`, { photos: [] });
    expect(await fetchStatus(photos[0])).toBe(404);
  });

  test('gets no URL for a declined applicant once its listing is unpublished', async () => {
    const { path, tenant, listing } = await createBooking(server, {
      state: 'declined',
      provider: owner,
    });
    await owner.patch(`/listings/${listing.id}`, {
      status: 'draft',
      photos: [await uploadPhoto(owner)],
    });
    expect((await tenant.get(path)).listing.photoUrl).toBeNull();
  });

  test("cannot be put on someone else's listing", async () => {
    const photos = [await uploadPhoto(owner)];
    await expect(createListing(stranger, { photos })).rejects.toThrow('photo_not_owned');
  });

  test('gets no signed URL for a stranger', async () => {
    const mediaId = getMediaId(await uploadPhoto(owner));
    expect((await stranger.request('GET', `/media/${mediaId}/url`)).status).toBe(404);
  });
});

describe('a signed URL', () => {
  test('is stable, so that clients can cache it', async () => {
    const url = await uploadPhoto(owner);
    expect(await owner.get(`/media/${getMediaId(url)}/url`)).toMatchObject({ url });
  });

  test('expires within a day', async () => {
    const url = await uploadPhoto(owner);
    await advanceClock(1);
    expect(await fetchStatus(url)).toBe(404);
  });
});

describe('erasing', () => {
  test('removes an unused upload after 30 days and keeps a used one', async () => {
    const [unusedUrl, usedUrl] = [await uploadPhoto(owner), await uploadPhoto(owner)];
    await createListing(owner, { photos: [usedUrl], status: 'draft' });
    await advanceClock(31);
    expect([await countFiles(unusedUrl), await countFiles(usedUrl)]).toEqual([0, 2]);
  });

  test('removes a photo 30 days after its listing dropped it', async () => {
    const { id, photos } = await createListing(owner, { photos: [await uploadPhoto(owner)] });
    await advanceClock(10);
    await owner.patch(`/listings/${id}`, { photos: [] });
    await advanceClock(29);
    expect(await countFiles(photos[0])).toBe(2);
    await advanceClock(2);
    expect(await countFiles(photos[0])).toBe(0);
  });

  test('removes a replaced profile photo and keeps the new one', async () => {
    const [oldUrl, newUrl] = [await uploadPhoto(owner), await uploadPhoto(owner)];
    await owner.patch('/me', { photoUrl: oldUrl });
    await owner.patch('/me', { photoUrl: newUrl });
    await advanceClock(31);
    expect([await countFiles(oldUrl), await countFiles(newUrl)]).toEqual([0, 2]);
  });

  test('removes the photo of a refused message', async () => {
    const [photoUrl, blocker] = [await uploadPhoto(owner), await createUser(server)];
    const threadId = await createThread(server, owner, blocker);
    await blocker.post('/blocks', { userId: owner.id });
    await sendMessage(owner, threadId, '', { photoUrl });
    await advanceClock(31);
    expect(await countFiles(photoUrl)).toBe(0);
  });

  test('removes the photo of a message that repeats a clientId', async () => {
    const photoUrl = await uploadPhoto(owner);
    const threadId = await createThread(server, owner, stranger);
    const { clientId } = await sendMessage(owner, threadId, 'Hi');
    await sendMessage(owner, threadId, '', { clientId, photoUrl });
    await advanceClock(31);
    expect(await countFiles(photoUrl)).toBe(0);
  });

  async function sendPhotoMessage(photoUrl) {
    const threadId = await createThread(server, owner, stranger);
    await sendMessage(owner, threadId, '', { photoUrl });
  }

  async function addDisputePhoto(photoUrl) {
    const { path } = await createBooking(server, { state: 'disputed', provider: owner });
    await owner.post(`${path}/dispute/reply`, { details: 'It has one.', photos: [photoUrl] });
  }

  test.each([
    ['another listing', (url) => createListing(owner, { photos: [url], status: 'draft' })],
    ['the profile', (photoUrl) => owner.patch('/me', { photoUrl })],
    ['a message', sendPhotoMessage],
    ['a booking', addDisputePhoto],
  ])('keeps a dropped photo that %s still holds', async (_record, attachPhoto) => {
    const url = await uploadPhoto(owner);
    const { id } = await createListing(owner, { photos: [url] });
    await attachPhoto(url);
    await owner.patch(`/listings/${id}`, { photos: [] });
    await advanceClock(31);
    expect(await countFiles(url)).toBe(2);
  });

  test("removes the files of all of an account's photos", async () => {
    const user = await createUser(server);
    const { photos } = await createListing(user, { photos: [await uploadPhoto(user)] });
    await eraseUserPhotos(server.database, user.id);
    await server.runDueWork();
    expect(await countFiles(photos[0])).toBe(0);
  });
});

describe('support.reused_photos', async () => {
  const photo = await generatePhoto('original room', 1200, 900);
  const original = await createListing(owner, { photos: [await uploadPhoto(owner, photo)] });

  async function publishAndListFlags(provider, content) {
    const { id } = await createListing(provider, {
      photos: [await uploadPhoto(provider, content)],
    });
    await server.runDueWork();
    return server.database.queryRows('SELECT * FROM support.reused_photos WHERE listing_id = $1', [
      id,
    ]);
  }

  test("flags another provider's resized and recompressed copy", async () => {
    const copy = await sharp(photo).resize(400).jpeg({ quality: 30 }).toBuffer();
    expect(await publishAndListFlags(stranger, copy)).toMatchObject([
      { providerId: stranger.id, originalListingId: original.id, originalProviderId: owner.id },
    ]);
  });

  test('does not flag a different photo', async () => {
    expect(await publishAndListFlags(stranger, await generatePhoto('other room'))).toEqual([]);
  });

  test('does not flag a provider who reuses their own photo', async () => {
    const ownPhoto = await generatePhoto('own kitchen');
    await publishAndListFlags(owner, ownPhoto);
    expect(await publishAndListFlags(owner, ownPhoto)).toEqual([]);
  });
});
