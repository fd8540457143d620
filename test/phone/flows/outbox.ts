import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/lib/api/query-client';
import { useOutboxStore } from '@/store/outbox';
import { callApi, launchApp, runFixture } from '../server/connect-app';

/** Drops what the app holds in memory, and keeps the device's storage. */
function killApp() {
  cleanup();
  queryClient.clear();
  useOutboxStore.setState(useOutboxStore.getInitialState());
}

test('messages written offline arrive once and in order after the app is killed', async () => {
  const { sender, recipient, threadId } = await runFixture('createConversation');
  const listMessages = async () =>
    (await callApi(recipient, 'get', `/threads/${threadId}/messages`)).items;
  await launchApp(sender, `/chat/${threadId}`);
  await screen.findByLabelText('Message');
  act(() => onlineManager.setOnline(false));
  for (const text of ['First', 'Second']) {
    fireEvent.changeText(screen.getByLabelText('Message'), text);
    await act(async () => fireEvent.press(screen.getByLabelText('Send')));
  }
  killApp();
  expect(await listMessages()).toEqual([]);

  onlineManager.setOnline(true);
  await launchApp(sender, '/settings/appearance');

  await waitFor(() =>
    expect(useOutboxStore.getState()).toMatchObject({ isLoaded: true, items: [] }),
  );
  expect(await listMessages()).toMatchObject([{ body: 'Second' }, { body: 'First' }]);
});
