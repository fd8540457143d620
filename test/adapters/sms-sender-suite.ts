import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { SmsSender } from '../../server/src/ports/sms-sender';

interface SmsSenderFixture {
  sender: SmsSender;
  /** An instance that cannot reach the vendor. */
  disconnectedSender: SmsSender;
  phone: string;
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

    test('rejects when the vendor does not accept the text', async () => {
      await expect(fixture.disconnectedSender.sendSms(sms)).rejects.toThrow();
    });
  });
}
