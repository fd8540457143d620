import { randomUUID } from 'node:crypto';
import {
  bookingRoles,
  getBookingDeadline,
  getOtherRole,
  getTextForRole,
  joinSentences,
  replaceCounterpart,
  type BookingFacts,
  type BookingRole,
  type PartyText,
} from '@semestay/contract/bookings';
import { formatCardBody } from '@semestay/contract/chat';
import { insertBookingEvent, type EventWording } from '../../../queries/booking-events';
import type { LockedBooking } from '../../../queries/booking-locks';
import { notifyUser } from '../../alerts/notify-user';
import { referToListing, referToUser } from '../../alerts/text-references';
import { postBookingCard } from '../../chat/post-card';
import { getPartyId, type BookingChange } from './booking-change';

interface BookingAlert {
  title: PartyText;
  text: PartyText;
  /** An alert about a deadline or money also goes by mail or SMS. */
  topic: 'deadline' | 'money' | 'update';
  /** The screen that the alert opens, when it is not the booking's. */
  path?: string;
}

interface BookingEvent extends BookingAlert {
  /** Follows `text` in the alert and the chat card. It would go out of date on the timeline. */
  nextStep?: PartyText;
  /** The only party who sees the event. Unset when both do. */
  audience?: BookingRole;
}

/** "Payment due by May 3, 9:00 AM EDT." */
export function formatDeadline(deadline: { label: string; at: string }, timeZone: string): string {
  const time = new Date(deadline.at).toLocaleString('en-US', {
    timeZone,
    timeZoneName: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return `${deadline.label} ${time}.`;
}

/** The booking's deadline as a sentence, or an empty string when it has none. */
export function describeDeadline(booking: BookingFacts): string {
  const deadline = getBookingDeadline(booking);
  return deadline ? formatDeadline(deadline, booking.timeZone) : '';
}

function referToCounterpart(booking: LockedBooking, role: BookingRole): string {
  return referToUser(getPartyId(booking, getOtherRole(role)));
}

/** `text` as the party in `role` reads it, with a reference in place of COUNTERPART. */
export function addressText(booking: LockedBooking, role: BookingRole, text: PartyText): string {
  return replaceCounterpart(getTextForRole(text, role), referToCounterpart(booking, role));
}

function addressAlert(
  booking: LockedBooking,
  role: BookingRole,
  alert: BookingAlert,
): EventWording {
  return {
    title: addressText(booking, role, alert.title),
    text: addressText(booking, role, alert.text),
  };
}

/** The alert names the listing, and the other party where its own wording does not. */
export function alertParty(
  { context, transaction, booking }: BookingChange,
  role: BookingRole,
  key: string,
  alert: BookingAlert,
): Promise<void> {
  const { topic, path = `/booking/${booking.id}` } = alert;
  const { title, text } = addressAlert(booking, role, alert);
  const listing = referToListing(booking.listingId);
  const counterpart = referToCounterpart(booking, role);
  const isCounterpartNamed = title.includes(counterpart) || text.includes(counterpart);
  return notifyUser(context, transaction, {
    userId: getPartyId(booking, role),
    key: `booking:${booking.id}:${key}`,
    category: topic === 'money' ? 'money' : 'booking',
    title,
    body: isCounterpartNamed ? `${listing}: ${text}` : `${listing}, with ${counterpart}: ${text}`,
    path,
    hasDeadlineOrMoney: topic !== 'update',
  });
}

/**
 * Adds `event` to the timeline and alerts each party in its audience except the actor.
 * An event that both parties see also becomes a card in their chat.
 */
export async function recordEvent(change: BookingChange, event: BookingEvent): Promise<void> {
  const { context, transaction, booking, actor, at } = change;
  const readers = event.audience ? [event.audience] : bookingRoles;
  const wordings = readers.map((role) => [role, addressAlert(booking, role, event)] as const);
  await insertBookingEvent(transaction, booking.id, Object.fromEntries(wordings), at);
  const announcement = { ...event, text: joinSentences(event.text, event.nextStep ?? '') };
  if (!event.audience) {
    const isParty = actor === 'tenant' || actor === 'provider';
    await postBookingCard(context, transaction, {
      booking,
      actorId: isParty ? getPartyId(booking, actor) : null,
      cardBodies: Object.fromEntries(
        readers.map((role) => [
          getPartyId(booking, role),
          formatCardBody(addressAlert(booking, role, announcement)),
        ]),
      ),
    });
  }
  for (const role of readers) {
    if (role !== actor) await alertParty(change, role, `event:${randomUUID()}`, announcement);
  }
}
