import { COUNTERPART, wordForRole, type ConditionPhotosInput } from '@semestay/contract/bookings';
import { coreRefusals } from '@semestay/contract/core';
import type { Context } from '../../context';
import {
  countBookingPhotos,
  insertBookingPhotos,
  type PhotoPurpose,
} from '../../queries/booking-photos';
import { createFieldRefusal } from '../../refusal-error';
import { attachOwnPhotos } from '../media/own-photos';
import { getPartyId, type PartyChange } from './steps/booking-change';
import { performAction, type BookingKey } from './steps/perform-action';
import { recordEvent } from './steps/record-event';

const MAX_PHOTOS_PER_PARTY = 36;

/** Adds the actor's own uploads to the booking for good. Returns how many were new to it. */
export async function attachPhotos(
  { context, transaction, booking, actor, at }: PartyChange,
  purpose: PhotoPurpose,
  urls: string[],
): Promise<number> {
  const mediaIds = await attachOwnPhotos(context, transaction, {
    ownerId: getPartyId(booking, actor),
    urls,
  });
  const photoSet = { bookingId: booking.id, purpose, addedBy: actor };
  const addedCount = await insertBookingPhotos(transaction, photoSet, mediaIds, at);
  if ((await countBookingPhotos(transaction, photoSet)) > MAX_PHOTOS_PER_PARTY) {
    const message = `You can add up to ${MAX_PHOTOS_PER_PARTY} photos to this record.`;
    throw createFieldRefusal(coreRefusals.invalidInput, 'photos', message);
  }
  return addedCount;
}

export function addConditionPhotos(
  context: Context,
  key: BookingKey,
  { phase, photos }: ConditionPhotosInput,
): Promise<void> {
  return performAction(context, key, `add_${phase}_photos`, async (change) => {
    const addedCount = await attachPhotos(change, phase, photos);
    if (addedCount === 0) return;
    const addition = `added ${addedCount === 1 ? 'a photo' : `${addedCount} photos`} of the room.`;
    await recordEvent(change, {
      title: phase === 'move_in' ? 'Move-in photos added' : 'Move-out photos added',
      text: wordForRole(change.actor, `You ${addition}`, `${COUNTERPART} ${addition}`),
      topic: 'update',
    });
  });
}
