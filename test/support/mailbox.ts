import type { ParsedMail } from 'mailparser';
import { waitForJobs } from '../../dev/run-due-work';
import { startSmtpReceiver } from '../../dev/stand-ins/smtp-receiver';
import { createSmtpMailer } from '../../server/src/adapters/smtp-mailer';
import { startTestServer } from './test-server';

/** A test server whose mail is kept as it arrived over SMTP, with headers and attachments. */
export async function startServerWithMailbox() {
  const received: { to: string; mail: ParsedMail }[] = [];
  const receiver = await startSmtpReceiver(async ({ to }, mail) => {
    received.unshift({ to, mail });
  });
  const mailer = createSmtpMailer(receiver.url, 'support@semestay.example');
  const server = await startTestServer({
    overrideServices: (services) => ({ ...services, mailer }),
  });
  return {
    ...server,
    /** Newest first, once the queued ones are delivered. */
    async listMails(recipient: string) {
      await waitForJobs(server.database);
      return received.filter(({ to }) => to === recipient).map(({ mail }) => mail);
    },
    async stop() {
      await server.stop();
      await receiver.stop();
    },
  };
}
