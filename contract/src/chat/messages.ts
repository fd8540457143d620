import { z } from 'zod';
import { createTextSchema, instantSchema } from '../core';

const MESSAGE_MAX_LENGTH = 2000;

export const messageBodySchema = createTextSchema({ maxLength: MESSAGE_MAX_LENGTH });

/** `erased` is a message whose sender deleted their account. */
const messageKindSchema = z.enum(['text', 'photo', 'listing', 'booking', 'viewing', 'erased']);
export type MessageKind = z.infer<typeof messageKindSchema>;

/** The server writes a card, worded for each member, and sends an alert with it. */
export function isCardKind(kind: MessageKind): boolean {
  return kind === 'booking' || kind === 'viewing';
}

const safetyNoticeSchema = z.enum(['outside_payment', 'sign_in_code']);
export type SafetyNotice = z.infer<typeof safetyNoticeSchema>;

export const messageSchema = z.object({
  id: z.uuid(),
  threadId: z.uuid(),
  /** The 1-based position in the thread. A skipped value means a missed message. */
  sequence: z.int(),
  kind: messageKindSchema,
  /** Null on a booking card that a deadline or support caused. */
  senderId: z.uuid().nullable(),
  /** Null on a booking card. */
  clientId: z.guid().nullable(),
  body: z.string(),
  photoUrl: z.string().nullable(),
  /** Present when `kind` is `listing`. */
  listingId: z.uuid().optional(),
  /** Present when `kind` is `booking`. */
  bookingId: z.uuid().optional(),
  /** Sent to the recipient only. */
  safetyNotice: safetyNoticeSchema.optional(),
  sentAt: instantSchema,
  /** The sender, and each member who has read up to this message. */
  readBy: z.array(z.uuid()),
});
export type Message = z.infer<typeof messageSchema>;

/** The kind of a user's message, given its photo (an id or a URL) and its shared listing. */
export function getMessageKind(photo?: string | null, listingId?: string | null): MessageKind {
  if (photo) return 'photo';
  return listingId ? 'listing' : 'text';
}
