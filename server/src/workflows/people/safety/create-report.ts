import { safetyRefusals, type ReportInput } from '@semestay/contract/safety';
import type { Context } from '../../../context';
import { selectReportedContent, upsertReport } from '../../../queries/reports';
import { RefusalError, requireFound } from '../../../refusal-error';
import { consumeQuota } from '../../operations/quotas';

/** Stores the report with a copy of the text, so that a later edit cannot hide it from support. */
export async function createReport(
  context: Context,
  reporterId: string,
  input: ReportInput,
): Promise<void> {
  const { database, clock } = context;
  const reportedContent = requireFound(
    await selectReportedContent(database, reporterId, input.targetType, input.targetId),
  );
  if (reportedContent.authorId === reporterId) throw new RefusalError(safetyRefusals.ownAccount);
  await consumeQuota(context, database, {
    name: 'reportsPerDay',
    noun: 'reports',
    subjectIds: [reporterId],
  });
  await upsertReport(database, { ...input, ...reportedContent, reporterId, now: clock.now() });
}
