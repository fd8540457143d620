import type { Context } from '../../context';
import type { Mail } from '../../ports/mailer';
import { caseSources, syncSupportCases, type SupportCase } from '../../queries/support-cases';
import { tryConsumeQuota } from '../operations/quotas';
import { queueMail } from './delivery';

const CASES_PER_PASS = 100;

const caseDescriptions: Record<SupportCase['kind'], { noun: string; runbook: string }> = {
  dispute: { noun: 'dispute', runbook: 'support.md#disputes' },
  report: { noun: 'report', runbook: 'moderation.md#reports' },
  contested_deposit: { noun: 'contested deposit', runbook: 'support.md#contested-deposits' },
  overdue_deposit: { noun: 'overdue deposit', runbook: 'support.md#overdue-deposits' },
  held_payout: { noun: 'held payout', runbook: 'support.md#held-payouts' },
  reversal: { noun: 'reversed payment', runbook: 'support.md#chargebacks-and-returned-payments' },
  refused_refund: { noun: 'refused refund', runbook: 'support.md#failed-payouts-and-refunds' },
  stuck_payment: { noun: 'stuck payment', runbook: 'support.md#stuck-payments' },
};

/** It holds an id and nothing that a user wrote, because a mailbox outlives a deletion. */
function buildCaseMail(context: Context, { kind, subjectId }: SupportCase): Mail {
  const { noun, runbook } = caseDescriptions[kind];
  const { view, idColumn } = caseSources[kind];
  const paragraphs = [
    `A new ${noun} needs support. Read it in the database console:`,
    `SELECT * FROM ${view} WHERE ${idColumn} = '${subjectId}';`,
    `The next steps are in docs/${runbook}`,
  ];
  return {
    to: context.settings.SUPPORT_EMAIL,
    subject: `New ${noun} (${subjectId.slice(0, 8)})`,
    text: `${paragraphs.join('\n\n')}\n`,
  };
}

export function mailSupportCases(context: Context): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    for (const newCase of await syncSupportCases(
      transaction,
      context.clock.now(),
      CASES_PER_PASS,
    )) {
      // Each kind has its own quota, so that a flood of reports hides no dispute.
      const isWithinQuota = await tryConsumeQuota(context, transaction, {
        name: 'supportMailsPerKindPerDay',
        subjectIds: [newCase.kind],
      });
      if (isWithinQuota) await queueMail(transaction, buildCaseMail(context, newCase));
    }
  });
}
