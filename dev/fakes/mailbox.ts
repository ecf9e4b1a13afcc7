import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../httpServers';

const MAX_STORED_MESSAGE_COUNT = 1000;
const CLOSE_TIMEOUT_MS = 100;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailbox {
  port: number;
  /** While false, the SMTP server refuses every message with a temporary error. */
  isAccepting: boolean;
  /** Newest first. */
  listMessages(recipient?: string): Promise<MailMessage[]>;
  stop(): Promise<void>;
}

/** An SMTP server that keeps messages in memory. It parses them when they are read, so load tests do not pay for it. */
export async function startMailbox(port: number): Promise<Mailbox> {
  const storedMessages: { to: string; source: Buffer }[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onMailFrom(_address, _session, callback) {
      callback(mailbox.isAccepting ? null : Object.assign(new Error('Service unavailable'), { responseCode: 451 }));
    },
    onData(stream, session, callback) {
      stream.toArray().then((chunks: Buffer[]) => {
        const source = Buffer.concat(chunks);
        storedMessages.unshift(...session.envelope.rcptTo.map(({ address }) => ({ to: address, source })));
        storedMessages.splice(MAX_STORED_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  // smtp-server reports a client's dropped connection as a server error.
  smtpServer.on('error', () => undefined);
  const socketServer = smtpServer.listen(port, LOOPBACK_HOST);
  await once(socketServer, 'listening');

  const mailbox: Mailbox = {
    port: (socketServer.address() as AddressInfo).port,
    isAccepting: true,
    listMessages(recipient) {
      const matchingMessages = storedMessages.filter(({ to }) => !recipient || to === recipient.trim().toLowerCase());
      return Promise.all(
        matchingMessages.map(async ({ to, source }) => {
          const { subject = '', text = '' } = await simpleParser(source);
          return { to, subject, text };
        }),
      );
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
  return mailbox;
}
