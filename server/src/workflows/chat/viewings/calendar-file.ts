import { viewingKindLabels } from '@semestay/contract/viewings';
import { addMinutes } from 'date-fns/addMinutes';
import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { Context } from '../../../context';
import type { MailAttachment } from '../../../ports/mailer';
import type { ViewingRow } from '../../../queries/viewings';

const VIEWING_MINUTES = 30;

/**
 * Undefined until a time is picked. The file of a cancelled viewing replaces the calendar's entry.
 * It holds no detail, because a block may have caused it.
 */
export function buildCalendarFile(
  context: Context,
  { id, threadId, kind, location, status, startsAt }: ViewingRow,
  listingTitle: string,
): MailAttachment | undefined {
  if (!startsAt) return undefined;
  const isCancelled = status === 'cancelled';
  const calendar = ical({
    prodId: '//Semestay//Viewings//EN',
    method: isCancelled ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.PUBLISH,
  });
  const details = isCancelled
    ? { sequence: 1, status: ICalEventStatus.CANCELLED, summary: 'Viewing cancelled' }
    : {
        status: ICalEventStatus.CONFIRMED,
        summary: `${viewingKindLabels[kind]}: ${listingTitle}`,
        location: location || undefined,
        description: `Details and cancelling: ${context.settings.PUBLIC_URL}/app/viewing/${threadId}`,
      };
  calendar.createEvent({
    id,
    stamp: context.clock.now(),
    start: new Date(startsAt),
    end: addMinutes(startsAt, VIEWING_MINUTES),
    ...details,
  });
  return {
    filename: 'viewing.ics',
    contentType: 'text/calendar; charset=utf-8',
    content: calendar.toString(),
  };
}
