import type { Queryable } from '../database/queryable';

interface CaseSource {
  view: string;
  idColumn: string;
  /** Without it, a case opens when the sweep first sees it. */
  timeColumn?: string;
  condition?: string;
}

/** The runbook's view of each kind of case. */
export const caseSources = {
  dispute: { view: 'support.open_disputes', idColumn: 'booking_id', timeColumn: 'opened_at' },
  report: { view: 'support.open_reports', idColumn: 'report_id', timeColumn: 'created_at' },
  contested_deposit: { view: 'support.contested_deposits', idColumn: 'booking_id' },
  overdue_deposit: { view: 'support.overdue_deposits', idColumn: 'booking_id' },
  held_payout: { view: 'support.held_payouts', idColumn: 'payout_id', condition: 'needs_ruling' },
  reversal: { view: 'support.open_reversals', idColumn: 'reversal_id', timeColumn: 'posted_at' },
  refused_refund: {
    view: 'support.failed_refunds',
    idColumn: 'booking_id',
    condition: "failure_reason = 'exceeds_charges'",
  },
  stuck_payment: { view: 'support.stuck_payments', idColumn: 'payment_id' },
} satisfies Record<string, CaseSource>;

export interface SupportCase {
  kind: keyof typeof caseSources;
  subjectId: string;
}

const SELECT_OPEN_CASES = Object.entries<CaseSource>(caseSources)
  .map(
    ([kind, { view, idColumn, timeColumn = '$1::timestamptz', condition = 'true' }]) =>
      `SELECT '${kind}', ${idColumn}, ${timeColumn} FROM ${view} WHERE ${condition}`,
  )
  .join(' UNION ALL ');

/** Forgets the cases that are closed, and records and returns up to `rowLimit` new ones. */
export function syncSupportCases(
  transaction: Queryable,
  now: Date,
  rowLimit: number,
): Promise<SupportCase[]> {
  return transaction.queryRows(
    `WITH open_cases (kind, subject_id, opened_at) AS (${SELECT_OPEN_CASES}), closed AS (
       DELETE FROM support_cases known WHERE NOT EXISTS (
         SELECT FROM open_cases WHERE kind = known.kind AND subject_id = known.subject_id
       )
     )
     INSERT INTO support_cases (kind, subject_id, opened_at)
     SELECT kind, subject_id, opened_at FROM open_cases found
     WHERE NOT EXISTS (
       SELECT FROM support_cases WHERE kind = found.kind AND subject_id = found.subject_id
     )
     ORDER BY kind, subject_id LIMIT $2
     ON CONFLICT DO NOTHING
     RETURNING kind, subject_id`,
    [now, rowLimit],
  );
}

/** One row for each kind. The age is 0 when no case of that kind is open. */
export function listOldestCaseAges(
  database: Queryable,
  now: Date,
): Promise<{ kind: string; ageSeconds: number }[]> {
  return database.queryRows(
    `SELECT kind, coalesce(extract(epoch FROM $2 - min(opened_at)), 0)::integer AS age_seconds
     FROM unnest($1::text[]) AS kind LEFT JOIN support_cases USING (kind)
     GROUP BY kind`,
    [Object.keys(caseSources), now],
  );
}
