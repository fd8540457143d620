import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';

export const MINIMUM_CHARGE = 100;
const DELAYS_MS = [5, 40, 15];

/**
 * A processor with an HTTP API of its own on loopback. It is as strict as a real one: nothing settles
 * at once, every id is its own, and no charge funds more than its amount.
 */
export async function startHttpProcessor(signingSecret: string) {
  const profiles = new Map();
  const sessions = new Map();
  const payments = new Map();
  const requestsByKey = new Map();
  const undeliveredEvents = [];
  let requestCount = 0;

  function storeRecord(records, fields) {
    const record = { ...fields, id: randomUUID() };
    records.set(record.id, record);
    return record;
  }

  function listPayments(group: string) {
    return [...payments.values()].filter((payment) => payment.group === group);
  }

  function queueEvent(topic: string, object) {
    undeliveredEvents.push({ id: randomUUID(), topic, object: { ...object } });
  }

  function setState(payment, state: string, code?: string) {
    queueEvent('payment.updated', Object.assign(payment, { state, code }));
  }

  function findDeclineCode({ type, amount, profile, instrument, source }) {
    if (type === 'charge') {
      if (amount < MINIMUM_CHARGE) return 'too_small';
      if (profiles.get(profile)?.instrument?.id !== instrument) return 'unknown_instrument';
      return profiles.get(profile).instrument.last4 === '0002' ? 'no_funds' : undefined;
    }
    const siblings = [...payments.values()].filter(
      (other) => other.source === source && other.type === type && other.state !== 'rejected',
    );
    const usedAmount = siblings.reduce((total, other) => total + other.amount, amount);
    const charge = payments.get(source);
    return charge?.state === 'settled' && usedAmount <= charge.amount ? undefined : 'bad_source';
  }

  function createPayment(fields) {
    const code = findDeclineCode(fields);
    const payment = storeRecord(payments, fields);
    payment.challenge_url = `${url}/challenge/${payment.id}`;
    const isChallenged = profiles.get(fields.profile)?.instrument?.last4 === '3220';
    setState(payment, code ? 'rejected' : isChallenged ? 'challenged' : 'clearing', code);
    return payment;
  }

  const app = express();
  app.use(express.json(), express.urlencoded(), async (_request, _response, next) => {
    await sleep(DELAYS_MS[requestCount++ % DELAYS_MS.length]);
    next();
  });

  app.post('/profiles', (_request, response) => response.json(storeRecord(profiles, {})));
  app.get('/profiles/:id', ({ params }, response) => response.json(profiles.get(params.id)));
  app.post('/profiles/:id/detach', ({ params }, response) =>
    response.json(Object.assign(profiles.get(params.id), { instrument: null })),
  );
  app.post('/sessions', ({ body }, response) =>
    response.json({ url: `${url}/page/${storeRecord(sessions, body).id}` }),
  );
  app.post('/page/:id', ({ params, body }, response) => {
    const session = sessions.get(params.id);
    const profile = profiles.get(session.profile);
    profile.instrument = { id: randomUUID(), last4: body.choice };
    queueEvent('profile.updated', profile);
    response.redirect(303, session.return_url);
  });

  app.post('/payments', ({ headers, body }, response) => {
    const key = headers['idempotency-key'];
    const json = JSON.stringify(body);
    if (!requestsByKey.has(key)) requestsByKey.set(key, { json, payment: createPayment(body) });
    const firstRequest = requestsByKey.get(key);
    response.status(firstRequest.json === json ? 200 : 422).json(firstRequest.payment);
  });
  app.get('/payments', ({ query }, response) =>
    response.json([...payments.values()].filter(({ tag }) => tag === query.tag)),
  );
  app.get('/groups/:group', ({ params }, response) => response.json(listPayments(params.group)));
  app.get('/payments/:id', ({ params }, response) => response.json(payments.get(params.id)));
  app.post('/payments/:id/void', ({ params }, response) => {
    const payment = payments.get(params.id);
    if (payment.state === 'challenged') setState(payment, 'rejected', 'voided');
    response.json(payment);
  });
  app.post('/challenge/:id', ({ params }, response) => {
    const payment = payments.get(params.id);
    if (payment.state === 'challenged') setState(payment, 'clearing');
    response.redirect(303, payment.return_url);
  });

  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  return {
    url,
    listPayments,
    forgetIdempotencyKeys: () => requestsByKey.clear(),

    settlePayments() {
      for (const payment of payments.values()) {
        if (payment.state === 'clearing') setState(payment, 'settled');
      }
    },

    openDispute(paymentId: string) {
      const payment = Object.assign(payments.get(paymentId), { disputed: true });
      queueEvent('dispute.opened', {
        id: randomUUID(),
        payment: paymentId,
        amount: payment.amount,
        reason: 'fraud',
      });
    },

    /** The signed events since the last call: newest first, and each one twice. */
    takeEventRequests() {
      const events = undeliveredEvents.splice(0).toReversed();
      return [...events, ...events].map((event) => {
        // The spacing is lost if the body is parsed before it is verified.
        const body = Buffer.from(JSON.stringify(event, null, 3));
        const signature = createHmac('sha256', signingSecret).update(body).digest('hex');
        return { body, headers: { 'content-type': 'application/json', signature } };
      });
    },

    stop: () => listener.close().closeAllConnections(),
  };
}
