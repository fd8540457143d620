import {
  bookingRefusals,
  COUNTERPART,
  describeNameMismatch,
  getFirstPaymentCents,
  getOtherRole,
  hasSigned,
  joinSentences,
  matchesProfileName,
  wordForRole,
  type Agreement,
  type AgreementDraft,
  type BookingRole,
  type SignatureInput,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { Context } from '../../../context';
import { findAgreement, saveSignature } from '../../../queries/agreements';
import { createFieldRefusal, RefusalError, requireFound } from '../../../refusal-error';
import { changeState, getPartyId, type PartyChange } from '../steps/booking-change';
import { performAction, type BookingKey } from '../steps/perform-action';
import { describeDeadline, recordEvent } from '../steps/record-event';
import { getAgreement } from './agreements';

/** Refuses a signature by `role` that names another person or another text than `agreement`. */
export function assertSignatureFits(
  agreement: AgreementDraft,
  role: BookingRole,
  { typedName, expectedSha256 }: SignatureInput,
): void {
  if (expectedSha256 && expectedSha256 !== agreement.bodySha256) {
    const message = 'The agreement was reissued a moment ago. Read the new text, then sign it.';
    throw new RefusalError(bookingRefusals.termsChanged, { message });
  }
  const name = agreement.terms[`${role}Name`];
  if (!matchesProfileName(typedName, name)) {
    throw createFieldRefusal(bookingRefusals.nameMismatch, 'typedName', describeNameMismatch(name));
  }
}

async function addSignature(change: PartyChange, signature: SignatureInput): Promise<void> {
  const { transaction, booking, actor, at } = change;
  const agreement = await findAgreement(transaction, getPartyId(booking, actor), booking.id);
  assertSignatureFits(requireFound(agreement), actor, signature);
  await saveSignature(transaction, booking.id, { role: actor, ...signature }, at);

  const otherRole = getOtherRole(actor);
  if (!hasSigned(booking, otherRole)) {
    await recordEvent(change, {
      title: wordForRole(actor, 'Signed by you', `Signed by ${COUNTERPART}`),
      text: '',
      nextStep: joinSentences(
        wordForRole(otherRole, 'You sign next.', `${COUNTERPART} signs next.`),
        describeDeadline(booking),
      ),
      topic: 'deadline',
    });
    return;
  }
  const signed = await changeState(change, 'signed');
  const amount = formatMoney(getFirstPaymentCents(booking));
  await recordEvent(change, {
    title: 'Signed by both',
    text: '',
    nextStep: joinSentences(
      {
        tenant: `You pay ${amount} into escrow next.`,
        provider: `${COUNTERPART} pays ${amount} into escrow next.`,
      },
      describeDeadline(signed.booking),
    ),
    topic: 'deadline',
  });
}

export async function signAgreement(
  context: Context,
  key: BookingKey,
  signature: SignatureInput,
): Promise<Agreement> {
  await performAction(context, key, 'sign', (change) => addSignature(change, signature));
  return getAgreement(context, key);
}
