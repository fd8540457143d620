import type { Queryable } from '../../server/src/database/queryable';
import type { PushMessage, PushSender } from '../../server/src/ports/push-sender';

/** Reaches no device. It only records each message. */
export function createLocalPushSender(database: Queryable): PushSender {
  return {
    async sendPush({ pushId, alert }) {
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
