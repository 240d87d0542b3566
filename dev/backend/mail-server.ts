import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, PORTS } from './addresses';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: number;
}

/** Accepts every message and delivers none. Resolves to a function that stops the server. */
export async function startMailServer(onMessage: (message: InboxMessage) => void) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, finishDelivery) {
      simpleParser(stream).then((mail) => {
        onMessage({
          to: envelope.rcptTo.map((recipient) => recipient.address).join(', '),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          receivedAt: Date.now(),
        });
        finishDelivery();
      }, finishDelivery);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');
  return () => new Promise<void>((resolve) => smtpServer.close(resolve));
}
