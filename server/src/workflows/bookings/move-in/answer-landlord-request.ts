import { hash } from 'node:crypto';
import {
  bookingRefusals,
  COUNTERPART,
  joinSentences,
  landlordDecisionSchema,
  type LandlordAnswer,
  type Sublease,
} from '@semestay/contract/bookings';
import { getDisplayName } from '@semestay/contract/chat';
import { formatDateRange } from '@semestay/contract/core';
import type { Context } from '../../../context';
import type { Queryable } from '../../../database/queryable';
import { getAgreementSource } from '../../../queries/agreements';
import {
  findLandlordRequest,
  saveLandlordAnswer,
  type LandlordRequestRow,
} from '../../../queries/landlord-requests';
import { parseInput, RefusalError, requireFound } from '../../../refusal-error';
import type { BookingChange } from '../steps/booking-change';
import { recordEvent } from '../steps/record-event';
import { lockBooking } from '../steps/run-due-steps';
import { hashLandlordToken } from './ask-landlord';

export interface LandlordQuestion {
  request: LandlordRequestRow;
  providerName: string;
  sublease: Sublease;
  /** Changes with `sublease`, so that an answer covers only what its page showed. */
  digest: string;
}

export interface LandlordForm extends Pick<LandlordAnswer, 'outcome' | 'typedName'> {
  digest?: string;
}

export async function findLandlordQuestion(
  context: Context,
  database: Queryable,
  token: string,
): Promise<LandlordQuestion | undefined> {
  const request = await findLandlordRequest(
    database,
    hashLandlordToken(token),
    context.clock.now(),
  );
  if (!request) return undefined;
  const { bookingId, tenantName, startDate, endDate } = request;
  const { providerName, address } = await getAgreementSource(database, bookingId);
  const sublease = { tenantName: getDisplayName(tenantName), address, startDate, endDate };
  const digest = hash('sha256', JSON.stringify(sublease));
  return { request, providerName: getDisplayName(providerName), sublease, digest };
}

function announceAnswer(change: BookingChange, answer: LandlordAnswer): Promise<void> {
  const { outcome, typedName, startDate, endDate } = answer;
  return recordEvent(change, {
    title: outcome === 'approved' ? 'Landlord consent given' : 'Landlord consent declined',
    text: joinSentences(
      `${typedName ? `“${typedName}”` : 'Someone'} ${outcome} the sublease for ${formatDateRange(startDate, endDate)},`,
      {
        tenant: `from the address that ${COUNTERPART} gave for the landlord.`,
        provider: 'from the address that you gave for your landlord.',
      },
    ),
    topic: 'deadline',
  });
}

/** The first answer through a link is final: a repeat changes nothing. */
export function answerLandlordRequest(
  context: Context,
  token: string,
  form: LandlordForm,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const at = context.clock.now();
    const { bookingId } = requireFound(
      await findLandlordRequest(transaction, hashLandlordToken(token), at),
    );
    const booking = await lockBooking(transaction, bookingId);
    // Read again under the lock, after any simultaneous answer, cancellation or change of dates.
    const question = requireFound(await findLandlordQuestion(context, transaction, token));
    const { request, sublease, digest } = question;
    if (request.answer) return;
    if (form.digest && form.digest !== digest) throw new RefusalError(bookingRefusals.termsChanged);

    const decision = parseInput(landlordDecisionSchema, form);
    const answer = { ...sublease, ...decision, email: request.email, answeredAt: at.toISOString() };
    await saveLandlordAnswer(transaction, request, answer);
    await announceAnswer({ context, transaction, booking, actor: 'landlord', at }, answer);
  });
}
