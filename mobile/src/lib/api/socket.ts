import type { InboundEventInput, InboundEventName, OutboundFrame } from '@semestay/contract/chat';
import { SOCKET_PATH, SOCKET_PROTOCOL } from '@semestay/contract/schemaless';
import { getBackoffDelayMs } from '../backoff';

const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;

interface SocketOptions {
  apiUrl: string;
  token: string;
  onOpen: () => void;
  onFrame: (frame: OutboundFrame) => void;
  /** The connection ended or could not be made, other than through `disconnect`. */
  onDrop: () => void;
}

/** The app's WebSocket. It reconnects with backoff, and detects a dead connection by heartbeat. */
export class AppSocket {
  private webSocket?: WebSocket;
  /** The next step: a heartbeat, a response timeout or a reconnect. */
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(private readonly options: SocketOptions) {}

  /** Connects without waiting out the backoff, or checks that the open connection still works. */
  ensureConnected(): void {
    if (!this.webSocket) this.connect();
    else if (this.webSocket.readyState === WebSocket.OPEN) this.sendHeartbeat();
  }

  disconnect(): void {
    clearTimeout(this.timer);
    const { webSocket } = this;
    if (!webSocket) return;
    this.webSocket = undefined;
    webSocket.onopen = webSocket.onmessage = webSocket.onclose = null;
    webSocket.close();
  }

  /** Does nothing unless the socket is open. */
  sendEvent<Name extends InboundEventName>(event: Name, data: InboundEventInput<Name>): void {
    if (this.webSocket?.readyState !== WebSocket.OPEN) return;
    this.webSocket.send(JSON.stringify({ event, data }));
  }

  private connect(): void {
    const { apiUrl, token, onOpen, onFrame } = this.options;
    const url = apiUrl.replace(/^http/, 'ws') + SOCKET_PATH;
    this.webSocket = new WebSocket(url, [SOCKET_PROTOCOL, token]);
    this.schedule(() => this.handleDrop(), RESPONSE_TIMEOUT_MS);

    this.webSocket.onopen = () => {
      this.schedule(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
      onOpen();
    };
    this.webSocket.onmessage = ({ data }) => {
      this.failureCount = 0;
      this.schedule(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
      onFrame(JSON.parse(data));
    };
    this.webSocket.onclose = () => this.handleDrop();
  }

  private sendHeartbeat(): void {
    this.sendEvent('connection:ping', {});
    this.schedule(() => this.handleDrop(), RESPONSE_TIMEOUT_MS);
  }

  private handleDrop(): void {
    this.disconnect();
    this.schedule(() => this.connect(), getBackoffDelayMs(this.failureCount));
    this.failureCount += 1;
    this.options.onDrop();
  }

  private schedule(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }
}
