import { formatCalendarDate, formatMoney } from '../core';
import { listChangedTerms, type TermName } from './proposal-rules';
import type { Proposal } from './proposals';
import type { BookingTerms } from './rent-schedule';
import type { BookingState } from './transitions';

const termLabels: Record<TermName, string> = {
  startDate: 'Move-in',
  endDate: 'Last day',
  rentCents: 'Monthly rent',
  depositCents: 'Deposit',
};

interface ProposalHeadline {
  /** The event's title. */
  title: string;
  /** The status label, where it is not `title`. */
  label?: string;
  /** Follows the proposer's name. */
  predicate: string;
}

const headlines = {
  offer: { title: 'Offer made', predicate: 'offered other terms.' },
  change: { title: 'Change proposed', predicate: 'proposed a change.' },
  early_end: {
    title: 'Early end proposed',
    label: 'End proposed',
    predicate: 'asked to end the stay early.',
  },
};

export function getProposalHeadline(state: BookingState, kind: Proposal['kind']): ProposalHeadline {
  return headlines[state === 'requested' ? 'offer' : kind];
}

function formatTerm(value: BookingTerms[TermName]): string {
  return typeof value === 'number' ? formatMoney(value) : formatCalendarDate(value);
}

/** The terms that differ, ready to show. */
export function listTermChanges(
  current: BookingTerms,
  terms: BookingTerms,
): { label: string; previousValue: string; value: string }[] {
  return listChangedTerms(current, terms).map((name) => ({
    label: termLabels[name],
    previousValue: formatTerm(current[name]),
    value: formatTerm(terms[name]),
  }));
}

/** "$429.03 more" */
export function describeRentDifference(cents: number): string {
  return `${formatMoney(Math.abs(cents))} ${cents < 0 ? 'less' : 'more'}`;
}

/** "Last day: Sep 3, 2027 instead of Aug 20, 2027. That is $429.03 more rent in all." */
export function describeProposal(proposal: Proposal): string {
  const changes = listTermChanges(proposal.previousTerms, proposal).map(
    ({ label, previousValue, value }) => `${label}: ${value} instead of ${previousValue}.`,
  );
  const { rentDifferenceCents } = proposal;
  const difference =
    rentDifferenceCents === 0
      ? 'The total rent stays the same.'
      : `That is ${describeRentDifference(rentDifferenceCents)} rent in all.`;
  return [...changes, difference].join(' ');
}
