import { buildMessagePage, renderPostButton } from './pages/parts';

export const unsubscribePages = {
  question: buildMessagePage({
    title: 'Stop emails about new places?',
    text: 'Your saved searches stay, and you still get their alerts in the app.',
    action: renderPostButton('Unsubscribe'),
  }),
  confirmation: buildMessagePage({
    title: 'You’re unsubscribed',
    text: 'You can switch the email back on under Saved searches in your profile.',
  }),
  unknownToken: buildMessagePage({
    title: 'This link no longer works',
    text: 'You can switch the email off under Saved searches in your profile.',
    status: 404,
  }),
};

export const unreadUnsubscribePages = {
  question: buildMessagePage({
    title: 'Stop emails about unread messages?',
    text: 'Messages still reach you in the app.',
    action: renderPostButton('Unsubscribe'),
  }),
  confirmation: buildMessagePage({
    title: 'You’re unsubscribed',
    text: 'You can switch these emails back on under Notifications in your profile.',
  }),
};
