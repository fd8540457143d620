import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { afterAll } from 'vitest';
import { listProcessorRecords } from '../../dev/stand-ins/processor/payment-store';
import { listPushes } from '../../dev/stand-ins/local-push-sender';
import { listMessages } from '../../dev/stand-ins/message-store';
import { planOutcome } from '../../dev/stand-ins/planned-outcomes';
import { startStandIns } from '../../dev/stand-ins/start-stand-ins';
import { createTestDatabase } from '../support/test-database';
import { submitVendorPage } from '../support/vendor-pages';
import { describeIdentityVerifier } from './identity-verifier-suite';
import { describePaymentProcessor } from './payment-processor-suite';
import { describePushSender } from './push-sender-suite';
import { describeSmsSender } from './sms-sender-suite';

const eventRequests = [];
const eventReceiver = createServer(async (request, response) => {
  eventRequests.push({ body: await buffer(request), headers: request.headers });
  response.end();
});
await once(eventReceiver.listen(0, '127.0.0.1'), 'listening');
const eventUrl = `http://127.0.0.1:${eventReceiver.address().port}`;

const testDatabase = await createTestDatabase();
const { database, services, stop } = await startStandIns(testDatabase.url, { eventUrl });
const otherStandIns = await startStandIns(testDatabase.url);
const stoppedStandIns = await startStandIns(testDatabase.url);
await stoppedStandIns.stop();

afterAll(async () => {
  await Promise.all([stop(), otherStandIns.stop()]);
  eventReceiver.close();
  await testDatabase.drop();
});

const choicesByInstrument = {
  card: 'visa',
  declinedCard: 'always_declined',
  approvalCard: 'always_needs_approval',
  bankAccount: 'savings',
};

describePaymentProcessor('payment stand-in', {
  processor: services.paymentProcessor,
  completeSetup: (url, instrument) => submitVendorPage(url, choicesByInstrument[instrument]),
  approveCharge: (url) => submitVendorPage(url, 'approve'),
  // The stand-in settles at once, and never forgets a key.
  settlePayments: () => undefined,
  forgetIdempotencyKeys: () => undefined,
  async reversePayment(kind, makePayment) {
    await planOutcome(database, kind, 'reversal');
    return makePayment();
  },
  takeEventRequests: () => eventRequests.splice(0),
  listMovements: async (bookingId) =>
    (await listProcessorRecords(database)).filter((record) => record.bookingId === bookingId),
});

describeIdentityVerifier('identity stand-in', {
  verifier: services.identityVerifier,
  otherVerifier: otherStandIns.services.identityVerifier,
  prepareCheck: () => planOutcome(database, 'identity', 'approval'),
  completePage: submitVendorPage,
});

describeSmsSender('SMS stand-in', {
  sender: services.smsSender,
  disconnectedSender: stoppedStandIns.services.smsSender,
  phone: '+12025550142',
  unreachablePhone: '+15005550009',
  listDeliveredTexts: async (phone) =>
    (await listMessages(database, phone)).map(({ text }) => text),
});

describePushSender('push stand-in', {
  sender: services.pushSender,
  disconnectedSender: stoppedStandIns.services.pushSender,
  pushId: 'test-device',
  deadPushId: 'uninstalled',
  listDeliveredMessages: (pushId) => listPushes(database, pushId),
});
