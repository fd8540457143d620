import { z } from 'zod';
import { idSchema, photoUrlSchema } from '../core';
import type { Alert } from './alerts';
import { messageBodySchema, type Message } from './messages';

/** The `data` schema of every event that a client may send. */
export const inboundEventSchemas = {
  'message:send': z
    .object({
      clientId: idSchema,
      threadId: idSchema,
      body: messageBodySchema.default(''),
      photoUrl: photoUrlSchema.nullish(),
      listingId: idSchema.nullish(),
    })
    .refine(({ body, photoUrl, listingId }) => body || photoUrl || listingId, {
      error: 'Write a message or add a photo.',
      path: ['body'],
    })
    .refine(({ photoUrl, listingId }) => !(photoUrl && listingId), {
      error: 'Send a photo and a place as separate messages.',
      path: ['listingId'],
    }),
  'message:read': z.object({ threadId: idSchema, messageId: idSchema }),
  'connection:ping': z.object({}).optional(),
};

export type InboundEventName = keyof typeof inboundEventSchemas;
export type InboundEventInput<Name extends InboundEventName> = z.input<
  (typeof inboundEventSchemas)[Name]
>;
export type InboundEventData<Name extends InboundEventName> = z.output<
  (typeof inboundEventSchemas)[Name]
>;

/** `userId` has read every message of the thread up to and including `sequence`. */
export interface ReadMark {
  threadId: string;
  messageId: string;
  sequence: number;
  userId: string;
}

export interface FrameRefusal {
  /** Null when the refused frame had none. */
  clientId: string | null;
  reason: string;
  message: string;
}

/** A kind of data that `data:changed` can name. */
export type Resource =
  'account' | 'alerts' | 'bookings' | 'listings' | 'people' | 'search' | 'teams' | 'threads';

export type OutboundFrame =
  | { event: 'message:new'; data: Message }
  | { event: 'message:read'; data: ReadMark }
  | { event: 'message:refused'; data: FrameRefusal }
  | { event: 'alert:new'; data: Alert }
  /** What the client holds of `resources` may be out of date. */
  | { event: 'data:changed'; data: { resources: Resource[] } }
  | { event: 'connection:pong'; data: Record<string, never> }
  /** The server may have missed events, so the client must refetch as after a reconnect. */
  | { event: 'connection:resync'; data: Record<string, never> };
