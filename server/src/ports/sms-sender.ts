export interface Sms {
  /** E.164 phone number. */
  to: string;
  text: string;
}

export interface SmsSender {
  /** Rejects when the message was not accepted. Any error but `PermanentDeliveryError` is retried. */
  sendSms(sms: Sms): Promise<void>;
}
