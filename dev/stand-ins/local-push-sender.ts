import type { Queryable } from '../../server/src/database/queryable';
import { PermanentDeliveryError } from '../../server/src/ports/permanent-delivery-error';
import type { PushMessage, PushSender } from '../../server/src/ports/push-sender';

const DEAD_PUSH_ID = 'uninstalled';

/** Reaches no device. It only records each message. */
export function createLocalPushSender(database: Queryable): PushSender {
  return {
    async sendPush({ pushId, alert }) {
      if (pushId === DEAD_PUSH_ID) throw new PermanentDeliveryError('Device not registered');
      await database.execute('INSERT INTO stand_ins.pushes (push_id, alert) VALUES ($1, $2)', [
        pushId,
        alert,
      ]);
    },
  };
}

/** Newest first. */
export function listPushes(database: Queryable, pushId: string): Promise<PushMessage[]> {
  return database.queryRows(
    'SELECT push_id, alert FROM stand_ins.pushes WHERE push_id = $1 ORDER BY id DESC',
    [pushId],
  );
}
