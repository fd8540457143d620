import { chatEndpoints } from '@semestay/contract/chat';
import {
  getUnreadCounts,
  listActivity,
  markActivityRead,
  markScreenAlertsRead,
} from '../../workflows/alerts/activity';
import {
  getNotificationSettings,
  updateNotificationSettings,
} from '../../workflows/alerts/notification-settings';
import { registerPush } from '../../workflows/alerts/pushes';
import { getThread } from '../../workflows/chat/get-thread';
import { listMessages } from '../../workflows/chat/list-messages';
import { listThreads } from '../../workflows/chat/list-threads';
import { openThread } from '../../workflows/chat/open-thread';
import { assertUnsubscribeLink, stopUnreadReminders } from '../../workflows/chat/unread-reminders';
import { sendPage } from '../pages/layout';
import { defineRoute, type Route } from '../route';
import { unreadUnsubscribePages } from '../unsubscribe-pages';

export const chatRoutes: Route[] = [
  defineRoute(chatEndpoints.listThreads, (context, { userId, query }) =>
    listThreads(context, userId, query),
  ),
  defineRoute(chatEndpoints.listMessages, (context, { userId, params, query }) =>
    listMessages(context, userId, params.id, query),
  ),
  defineRoute(chatEndpoints.getThread, (context, { userId, params }) =>
    getThread(context, userId, params.id),
  ),
  defineRoute(chatEndpoints.openThread, (context, { userId, body }) =>
    openThread(context, userId, body.listingId),
  ),
  defineRoute(chatEndpoints.getUnreadCounts, (context, { userId }) =>
    getUnreadCounts(context, userId),
  ),
  defineRoute(chatEndpoints.listActivity, (context, { userId, query }) =>
    listActivity(context, userId, query),
  ),
  defineRoute(chatEndpoints.markActivityRead, (context, { userId, params }) =>
    markActivityRead(context, userId, params.id),
  ),
  defineRoute(chatEndpoints.markScreenAlertsRead, (context, { userId, body }) =>
    markScreenAlertsRead(context, userId, body.path),
  ),
  defineRoute(chatEndpoints.getNotificationSettings, (context, { userId }) =>
    getNotificationSettings(context.database, userId),
  ),
  defineRoute(chatEndpoints.updateNotificationSettings, (context, { userId, body }) =>
    updateNotificationSettings(context, userId, body),
  ),
  defineRoute(chatEndpoints.getUnreadUnsubscribePage, (context, { query, response }) => {
    assertUnsubscribeLink(context, query);
    sendPage(response, unreadUnsubscribePages.question);
  }),
  defineRoute(
    chatEndpoints.unsubscribeFromUnreadReminders,
    async (context, { query, response }) => {
      assertUnsubscribeLink(context, query);
      await stopUnreadReminders(context, query.userId);
      sendPage(response, unreadUnsubscribePages.confirmation);
    },
  ),
  defineRoute(chatEndpoints.registerPush, (context, { userId, sessionId, body }) =>
    registerPush(context, { userId, sessionId, pushId: body.pushId }),
  ),
];
