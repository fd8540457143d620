import { hash, randomBytes } from 'node:crypto';
import { COUNTERPART, LANDLORD_LINK_DAYS, moveInRefusals } from '@semestay/contract/bookings';
import { getDisplayName } from '@semestay/contract/chat';
import { addHours } from 'date-fns/addHours';
import type { Context } from '../../../context';
import type { Mail } from '../../../ports/mailer';
import { getAgreementSource } from '../../../queries/agreements';
import { insertLandlordRequest, listOwnEmails } from '../../../queries/landlord-requests';
import { createFieldRefusal } from '../../../refusal-error';
import { queueMail } from '../../alerts/delivery';
import { consumeQuota } from '../../operations/quotas';
import type { BookingChange } from '../steps/booking-change';
import type { BookingKey } from '../steps/perform-action';
import { recordEvent } from '../steps/record-event';
import { runProviderChange } from './run-provider-change';

export function hashLandlordToken(token: string): string {
  return hash('sha256', token);
}

/** Drops what a mail host ignores: a `+tag`, and at Gmail the dots. */
function getMailbox(email: string): string {
  const untagged = email.replace(/\+.*@/, '@').replace(/@googlemail\.com$/, '@gmail.com');
  return untagged.replace(/\.(?=.*@gmail\.com$)/g, '');
}

async function assertMayAsk(change: BookingChange, email: string): Promise<void> {
  const { context, transaction, booking } = change;
  const ownEmails = await listOwnEmails(transaction, booking.providerId);
  if (ownEmails.map(getMailbox).includes(getMailbox(email))) {
    throw createFieldRefusal(moveInRefusals.ownEmail, 'email');
  }
  await consumeQuota(context, transaction, {
    name: 'landlordMailsPerBookingPerDay',
    noun: 'emails to a landlord for one booking',
    subjectIds: [booking.id],
  });
  await consumeQuota(context, transaction, {
    name: 'landlordMailsPerDay',
    noun: 'emails to landlords',
    subjectIds: [booking.providerId],
  });
}

/** The tenant and the address stay behind the link, which can be revoked. */
function buildMail(context: Context, providerName: string, token: string): Omit<Mail, 'to'> {
  const paragraphs = [
    `${providerName} gave this address as their landlord's, and asks for your consent to a sublease arranged on Semestay.`,
    'See the tenant, the address and the dates, then approve or decline. You need no account, ' +
      `and it costs nothing:\n${context.settings.PUBLIC_URL}/landlord?token=${token}`,
    `The link works for ${LANDLORD_LINK_DAYS} days. Anyone who has it can answer, so don't forward it. If you are not their landlord, ignore this email.`,
  ];
  return {
    subject: `${providerName} asks for your consent to a sublease`,
    text: `${paragraphs.join('\n\n')}\n`,
  };
}

export function askLandlord(
  context: Context,
  key: BookingKey,
  { email }: { email: string },
): Promise<void> {
  const token = randomBytes(32).toString('base64url');
  return runProviderChange(context, key, async (change) => {
    const { transaction, booking, at } = change;
    await assertMayAsk(change, email);
    await insertLandlordRequest(transaction, {
      bookingId: booking.id,
      email,
      tokenHash: hashLandlordToken(token),
      sentAt: at,
      expiresAt: addHours(at, LANDLORD_LINK_DAYS * 24),
    });
    const { providerName } = await getAgreementSource(transaction, booking.id);
    const mail = buildMail(context, getDisplayName(providerName), token);
    await queueMail(transaction, { to: email, ...mail });
    await recordEvent(change, {
      title: 'Landlord asked',
      text: {
        tenant: `${COUNTERPART} sent a request for the landlord’s consent.`,
        provider: 'You sent a request for your landlord’s consent.',
      },
      topic: 'update',
    });
  });
}
