import { z } from 'zod';
import { createTextSchema, instantSchema } from '../core';

export const viewingLimits = { timeCount: 3, daysAhead: 60 } as const;

/** "Tue, Apr 6, 3:00 PM EDT" */
export const viewingTimeFormat: Intl.DateTimeFormatOptions = {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
};

/** "Tue 8:30 PM", for the other member's local time. */
export const localTimeFormat: Intl.DateTimeFormatOptions = {
  weekday: 'short',
  hour: 'numeric',
  minute: '2-digit',
};

const viewingKindSchema = z.enum(['video', 'in_person'], 'Choose a video call or a visit.');
export type ViewingKind = z.infer<typeof viewingKindSchema>;

export const viewingKindLabels: Record<ViewingKind, string> = {
  video: 'Video viewing',
  in_person: 'Viewing in person',
};

const timeSchema = z.iso
  .datetime({ offset: true, error: 'Choose a time.' })
  .transform((time) => new Date(time).toISOString());

const locationSchema = createTextSchema({ maxLength: 500 }).default('');

/** Drops the direction marks of a pasted link, and adds the scheme that people leave out. */
function completeUrl(typed: string): string {
  const link = typed.replace(/\p{Cf}/gu, '').trim();
  return link.includes('://') ? link : `https://${link}`;
}

function isVideoLink(typed: string): boolean {
  const urlSchema = z.url({ protocol: /^https?$/, hostname: z.regexes.domain });
  const url = completeUrl(typed);
  // An email address would pass as a username and a host.
  return !/\s/.test(url) && urlSchema.safeParse(url).success && !new URL(url).username;
}

export const viewingProposalSchema = z
  .object({
    kind: viewingKindSchema,
    /** A video call's link, which is required. For a visit, optionally where to meet. */
    location: locationSchema,
    times: z
      .array(timeSchema, 'Add a time.')
      .min(1, 'Add a time.')
      .max(viewingLimits.timeCount, `Offer up to ${viewingLimits.timeCount} times.`),
  })
  .refine(({ kind, location }) => kind !== 'video' || isVideoLink(location), {
    path: ['location'],
    error: 'Paste only the link of the call, such as a Zoom or Meet link.',
  })
  .transform(({ kind, location, times }) => ({
    kind,
    location: kind === 'video' ? completeUrl(location) : location,
    times: [...new Set(times)].sort(),
  }));
export type ViewingProposal = z.infer<typeof viewingProposalSchema>;

export const viewingChoiceSchema = z.object({
  startsAt: timeSchema,
  /** Where to meet. It counts only when the proposal left that open. */
  location: locationSchema,
});
export type ViewingChoice = z.infer<typeof viewingChoiceSchema>;

export const viewingSchema = z.object({
  id: z.uuid(),
  threadId: z.uuid(),
  proposerId: z.uuid(),
  kind: viewingKindSchema,
  location: z.string(),
  /** The proposed times that have not passed, earliest first. */
  times: z.array(instantSchema),
  /** Null until the other member picks a time. */
  startsAt: instantSchema.nullable(),
  /** An iCalendar file, once a time is picked. The link needs no session. */
  calendarUrl: z.string().nullable(),
});
export type Viewing = z.infer<typeof viewingSchema>;

export const threadViewingSchema = z.object({
  /** The open proposal or the coming viewing. A thread has one at a time. */
  viewing: viewingSchema.nullable(),
  /** Null when no viewing can be arranged: the thread is closed, or has no listing. */
  counterpartTimeZone: z.string().nullable(),
});
export type ThreadViewing = z.infer<typeof threadViewingSchema>;
