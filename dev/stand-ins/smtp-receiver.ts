import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { ReceivedMessage } from './message-store';

export interface SmtpReceiver {
  url: string;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that passes each mail to `handleMessage`. */
export async function startSmtpReceiver(
  handleMessage: (message: ReceivedMessage, mail: ParsedMail) => Promise<void>,
  port = 0,
): Promise<SmtpReceiver> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 500,
    onData(stream, { envelope }, acknowledge) {
      simpleParser(stream)
        .then(async (mail) => {
          const { subject = '', text = '' } = mail;
          for (const { address } of envelope.rcptTo)
            await handleMessage({ to: address, subject, text }, mail);
        })
        .then(() => acknowledge(), acknowledge);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP receiver: ${error.message}`));
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
