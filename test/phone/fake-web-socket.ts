import { act } from '@testing-library/react-native';

type Listener = (event: object) => void;

/** Every socket that the app has created in this test, oldest first. */
export const sockets: FakeWebSocket[] = [];

/** Opens the newest socket, if there is one. Until then, the app delays its reads. */
export const acceptSocket = () => act(async () => sockets.at(-1)?.accept());

/** Stays connecting until the test calls `accept`. */
export class FakeWebSocket {
  static readonly CONNECTING = 0;
  static readonly OPEN = 1;
  static readonly CLOSED = 3;

  readyState: number = FakeWebSocket.CONNECTING;
  readonly sentFrames: unknown[] = [];
  private listeners: { type: string; listener: Listener }[] = [];

  constructor(url: string, protocols?: string[]) {
    Object.assign(this, { url, protocols });
    sockets.push(this);
  }

  addEventListener(type: string, listener: Listener) {
    this.listeners.push({ type, listener });
  }

  removeEventListener(_type: string, listener: Listener) {
    this.listeners = this.listeners.filter((entry) => entry.listener !== listener);
  }

  send(text: string) {
    this.sentFrames.push(JSON.parse(text));
  }

  close(code = 1000) {
    this.readyState = FakeWebSocket.CLOSED;
    this.emitEvent('close', { code });
  }

  accept() {
    this.readyState = FakeWebSocket.OPEN;
    this.emitEvent('open');
  }

  receiveFrame(frame: object) {
    this.emitEvent('message', { data: JSON.stringify(frame) });
  }

  private emitEvent(type: string, properties = {}) {
    const event = { type, ...properties };
    this[`on${type}`]?.(event);
    this.listeners
      .filter((entry) => entry.type === type)
      .forEach(({ listener }) => listener(event));
  }
}
