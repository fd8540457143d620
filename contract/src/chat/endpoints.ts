import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  defineEndpoint,
  idSchema,
  pageQuerySchema,
} from '../core';
import { activityItemSchema, notificationSettingsSchema, unreadCountsSchema } from './alerts';
import { messageSchema } from './messages';
import { inboxThreadSchema, threadSchema } from './threads';

const INCOMPLETE_LINK = 'This link is incomplete. Open it again from the email.';

const unsubscribeLinkSchema = z.object({
  userId: z.guid(INCOMPLETE_LINK),
  signature: z.string(INCOMPLETE_LINK),
});

export const chatEndpoints = {
  openThread: defineEndpoint({
    method: 'post',
    path: '/threads',
    summary: "The caller's thread with a listing's provider, created on first use",
    access: 'user',
    body: z.object({ listingId: idSchema }),
    response: threadSchema,
  }),
  listThreads: defineEndpoint({
    method: 'get',
    path: '/threads',
    summary: 'The inbox, latest message first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(inboxThreadSchema),
  }),
  getThread: defineEndpoint({
    method: 'get',
    path: '/threads/:id',
    summary: 'One thread, for its members',
    access: 'user',
    response: threadSchema,
  }),
  listMessages: defineEndpoint({
    method: 'get',
    path: '/threads/:id/messages',
    summary: "A thread's messages, newest first",
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(messageSchema),
  }),
  listActivity: defineEndpoint({
    method: 'get',
    path: '/activity',
    summary: "The caller's alerts, newest first",
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(activityItemSchema),
  }),
  markActivityRead: defineEndpoint({
    method: 'post',
    path: '/activity/:id/read',
    summary: 'Marks an alert and all earlier ones as read',
    access: 'user',
  }),
  markScreenAlertsRead: defineEndpoint({
    method: 'post',
    path: '/activity/read',
    summary: 'Marks the alerts that open an app path as read',
    access: 'user',
    body: z.object({ path: createTextSchema({ maxLength: 200 }) }),
  }),
  getUnreadCounts: defineEndpoint({
    method: 'get',
    path: '/me/unread-counts',
    summary: 'The numbers on the tab badges',
    access: 'user',
    response: unreadCountsSchema,
  }),
  getNotificationSettings: defineEndpoint({
    method: 'get',
    path: '/me/notification-settings',
    summary: 'Which categories raise banners and pushes',
    access: 'user',
    response: notificationSettingsSchema,
  }),
  updateNotificationSettings: defineEndpoint({
    method: 'patch',
    path: '/me/notification-settings',
    summary: 'Switches categories of alerts on or off',
    access: 'user',
    body: notificationSettingsSchema.partial(),
    response: notificationSettingsSchema,
  }),
  getUnreadUnsubscribePage: defineEndpoint({
    method: 'get',
    path: '/unsubscribe/messages',
    summary: 'An HTML page that asks whether to stop mail about unread messages',
    access: 'public',
    query: unsubscribeLinkSchema,
  }),
  unsubscribeFromUnreadReminders: defineEndpoint({
    method: 'post',
    path: '/unsubscribe/messages',
    summary: 'Stops mail about unread messages, and answers with an HTML page',
    access: 'public',
    query: unsubscribeLinkSchema,
  }),
  registerPush: defineEndpoint({
    method: 'put',
    path: '/me/push-registration',
    summary: 'Sends pushes to this device until its session ends',
    access: 'user',
    body: z.object({
      pushId: createTextSchema({ maxLength: 500, requiredMessage: 'pushId is required.' }),
    }),
  }),
};
