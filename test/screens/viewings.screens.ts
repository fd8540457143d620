import { pressButton } from '../journeys/account-actions';
import { storeMessages } from '../support/chat';
import { createViewing } from '../support/viewings';
import { defineScreens } from './define-screens';

function openAsProvider(buildPath, prepare?, overrides?) {
  return async (server) => {
    const viewing = await createViewing(server, overrides);
    await prepare?.(viewing, server);
    return { user: viewing.provider, path: buildPath(viewing.threadId) };
  };
}

const openForm = openAsProvider((id) => `/viewing/${id}/propose`);
const openConfirmedViewing = openAsProvider(
  (id) => `/viewing/${id}`,
  ({ confirmViewing }) => confirmViewing(),
);
const openChat = openAsProvider(
  (id) => `/chat/${id}`,
  ({ seeker, threadId }, server) =>
    storeMessages(server, seeker, threadId, ['Is it this street? maps.example.com/hill-street']),
);

defineScreens([
  { name: 'viewing-propose', setup: openForm, hasQueryStates: true },
  { name: 'viewing-time-sheet', setup: openForm, steps: (page) => pressButton(page, 'Add a time') },
  {
    name: 'viewing-pick',
    setup: openAsProvider((id) => `/viewing/${id}`, undefined, { kind: 'in_person', location: '' }),
  },
  {
    name: 'viewing-awaiting-answer',
    hasQueryStates: true,
    setup: async (server) => {
      const { seeker, threadId } = await createViewing(server);
      return { user: seeker, path: `/viewing/${threadId}` };
    },
  },
  { name: 'viewing-confirmed', setup: openConfirmedViewing },
  {
    name: 'viewing-cancel-sheet',
    setup: openConfirmedViewing,
    steps: (page) => pressButton(page, 'Cancel viewing'),
  },
  { name: 'viewing-chat', setup: openChat },
  {
    name: 'viewing-link-sheet',
    setup: openChat,
    steps: (page) => pressButton(page, 'Open maps.example.com'),
  },
]);
