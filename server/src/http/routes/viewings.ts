import { viewingEndpoints as endpoints } from '@semestay/contract/viewings';
import {
  cancelViewing,
  confirmViewing,
  proposeViewing,
  setTimeZone,
} from '../../workflows/chat/viewings/arrange-viewings';
import { getCalendarFile, getThreadViewing } from '../../workflows/chat/viewings/read-viewings';
import { defineRoute, type Route } from '../route';

export const viewingRoutes: Route[] = [
  defineRoute(endpoints.getThreadViewing, (context, { userId, params }) =>
    getThreadViewing(context, userId, params.id),
  ),
  defineRoute(endpoints.proposeViewing, (context, { userId, params, body }) =>
    proposeViewing(context, userId, params.id, body),
  ),
  defineRoute(endpoints.confirmViewing, (context, { userId, params, body }) =>
    confirmViewing(context, userId, params.id, body),
  ),
  defineRoute(endpoints.cancelViewing, (context, { userId, params }) =>
    cancelViewing(context, userId, params.id),
  ),
  defineRoute(endpoints.getViewingCalendar, async (context, { params, query, response }) => {
    const { contentType, content } = await getCalendarFile(context, params.id, query.signature);
    response.set({ 'Content-Type': contentType, 'Cache-Control': 'no-store' }).send(content);
  }),
  defineRoute(endpoints.setTimeZone, (context, { userId, body }) =>
    setTimeZone(context, userId, body.timeZone),
  ),
];
