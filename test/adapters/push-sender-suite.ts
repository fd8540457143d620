import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { PermanentDeliveryError } from '../../server/src/ports/permanent-delivery-error';
import type { PushMessage, PushSender } from '../../server/src/ports/push-sender';

interface PushSenderFixture {
  sender: PushSender;
  /** An instance that cannot reach the vendor. */
  disconnectedSender: PushSender;
  pushId: string;
  /** The id of a device from which the app was removed. */
  deadPushId: string;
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

    test('rejects with a retryable error during an outage', async () => {
      await expect(fixture.disconnectedSender.sendPush(message)).rejects.not.toBeInstanceOf(
        PermanentDeliveryError,
      );
    });

    test('rejects with PermanentDeliveryError for a dead pushId', async () => {
      await expect(
        fixture.sender.sendPush({ ...message, pushId: fixture.deadPushId }),
      ).rejects.toBeInstanceOf(PermanentDeliveryError);
    });
  });
}
