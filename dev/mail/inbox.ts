import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { SMTPServer } from 'smtp-server';

export const LOOPBACK = '127.0.0.1';
const MOST_KEPT = 500;

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: Date;
}

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  mails: ReceivedMail[];
  stop(): Promise<void>;
}

/** The parser is slow to load, so it is left out of the server's start. */
const parseMail = async (stream: Readable) =>
  (await import('mailparser')).simpleParser(stream);

/** An SMTP server on this machine that keeps mail in memory, and sends none. */
export async function startInbox(port = 0): Promise<Inbox> {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      parseMail(stream).then(({ subject = '', text = '' }) => {
        for (const { address: to } of envelope.rcptTo) {
          mails.unshift({ to, subject, text, receivedAt: new Date() });
        }
        mails.splice(MOST_KEPT);
        done();
      }, done);
    },
  });
  // A sender that dies in mid-mail is no reason to stop.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, LOOPBACK), 'listening');
  return {
    smtpUrl: `smtp://${LOOPBACK}:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
