import { coreRefusals } from '@semestay/contract/core';
import type { ThreadViewing, Viewing } from '@semestay/contract/viewings';
import type { Context } from '../../../context';
import type { MailAttachment } from '../../../ports/mailer';
import {
  findLiveViewing,
  findViewing,
  findViewingThread,
  type ViewingRow,
} from '../../../queries/viewings';
import { RefusalError, requireFound } from '../../../refusal-error';
import { computeSignature, isSignatureValid } from '../../../signatures';
import { buildCalendarFile } from './calendar-file';

function buildSignedMessage(viewingId: string): string {
  return `viewing-calendar:${viewingId}`;
}

export function isViewingLive(context: Context, { status, expiresAt }: ViewingRow): boolean {
  return status !== 'cancelled' && new Date(expiresAt) > context.clock.now();
}

export function toViewing(context: Context, row: ViewingRow): Viewing {
  const { id, threadId, proposerId, kind, location, startsAt } = row;
  const signature = computeSignature(context, buildSignedMessage(id));
  return {
    id,
    threadId,
    proposerId,
    kind,
    location,
    times: row.times.filter((time) => new Date(time) > context.clock.now()),
    startsAt,
    calendarUrl:
      startsAt &&
      `${context.settings.PUBLIC_URL}/viewings/${id}/calendar.ics?signature=${signature}`,
  };
}

export async function getThreadViewing(
  context: Context,
  userId: string,
  threadId: string,
): Promise<ThreadViewing> {
  const thread = requireFound(await findViewingThread(context.database, userId, threadId));
  if (!thread.isOpen) return { viewing: null, counterpartTimeZone: null };
  const row = await findLiveViewing(context.database, threadId, context.clock.now());
  return {
    viewing: row ? toViewing(context, row) : null,
    counterpartTimeZone: thread.counterpartTimeZone,
  };
}

export async function getCalendarFile(
  context: Context,
  viewingId: string,
  signature: string,
): Promise<MailAttachment> {
  const { database } = context;
  const isSigned = isSignatureValid(context, buildSignedMessage(viewingId), signature);
  const viewing = isSigned && (await findViewing(database, viewingId));
  if (!viewing || !isViewingLive(context, viewing)) throw new RefusalError(coreRefusals.notFound);
  const thread = requireFound(
    await findViewingThread(database, viewing.proposerId, viewing.threadId),
  );
  return requireFound(buildCalendarFile(context, viewing, thread.listingTitle));
}
