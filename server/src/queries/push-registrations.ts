import type { Alert } from '@semestay/contract/chat';
import type { Queryable } from '../database/queryable';

export interface PushRegistration {
  userId: string;
  sessionId: string;
  pushId: string;
}

export interface AddressedAlert {
  userId: string;
  alert: Alert;
}

/** A session has one push id, and a push id belongs to the session that registered it last. */
export async function upsertPushRegistration(
  database: Queryable,
  { userId, sessionId, pushId }: PushRegistration,
): Promise<void> {
  await database.execute(
    `WITH replaced AS (
       DELETE FROM push_registrations WHERE session_id = $2 AND push_id <> $3
     ), profile AS (
       UPDATE users SET push_id = $3 WHERE id = $1 AND push_id IS DISTINCT FROM $3
     )
     INSERT INTO push_registrations (push_id, session_id)
     SELECT $3, id FROM sessions WHERE id = $2 FOR KEY SHARE
     ON CONFLICT (push_id) DO UPDATE SET session_id = excluded.session_id`,
    [userId, sessionId, pushId],
  );
}

/** Queues one job for each registered device of each user who has the alert's category on. */
export async function insertPushJobs(
  database: Queryable,
  jobName: string,
  alerts: AddressedAlert[],
): Promise<void> {
  await database.submitStatement(
    `SELECT enqueue_job($1, json_build_object('pushId', push_id, 'alert', alert), max_attempts => 5)
     FROM json_to_recordset($2) AS addressed ("userId" uuid, alert json)
     JOIN sessions ON sessions.user_id = "userId"
     JOIN push_registrations ON session_id = sessions.id
     LEFT JOIN notification_settings AS settings ON settings.user_id = "userId"
     WHERE (settings.categories -> (alert ->> 'category')) IS DISTINCT FROM 'false'`,
    [jobName, JSON.stringify(alerts)],
  );
}

export async function deletePushRegistration(database: Queryable, pushId: string): Promise<void> {
  await database.execute(
    `WITH deleted AS (DELETE FROM push_registrations WHERE push_id = $1 RETURNING session_id)
     UPDATE users SET push_id = NULL
     FROM deleted JOIN sessions ON sessions.id = deleted.session_id
     WHERE users.id = sessions.user_id AND users.push_id = $1`,
    [pushId],
  );
}
