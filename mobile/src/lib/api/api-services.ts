import { bookingEndpoints, identityEndpoints } from '@semestay/contract/bookings';
import type { IdentityService, PaymentService } from '../services';
import { client, openVendorPage } from '../vendor-page';
import { callEndpoint } from './client';

export const apiPaymentService: PaymentService = {
  async createCharge(bookingId, payment) {
    const result = await callEndpoint(bookingEndpoints.chargeBooking, {
      params: { id: bookingId },
      body: { ...payment, client },
    });
    return result.status;
  },
  async confirmRelease(bookingId) {
    await callEndpoint(bookingEndpoints.confirmMoveIn, { params: { id: bookingId } });
  },
};

export const apiIdentityService: IdentityService = {
  async start() {
    const result = await callEndpoint(identityEndpoints.startIdentityCheck, {
      body: { client, consent: true },
    });
    if (result.url) await openVendorPage(result.url);
    return result.status;
  },
  async status() {
    const result = await callEndpoint(identityEndpoints.getIdentityStatus);
    return result.status;
  },
};
