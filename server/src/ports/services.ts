import type { Clock } from './clock';
import type { FileStore } from './file-store';
import type { IdentityVerifier } from './identity-verifier';
import type { Mailer } from './mailer';
import type { PaymentProcessor } from './payment-processor';
import type { PushSender } from './push-sender';
import type { SmsSender } from './sms-sender';

/** What an entry point passes to the server. A feature whose service is missing answers 503. */
export interface Services {
  clock: Clock;
  mailer: Mailer;
  fileStore: FileStore;
  smsSender?: SmsSender;
  pushSender?: PushSender;
  paymentProcessor?: PaymentProcessor;
  identityVerifier?: IdentityVerifier;
}
