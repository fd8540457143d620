import { focusManager, onlineManager } from '@tanstack/react-query';
import { useOutboxStore } from '@/store/outbox';
import { useSocketStore } from '@/store/socket';
import { prefetchUnreadCounts } from '../api/alerts';
import { pauseReads } from '../api/read-pause';
import { AppSocket } from '../api/socket';
import { applyFrame } from './apply-frame';
import { MessageTransport } from './message-transport';
import { OutboxWorker } from './outbox-worker';
import { catchUpQueries } from './refresh-resources';
import { swipeTransport } from './swipe-transport';

interface RealtimeSession {
  apiUrl: string;
  token: string;
  userId: string;
}

/** Keeps one session's socket open and its outbox flowing. Returns a function that stops both. */
export function startRealtime({ apiUrl, token, userId }: RealtimeSession): () => void {
  // A read that precedes the connection could miss a change, and would have to be repeated.
  const resumeReads = pauseReads();
  const messageTransport = new MessageTransport();
  const workers = [
    new OutboxWorker(userId, messageTransport),
    new OutboxWorker(userId, swipeTransport),
  ];
  const socket = new AppSocket({
    apiUrl,
    token,
    onOpen() {
      useSocketStore.setState({ openSocket: socket });
      catchUpQueries();
      resumeReads();
      flushOutbox();
    },
    onFrame(frame) {
      applyFrame(frame, userId);
      messageTransport.handleFrame(frame);
    },
    onDrop() {
      markDisconnected();
      // A socket does not say why it failed. A request does: a 401 signs out, silence means offline.
      void prefetchUnreadCounts();
    },
  });

  function flushOutbox(): void {
    for (const worker of workers) void worker.flushItems();
  }

  function markDisconnected(): void {
    useSocketStore.setState({ openSocket: null });
    resumeReads();
    messageTransport.abortPendingSend();
  }

  function disconnectSocket(): void {
    socket.disconnect();
    markDisconnected();
  }

  function syncConnection(): void {
    if (!onlineManager.isOnline()) return disconnectSocket();
    socket.ensureConnected();
    flushOutbox();
  }

  const unsubscribeCallbacks = [
    useOutboxStore.subscribe(flushOutbox),
    onlineManager.subscribe(syncConnection),
    focusManager.subscribe((isInForeground) => isInForeground && syncConnection()),
  ];
  syncConnection();

  return () => {
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
    for (const worker of workers) worker.stop();
    disconnectSocket();
  };
}
