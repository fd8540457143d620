export interface PushMessage {
  /** The id that the app's `PushService.register()` returned. */
  pushId: string;
  alert: { id: string; title: string; body: string; path: string };
}

export interface PushSender {
  /** Rejects when the message was not accepted; the job queue then retries. */
  sendPush(message: PushMessage): Promise<void>;
}
