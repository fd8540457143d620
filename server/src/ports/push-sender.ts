export interface PushMessage {
  /** The id that the app's `PushService.register()` returned. */
  pushId: string;
  alert: { id: string; title: string; body: string; path: string };
}

export interface PushSender {
  /** Rejects when the message was not accepted. Any error but `PermanentDeliveryError` is retried. */
  sendPush(message: PushMessage): Promise<void>;
}
