import { z } from 'zod';
import { instantSchema, userSummarySchema } from '../core';
import { messageSchema } from './messages';

export const threadSchema = z.object({
  id: z.uuid(),
  memberIds: z.array(z.uuid()).length(2),
  listingId: z.uuid().nullable(),
  lastMessageAt: instantSchema,
  counterpart: userSummarySchema,
  /** Null for a roommate match, and once the listing is taken down. */
  listing: z
    .object({
      id: z.uuid(),
      title: z.string(),
      priceCents: z.int(),
      spotsTotal: z.int(),
      countryCode: z.string(),
      photoUrl: z.string().nullable(),
      isPublished: z.boolean(),
    })
    .nullable(),
  /** The members' latest booking of the listing. */
  bookingId: z.uuid().nullable(),
  /** False after an unmatch or a block, and once the counterpart is deleted or suspended. */
  canSend: z.boolean(),
  /** Whether the caller is the listing's provider. */
  isProvider: z.boolean(),
});
export type Thread = z.infer<typeof threadSchema>;

export const inboxThreadSchema = z.object({
  id: z.uuid(),
  counterpart: userSummarySchema.omit({ badges: true }),
  listingId: z.uuid().nullable(),
  listingTitle: z.string().nullable(),
  lastMessage: messageSchema
    .pick({ id: true, kind: true, senderId: true, body: true, sentAt: true })
    .nullable(),
  lastMessageAt: instantSchema,
  unreadCount: z.int(),
});
export type InboxThread = z.infer<typeof inboxThreadSchema>;
