import type { ReportInput, ReportTargetType } from '@semestay/contract/safety';
import type { Queryable } from '../database/queryable';

export interface ReportedContent {
  authorId: string;
  content: string;
}

/** Finds only content that `reporterId` could have seen: no draft, and no one else's thread. */
export function selectReportedContent(
  database: Queryable,
  reporterId: string,
  targetType: ReportTargetType,
  targetId: string,
): Promise<ReportedContent | undefined> {
  switch (targetType) {
    case 'user':
      return database.queryOptionalRow(
        `SELECT id AS author_id, concat_ws(': ', name, bio) AS content
         FROM users WHERE id = $1 AND deleted_at IS NULL`,
        [targetId],
      );
    case 'listing':
      return database.queryOptionalRow(
        `SELECT provider_id AS author_id, concat_ws(': ', title, description) AS content
         FROM listings WHERE id = $1 AND published_at IS NOT NULL`,
        [targetId],
      );
    case 'message':
      return database.queryOptionalRow(
        `SELECT sender_id AS author_id, body AS content
         FROM messages JOIN thread_members USING (thread_id)
         WHERE messages.id = $1 AND thread_members.user_id = $2 AND sender_id IS NOT NULL`,
        [targetId, reporterId],
      );
  }
}

/** A repeated report of one target adds its details to the reporter's open report. */
export async function upsertReport(
  database: Queryable,
  report: ReportInput & ReportedContent & { reporterId: string; now: Date },
): Promise<void> {
  await database.execute(
    `INSERT INTO reports
       (reporter_id, reported_user_id, target_type, target_id, reason, details, content, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (reporter_id, target_id) WHERE closed_at IS NULL
     DO UPDATE SET reason = excluded.reason,
                   details = concat_ws(E'\\n', nullif(nullif(reports.details, excluded.details), ''),
                                       nullif(excluded.details, ''))`,
    [
      report.reporterId,
      report.authorId,
      report.targetType,
      report.targetId,
      report.reason,
      report.details,
      report.content,
      report.now,
    ],
  );
}
