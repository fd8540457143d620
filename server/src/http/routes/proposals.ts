import { proposalEndpoints as endpoints, type Booking } from '@semestay/contract/bookings';
import type { Context } from '../../context';
import { getBooking } from '../../workflows/bookings/get-booking';
import {
  acceptProposal,
  declineProposal,
  withdrawProposal,
  type ProposalKey,
} from '../../workflows/bookings/proposals/answer-proposal';
import { previewProposal, proposeChange } from '../../workflows/bookings/proposals/make-proposal';
import { defineRoute, type Route } from '../route';

interface AnswerInput<Body> {
  userId: string;
  params: { id: string; proposalId: string };
  body: Body;
}

/** A handler that answers a proposal and responds with its booking. */
function createAnswerHandler<Body>(
  applyAnswer: (context: Context, key: ProposalKey, body: Body) => Promise<void>,
) {
  return async (
    context: Context,
    { userId, params, body }: AnswerInput<Body>,
  ): Promise<Booking> => {
    const key = { userId, bookingId: params.id, proposalId: params.proposalId };
    await applyAnswer(context, key, body);
    return getBooking(context, key);
  };
}

export const proposalRoutes: Route[] = [
  defineRoute(endpoints.proposeChange, (context, { userId, params, body }) =>
    proposeChange(
      context,
      { userId, bookingId: params.id, expectedRevision: body.expectedRevision },
      body,
    ),
  ),
  defineRoute(endpoints.previewProposal, (context, { userId, params, body }) =>
    previewProposal(context, { userId, bookingId: params.id }, body),
  ),
  defineRoute(endpoints.acceptProposal, createAnswerHandler(acceptProposal)),
  defineRoute(endpoints.declineProposal, createAnswerHandler(declineProposal)),
  defineRoute(endpoints.withdrawProposal, createAnswerHandler(withdrawProposal)),
];
