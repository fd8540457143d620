import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { PushMessage, PushSender } from '../../server/src/ports/push-sender';

interface PushSenderFixture {
  sender: PushSender;
  /** An instance that cannot reach the vendor. */
  disconnectedSender: PushSender;
  pushId: string;
  listDeliveredMessages(pushId: string): Promise<PushMessage[]>;
}

/** What the server relies on in any `PushSender`. */
export function describePushSender(name: string, fixture: PushSenderFixture) {
  const message = {
    pushId: fixture.pushId,
    alert: { id: randomUUID(), title: 'Zoë 🏠', body: "<b>100%</b> O'Test 家", path: '/inbox' },
  };

  describe(name, () => {
    test('delivers the alert unchanged, with its id and path', async () => {
      await fixture.sender.sendPush(message);
      await expect
        .poll(() => fixture.listDeliveredMessages(message.pushId))
        .toContainEqual(message);
    });

    test('rejects when the vendor does not accept the message', async () => {
      await expect(fixture.disconnectedSender.sendPush(message)).rejects.toThrow();
    });
  });
}
