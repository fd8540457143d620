import {
  COUNTERPART,
  disputeReasonLabels,
  joinSentences,
  type DisputeInput,
  type DisputeReplyInput,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { Context } from '../../context';
import { insertDispute, saveDisputeReply } from '../../queries/disputes';
import { attachPhotos } from './attach-photos';
import { changeState } from './steps/booking-change';
import { performAction, type BookingKey } from './steps/perform-action';
import { alertParty, recordEvent } from './steps/record-event';

export function openDispute(
  context: Context,
  key: BookingKey,
  dispute: DisputeInput,
): Promise<void> {
  return performAction(context, key, 'dispute', async (change) => {
    const { transaction, booking, at } = change;
    await changeState(change, 'disputed');
    await insertDispute(transaction, booking.id, dispute, at);
    await attachPhotos(change, 'dispute', dispute.photos);
    const reason = disputeReasonLabels[dispute.reason];
    await recordEvent(change, {
      title: 'Problem reported',
      text: joinSentences(
        {
          tenant: `You reported: ${reason}. ${COUNTERPART} can reply.`,
          provider: `${COUNTERPART} reported: ${reason}. You can reply.`,
        },
        `${formatMoney(booking.money.escrowCents)} stays in escrow until support decides.`,
      ),
      topic: 'money',
    });
    await alertParty(change, 'tenant', 'report-received', {
      title: 'Support has your report',
      text: `Expect an answer within ${context.settings.SUPPORT_RESPONSE_HOURS} hours. Your payment stays in escrow until support decides.`,
      topic: 'deadline',
    });
  });
}

export function replyToDispute(
  context: Context,
  key: BookingKey,
  reply: DisputeReplyInput,
): Promise<void> {
  return performAction(context, key, 'reply_to_dispute', async (change) => {
    await saveDisputeReply(change.transaction, change.booking.id, reply.details, change.at);
    await attachPhotos(change, 'dispute', reply.photos);
    await recordEvent(change, {
      title: { tenant: `${COUNTERPART} replied`, provider: 'You replied' },
      text: 'Support has both sides now and will decide.',
      topic: 'update',
    });
  });
}
