import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { PermanentDeliveryError } from '../../server/src/ports/permanent-delivery-error';
import type { SmsSender } from '../../server/src/ports/sms-sender';

interface SmsSenderFixture {
  sender: SmsSender;
  /** An instance that cannot reach the vendor. */
  disconnectedSender: SmsSender;
  phone: string;
  /** A number that the vendor refuses for good, such as a landline. */
  unreachablePhone: string;
  listDeliveredTexts(phone: string): Promise<string[]>;
}

/** What the server relies on in any `SmsSender`. */
export function describeSmsSender(name: string, fixture: SmsSenderFixture) {
  const sms = { to: fixture.phone, text: `Zoë 🏠 <b>100%</b> O'Test 家 ${randomUUID()}` };

  describe(name, () => {
    test('delivers the text unchanged', async () => {
      await fixture.sender.sendSms(sms);
      await expect.poll(() => fixture.listDeliveredTexts(sms.to)).toContain(sms.text);
    });

    test('rejects with a retryable error during an outage', async () => {
      await expect(fixture.disconnectedSender.sendSms(sms)).rejects.not.toBeInstanceOf(
        PermanentDeliveryError,
      );
    });

    test('rejects with PermanentDeliveryError for an unreachable number', async () => {
      await expect(
        fixture.sender.sendSms({ ...sms, to: fixture.unreachablePhone }),
      ).rejects.toBeInstanceOf(PermanentDeliveryError);
    });
  });
}
