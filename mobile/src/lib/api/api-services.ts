import type { IdentityService, PaymentService } from '../services';
import { client, openVendorPage } from '../vendor-page';
import { callEndpoint } from './client';

export const apiPaymentService: PaymentService = {
  async createCharge(bookingId, payment) {
    const result = await callEndpoint('POST /bookings/:id/charge', {
      params: { id: bookingId },
      body: { ...payment, client },
    });
    return result.status;
  },
  async confirmRelease(bookingId) {
    await callEndpoint('POST /bookings/:id/confirm-move-in', { params: { id: bookingId } });
  },
};

export const apiIdentityService: IdentityService = {
  async start() {
    const result = await callEndpoint('POST /identity/start', {
      body: { client, consent: true },
    });
    if (result.url) await openVendorPage(result.url);
    return result.status;
  },
  async status() {
    const result = await callEndpoint('GET /identity/status');
    return result.status;
  },
};
