import type { ReportInput, ReportTargetType } from '@semestay/contract/safety';
import type { Queryable } from '../database/queryable';

export interface ReportedContent {
  authorId: string;
  content: string;
  photoIds: string[];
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
        `SELECT id AS author_id, concat_ws(': ', name, bio) AS content,
                array_remove(ARRAY[photo_id], NULL) AS photo_ids
         FROM users WHERE id = $1 AND deleted_at IS NULL`,
        [targetId],
      );
    case 'listing':
      return database.queryOptionalRow(
        `SELECT provider_id AS author_id, concat_ws(': ', title, description) AS content, photo_ids
         FROM listings WHERE id = $1 AND published_at IS NOT NULL`,
        [targetId],
      );
    case 'message':
      return database.queryOptionalRow(
        `SELECT sender_id AS author_id, array_remove(ARRAY[photo_id], NULL) AS photo_ids,
                concat_ws(' ', CASE kind WHEN 'photo' THEN '[Photo]' END,
                          '[Listing ' || messages.listing_id || ']', nullif(body, '')) AS content
         FROM messages JOIN thread_members USING (thread_id)
         WHERE messages.id = $1 AND thread_members.user_id = $2 AND sender_id IS NOT NULL`,
        [targetId, reporterId],
      );
  }
}

/** The SQL of the stored text of `column`, followed by the new text unless it holds that already. */
function buildMergedText(column: 'details' | 'content'): string {
  return `CASE WHEN strpos(reports.${column}, excluded.${column}) > 0 THEN reports.${column}
    ELSE concat_ws(E'\\n', nullif(reports.${column}, ''), excluded.${column}) END`;
}

/** A repeated report of one target adds what is new to the reporter's open report. */
export async function upsertReport(
  database: Queryable,
  report: ReportInput & ReportedContent & { reporterId: string; now: Date },
): Promise<void> {
  await database.execute(
    `INSERT INTO reports
       (reporter_id, reported_user_id, target_type, target_id, reason, details, content,
        photo_ids, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (reporter_id, target_id) WHERE closed_at IS NULL
     DO UPDATE SET reason = excluded.reason,
                   photo_ids = ARRAY(SELECT DISTINCT unnest(reports.photo_ids || excluded.photo_ids)),
                   details = ${buildMergedText('details')},
                   content = ${buildMergedText('content')}`,
    [
      report.reporterId,
      report.authorId,
      report.targetType,
      report.targetId,
      report.reason,
      report.details,
      report.content,
      report.photoIds,
      report.now,
    ],
  );
}

export async function isPhotoInOpenReport(
  database: Queryable,
  mediaId: string,
  photoToken: string,
): Promise<boolean> {
  const rowCount = await database.execute(
    'SELECT FROM reports WHERE photo_token = $2 AND $1 = ANY (photo_ids) AND closed_at IS NULL',
    [mediaId, photoToken],
  );
  return rowCount > 0;
}
