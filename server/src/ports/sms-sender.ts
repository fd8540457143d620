export interface Sms {
  /** E.164 phone number. */
  to: string;
  text: string;
}

export interface SmsSender {
  /** Rejects when the message was not accepted; the job queue then retries. */
  sendSms(sms: Sms): Promise<void>;
}
