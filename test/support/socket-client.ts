/* eslint-disable @typescript-eslint/no-explicit-any -- tests read frames without types */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

const EVENT_TIMEOUT_MS = 30_000;

interface Frame {
  event: string;
  data: any;
}

/** Opens the user's socket and records every frame that it receives. */
export async function connectSocket(user: { baseUrl: string; token: string }) {
  const webSocket = new WebSocket(`${user.baseUrl}/socket`, ['bearer', user.token]);
  const frames: Frame[] = [];
  webSocket.on('message', (text) => frames.push(JSON.parse(String(text))));
  const closeCode = new Promise<number>((resolve) => webSocket.once('close', resolve));
  await once(webSocket, 'open');
  // A killed server resets the connection. Tests observe that through waitForClose.
  webSocket.on('error', () => undefined);

  async function waitForFrame(isMatch: (frame: Frame) => boolean, startIndex = 0) {
    const signal = AbortSignal.timeout(EVENT_TIMEOUT_MS);
    for (;;) {
      const frame = frames.slice(startIndex).find(isMatch);
      if (frame) return frame;
      await once(webSocket, 'message', { signal });
    }
  }

  function sendEvent(event: string, data?: unknown) {
    webSocket.send(JSON.stringify({ event, data }));
  }

  /** Resolves once the server has answered every earlier frame of this socket. */
  async function waitForIdle() {
    sendEvent('connection:ping');
    await waitForFrame((frame) => frame.event === 'connection:pong', frames.length);
  }

  return {
    webSocket,
    frames,
    sendEvent,
    waitForIdle,
    waitForClose: () => closeCode,

    /** The `data` of each `event` received so far. */
    listEvents: (event: string) =>
      frames.filter((frame) => frame.event === event).map((frame) => frame.data),

    /** The `data` of the first matching `event`, whether it arrived before or after this call. */
    async waitForEvent(event: string, isMatch: (data: any) => boolean = () => true) {
      return (await waitForFrame((frame) => frame.event === event && isMatch(frame.data))).data;
    },

    /** Sends `message:send` and returns the answer's `data`: the message, or the refusal. */
    async sendMessage(threadId: string, body: string, otherFields: object = {}) {
      const data = { clientId: randomUUID(), threadId, body, ...otherFields };
      sendEvent('message:send', data);
      const isAnswer = (frame: Frame) => frame.data.clientId === data.clientId;
      return (await waitForFrame(isAnswer, frames.length)).data;
    },

    async close() {
      webSocket.close();
      await closeCode;
    },
  };
}

/** Sends one message over a socket of its own, and returns the message or the refusal. */
export async function sendMessage(
  user: { baseUrl: string; token: string },
  threadId: string,
  body: string,
  otherFields: object = {},
) {
  const socket = await connectSocket(user);
  const answer = await socket.sendMessage(threadId, body, otherFields);
  await socket.close();
  return answer;
}
