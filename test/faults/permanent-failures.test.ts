import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startSmtpReceiver } from '../../dev/stand-ins/smtp-receiver';
import { createSmtpMailer } from '../../server/src/adapters/smtp-mailer';
import { countJobsByState } from '../../server/src/queries/job-queue';
import { queueMail, queueSms } from '../../server/src/workflows/alerts/delivery';
import { generateEmail, TEST_PASSWORD } from '../support/accounts';
import { createBooking } from '../support/bookings';
import { startTestServer } from '../support/test-server';
import { createUser } from '../support/users';

/** The SMTP reply to the next mails. They are accepted while it is unset. */
let responseCode: number | undefined;
const deliveredTo: string[] = [];
const receiver = await startSmtpReceiver(async ({ to }) => {
  if (responseCode) throw Object.assign(new Error('Refused'), { responseCode });
  deliveredTo.push(to);
});
const mailer = createSmtpMailer(receiver.url, 'support@semestay.example');
const server = await startTestServer({ overrideServices: (services) => ({ ...services, mailer }) });
const { database } = server;

const mail = { to: 'sam@example.com', subject: 'Hello', text: 'Hello' };
const noJobs = { waiting: 0, running: 0, retrying: 0, failed: 0 };
const pollJobCounts = () => expect.poll(() => countJobsByState(database));

beforeEach(async () => {
  responseCode = undefined;
  await database.execute('DELETE FROM graphile_worker._private_jobs');
});
afterAll(async () => {
  await server.stop();
  await receiver.stop();
});

async function queueUndeliveredCode() {
  const email = `${randomUUID()}@example.com`;
  responseCode = 451;
  await server.api.post('/auth/signup', { email, password: 'violet kettle harbour' });
  await pollJobCounts().toMatchObject({ retrying: 1 });
  return email;
}

test('a mail refused with 550 is dropped', async () => {
  responseCode = 550;
  await queueMail(database, mail);
  await pollJobCounts().toEqual(noJobs);
});

test('a mail refused with 451 is retried', async () => {
  responseCode = 451;
  await queueMail(database, mail);
  await pollJobCounts().toMatchObject({ retrying: 1 });
});

test('an SMS to an unreachable number is dropped', async () => {
  await queueSms(database, { to: '+15005550009', text: 'Hello' });
  await pollJobCounts().toEqual(noJobs);
  expect(await server.listMessages('+15005550009')).toEqual([]);
});

describe('the delivery status of a code', () => {
  const requestCode = (contact: object, path = '/auth/signup') =>
    server.api.post(path, { ...contact, password: TEST_PASSWORD });

  async function getDelivery({ challengeId }) {
    await server.runDueWork();
    return server.api.request('GET', `/auth/delivery?challengeId=${challengeId}`);
  }

  test.each([
    [undefined, 'sent'],
    [451, 'pending'],
    [550, 'refused'],
  ])('after the SMTP error %s is %s', async (code, status) => {
    responseCode = code;
    const challenge = await requestCode({ email: generateEmail() });
    expect((await getDelivery(challenge)).body).toEqual({ status });
  });

  test('is refused for an unreachable number', async () => {
    const challenge = await requestCode({ phone: '+15005550009' });
    expect((await getDelivery(challenge)).body).toEqual({ status: 'refused' });
  });

  test.each([
    [undefined, 'sent'],
    [550, 'refused'],
  ])('after the SMTP error %s is also %s for a registered address', async (code, status) => {
    responseCode = code;
    const { email } = await createUser(server);
    expect((await getDelivery(await requestCode({ email }))).body).toEqual({ status });
  });

  test.each([true, false])('is a 404 for a reset when hasAccount is %s', async (hasAccount) => {
    responseCode = 550;
    const email = hasAccount ? (await createUser(server)).email : generateEmail();
    const challenge = await requestCode({ email }, '/auth/reset/request');
    expect((await getDelivery(challenge)).status).toBe(404);
  });
});

test('a dead pushId is deleted', async () => {
  const provider = await createUser(server);
  await provider.put('/me/push-registration', { pushId: 'uninstalled' });
  await createBooking(server, { provider });
  await server.runDueWork();
  expect(await provider.get('/me')).toMatchObject({ pushId: null });
  expect(await database.queryRows('SELECT push_id FROM push_registrations')).toEqual([]);
});

test('a code that expired in the queue is not delivered', async () => {
  const email = await queueUndeliveredCode();
  await server.setClock(new Date(server.context.clock.now().getTime() + 10 * 60_000));
  responseCode = undefined;
  await database.execute('UPDATE graphile_worker._private_jobs SET run_at = now()');
  await pollJobCounts().toEqual(noJobs);
  expect(deliveredTo).not.toContain(email);
});

test.each([
  [71, 1],
  [73, 0],
])('%i hours after its last attempt, %i failed job remains', async (hours, failed) => {
  await database.runTransaction(async (transaction) => {
    await queueMail(transaction, mail);
    await transaction.execute(
      `UPDATE graphile_worker._private_jobs
       SET attempts = max_attempts, run_at = now() - make_interval(hours => $1)`,
      [hours],
    );
  });
  await server.runDueWork();
  expect(await countJobsByState(database)).toMatchObject({ failed });
});
