import { afterAll, expect, test, vi } from 'vitest';
import { isUrlServing } from '../../dev/managed-process';
import { startSmtpReceiver } from '../../dev/stand-ins/smtp-receiver';
import { createSmtpMailer } from '../../server/src/adapters/smtp-mailer';
import { countJobsByState } from '../../server/src/queries/job-queue';
import { queueSms } from '../../server/src/workflows/alerts/delivery';
import { findFreePort } from '../support/ports';
import { startTestServer } from '../support/test-server';

const sms = { to: '+12025550142', text: 'Hello' };
const smtpPort = await findFreePort();
const mailer = createSmtpMailer(`smtp://127.0.0.1:${smtpPort}`, 'support@semestay.example');
const server = await startTestServer({ overrideServices: (services) => ({ ...services, mailer }) });
afterAll(server.stop);

test('a sign-up code is delivered after an SMTP outage', async ({ onTestFinished }) => {
  await server.api.post('/auth/signup', {
    email: 'sam@example.com',
    password: 'violet kettle harbour',
  });
  await expect.poll(() => countJobsByState(server.database)).toMatchObject({ retrying: 1 });

  const messages = [];
  const receiver = await startSmtpReceiver(
    async (message) => void messages.push(message),
    smtpPort,
  );
  onTestFinished(receiver.stop);

  await expect
    .poll(() => messages)
    .toMatchObject([{ to: 'sam@example.com', text: expect.stringMatching(/\d{6}/) }]);
});

test('a job that a crashed process had locked is run', async () => {
  await server.database.runTransaction(async (transaction) => {
    await queueSms(transaction, sms);
    await transaction.execute(
      `UPDATE graphile_worker._private_jobs
       SET attempts = 1, locked_by = 'crashed', locked_at = now() - interval '3 minutes'`,
    );
  });
  await server.runDueWork();
  await expect.poll(() => server.listMessages(sms.to)).toMatchObject([sms]);
});

test('shutdown waits for a running job', async () => {
  const sendSms = vi.fn(async () => {
    await vi.waitUntil(async () => !(await isUrlServing(`${stoppingServer.url}/health`)), {
      interval: 500,
      timeout: 30_000,
    });
    await stoppingServer.database.execute('SELECT 1');
  });
  const stoppingServer = await startTestServer({
    overrideServices: (services) => ({ ...services, smsSender: { sendSms } }),
  });
  await queueSms(stoppingServer.database, sms);
  await expect.poll(() => sendSms).toHaveBeenCalled();

  await stoppingServer.stop();

  expect(sendSms).toHaveResolved();
});
