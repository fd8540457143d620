import type { OutboundFrame } from '@semestay/contract/chat';
import type { WebSocket } from 'ws';

/** Past this many unprocessed frames the server stops reading, and TCP slows the client down. */
const MAX_PENDING_FRAMES = 8;
/** A client that leaves this much unread is disconnected. It catches up when it reconnects. */
const MAX_UNSENT_BYTES = 1024 * 1024;

export interface ConnectionOwner {
  userId: string;
  tokenHash: string;
}

/** Must not reject. */
export type FrameHandler = (connection: Connection, frame: Buffer) => Promise<void>;

/** One client's socket. Its frames are handled one at a time, which keeps them in order. */
export class Connection {
  private latestFrame = Promise.resolve();
  private pendingFrameCount = 0;
  private isAcceptingFrames = true;
  private isAwaitingPong = false;

  constructor(
    private readonly webSocket: WebSocket,
    readonly owner: ConnectionOwner,
    private readonly handleFrame: FrameHandler,
  ) {
    webSocket.on('message', (frame: Buffer) => this.enqueueFrame(frame));
    webSocket.on('pong', () => {
      this.isAwaitingPong = false;
    });
  }

  sendFrame(frame: OutboundFrame): void {
    this.sendText(JSON.stringify(frame));
  }

  sendText(text: string): void {
    if (this.webSocket.bufferedAmount > MAX_UNSENT_BYTES) this.webSocket.terminate();
    else this.webSocket.send(text);
  }

  /** Disconnects a client that did not answer the previous heartbeat. */
  sendHeartbeat(): void {
    if (this.isAwaitingPong) return this.webSocket.terminate();
    this.isAwaitingPong = true;
    this.webSocket.ping();
  }

  /** Answers the frame in progress, drops the waiting ones, which the client resends, and closes. */
  async close(code: number): Promise<void> {
    this.isAcceptingFrames = false;
    await this.latestFrame;
    this.webSocket.close(code);
  }

  /** Resolves once every frame received so far has been handled or dropped. */
  waitForFrames(): Promise<void> {
    return this.latestFrame;
  }

  private enqueueFrame(frame: Buffer): void {
    this.pendingFrameCount += 1;
    if (this.pendingFrameCount > MAX_PENDING_FRAMES) this.webSocket.pause();

    this.latestFrame = this.latestFrame.then(async () => {
      if (this.isAcceptingFrames) await this.handleFrame(this, frame);
      this.pendingFrameCount -= 1;
      if (this.pendingFrameCount === 0 && this.webSocket.isPaused) this.webSocket.resume();
    });
  }
}
