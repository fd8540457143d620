import { promisify } from 'node:util';
import { paymentEndpoints as endpoints } from '@semestay/contract/bookings';
import { limits } from '@semestay/contract/core';
import express from 'express';
import { getBooking } from '../../workflows/bookings/get-booking';
import { cancelCharge, checkCharge } from '../../workflows/bookings/payments/charge-booking';
import {
  getPaymentMethod,
  getPayoutAccount,
  startUserSetup,
} from '../../workflows/bookings/processor/instruments';
import { receiveProcessorEvents } from '../../workflows/bookings/processor/processor-events';
import { sendReturnPage } from '../pages/return-page';
import { defineRoute, type Route } from '../route';

/** A signature covers the exact bytes, so the body is not parsed. */
const readRawBody = promisify(express.raw({ type: () => true, limit: limits.processorEventBytes }));

export const paymentRoutes: Route[] = [
  defineRoute(endpoints.getPaymentMethod, (context, { userId }) =>
    getPaymentMethod(context, userId),
  ),
  defineRoute(endpoints.setUpPaymentMethod, (context, { userId, body }) =>
    startUserSetup(context, userId, 'payment_method', body),
  ),
  defineRoute(endpoints.getPayoutAccount, (context, { userId }) =>
    getPayoutAccount(context, userId),
  ),
  defineRoute(endpoints.setUpPayoutAccount, (context, { userId, body }) =>
    startUserSetup(context, userId, 'payout_account', body),
  ),
  defineRoute(endpoints.checkPayment, async (context, { userId, params }) => {
    const key = { userId, bookingId: params.id };
    await checkCharge(context, key);
    return getBooking(context, key);
  }),
  defineRoute(endpoints.cancelPayment, async (context, { userId, params }) => {
    const key = { userId, bookingId: params.id };
    await cancelCharge(context, key);
    return getBooking(context, key);
  }),
  defineRoute(endpoints.receiveProcessorEvents, async (context, { request, response }) => {
    await readRawBody(request, response);
    await receiveProcessorEvents(context, request.body ?? Buffer.alloc(0), request.headers);
  }),
  defineRoute(endpoints.getReturnPage, (_context, { query, response }) =>
    sendReturnPage(response, query.path),
  ),
];
