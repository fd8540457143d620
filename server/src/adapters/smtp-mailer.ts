import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports/mailer';
import { PermanentDeliveryError } from '../ports/permanent-delivery-error';

const SMTP_TIMEOUT_MS = 15_000;
const AUTHENTICATION_REQUIRED = 530;

interface SmtpError extends Error {
  command?: string;
  responseCode?: number;
}

/** A 5xx reply to the login or the sender means a wrong setting, so that mail waits for the fix. */
function rethrowSmtpError(error: SmtpError): never {
  const { command, responseCode = 0 } = error;
  const isAboutThisMail = command === 'RCPT TO' || command === 'DATA';
  if (isAboutThisMail && responseCode >= 500 && responseCode !== AUTHENTICATION_REQUIRED) {
    throw new PermanentDeliveryError(`SMTP ${command} was refused with ${responseCode}`);
  }
  throw error;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text, unsubscribeUrl, attachments }) {
      await transport
        .sendMail({
          from,
          to: { name: '', address: to },
          subject,
          text,
          list: unsubscribeUrl ? { unsubscribe: unsubscribeUrl } : undefined,
          headers: unsubscribeUrl ? { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' } : {},
          attachments,
        })
        .catch(rethrowSmtpError);
    },
    close: () => transport.close(),
  };
}
