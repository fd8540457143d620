import {
  bookingEndpoints as endpoints,
  confirmationSchema,
  type bookingSchema,
} from '@semestay/contract/bookings';
import type { Endpoint } from '@semestay/contract/core';
import type { z } from 'zod';
import type { Context } from '../../context';
import { getAgreement, sendAgreement } from '../../workflows/bookings/agreements/agreements';
import { signAgreement } from '../../workflows/bookings/agreements/sign-agreement';
import { acceptBooking, declineBooking } from '../../workflows/bookings/answer-request';
import { addConditionPhotos } from '../../workflows/bookings/attach-photos';
import { cancelBooking } from '../../workflows/bookings/cancel-booking';
import { confirmMoveIn } from '../../workflows/bookings/confirm-move-in';
import {
  retryDepositCharge,
  returnDeposit,
} from '../../workflows/bookings/deposits/return-deposit';
import {
  acceptDeductions,
  contestDeductions,
} from '../../workflows/bookings/deposits/review-deductions';
import { openDispute, replyToDispute } from '../../workflows/bookings/dispute-booking';
import { getBooking } from '../../workflows/bookings/get-booking';
import { countBookings, listBookings } from '../../workflows/bookings/list-bookings';
import { chargeBooking, setAutoPay } from '../../workflows/bookings/payments/charge-booking';
import {
  getPayoutSummary,
  listDepositCharges,
  listPayouts,
} from '../../workflows/bookings/payments/read-payouts';
import { waiveRent } from '../../workflows/bookings/payments/waive-rent';
import { agreeToEnd, dismissEnd } from '../../workflows/bookings/proposals/answer-proposal';
import { proposeEnd } from '../../workflows/bookings/proposals/make-proposal';
import { requestBooking } from '../../workflows/bookings/request-booking';
import type { BookingKey } from '../../workflows/bookings/steps/perform-action';
import { defineRoute, type Route } from '../route';

interface CommandEndpoint<Body> extends Endpoint {
  path: `/bookings/:id/${string}`;
  access: 'user';
  body?: z.ZodType<Body>;
  response: typeof bookingSchema;
}

interface BookingRouteInput {
  userId: string;
  params: { id: string };
  body: unknown;
}

function toBookingKey({ userId, params, body }: BookingRouteInput): BookingKey {
  return { userId, bookingId: params.id, ...confirmationSchema.parse(body ?? {}) };
}

/** A route that changes one booking and answers with that booking. */
export function defineCommandRoute<Body>(
  endpoint: CommandEndpoint<Body>,
  runCommand: (context: Context, key: BookingKey, body: Body) => Promise<void>,
): Route {
  return defineRoute(endpoint, async (context, input) => {
    const key = toBookingKey(input);
    await runCommand(context, key, input.body as Body);
    return getBooking(context, key);
  });
}

export const bookingRoutes: Route[] = [
  defineRoute(endpoints.requestBooking, (context, { userId, body }) =>
    requestBooking(context, userId, body),
  ),
  defineRoute(endpoints.listBookings, (context, { userId, query }) =>
    listBookings(context, userId, query),
  ),
  defineRoute(endpoints.countBookings, (context, { userId, query }) =>
    countBookings(context, userId, query),
  ),
  defineRoute(endpoints.listBookingsNeedingMe, (context, { userId, query }) =>
    listBookings(context, userId, { ...query, isAwaited: true }),
  ),
  defineRoute(endpoints.getBooking, (context, input) => getBooking(context, toBookingKey(input))),

  defineCommandRoute(endpoints.acceptBooking, acceptBooking),
  defineCommandRoute(endpoints.declineBooking, declineBooking),
  defineCommandRoute(endpoints.cancelBooking, cancelBooking),
  defineCommandRoute(endpoints.setAutoPay, setAutoPay),
  defineCommandRoute(endpoints.waiveRent, waiveRent),
  defineCommandRoute(endpoints.confirmMoveIn, confirmMoveIn),
  defineCommandRoute(endpoints.openDispute, openDispute),
  defineCommandRoute(endpoints.replyToDispute, replyToDispute),
  defineCommandRoute(endpoints.proposeEnd, proposeEnd),
  defineCommandRoute(endpoints.agreeToEnd, agreeToEnd),
  defineCommandRoute(endpoints.dismissEnd, dismissEnd),
  defineCommandRoute(endpoints.addConditionPhotos, addConditionPhotos),
  defineCommandRoute(endpoints.returnDeposit, returnDeposit),
  defineCommandRoute(endpoints.payDeposit, retryDepositCharge),
  defineCommandRoute(endpoints.acceptDeductions, acceptDeductions),
  defineCommandRoute(endpoints.contestDeductions, contestDeductions),

  defineRoute(endpoints.sendAgreement, (context, input) =>
    sendAgreement(context, toBookingKey(input)),
  ),
  defineRoute(endpoints.getAgreement, (context, input) =>
    getAgreement(context, toBookingKey(input), input.query.version),
  ),
  defineRoute(endpoints.signAgreement, (context, input) =>
    signAgreement(context, toBookingKey(input), input.body),
  ),
  defineRoute(endpoints.chargeBooking, (context, input) =>
    chargeBooking(context, toBookingKey(input), input.body),
  ),

  defineRoute(endpoints.listPayouts, (context, { userId, query }) =>
    listPayouts(context, userId, query),
  ),
  defineRoute(endpoints.listDepositCharges, (context, { userId, query }) =>
    listDepositCharges(context, userId, query),
  ),
  defineRoute(endpoints.getPayoutSummary, (context, { userId }) =>
    getPayoutSummary(context, userId),
  ),
];
