export interface MailAttachment {
  filename: string;
  contentType: string;
  content: string;
}

export interface Mail {
  to: string;
  subject: string;
  /** Mail is plain text only, so user input can never become markup. */
  text: string;
  /** Set on optional mail. A POST to it unsubscribes at once, as RFC 8058 requires. */
  unsubscribeUrl?: string;
  attachments?: MailAttachment[];
}

export interface Mailer {
  /** Rejects when the mail was not accepted. Any error but `PermanentDeliveryError` is retried. */
  sendMail(mail: Mail): Promise<void>;
  /** Releases open connections when the server stops. */
  close(): void;
}
