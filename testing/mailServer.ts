import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface MailServer {
  url: string;
  port: number;
  inbox: ReceivedMail[];
  /** Replies such as "550 5.1.1 User unknown", for the senders and recipients to refuse. */
  refusals: Map<string, string>;
  /** Every recipient that a client has named, refused or not. */
  asked: string[];
  stop(): Promise<void>;
}

export async function startMailServer(
  port = 0,
  options: SMTPServerOptions = {},
): Promise<MailServer> {
  const inbox: ReceivedMail[] = [];
  const refusals = new Map<string, string>();
  const asked: string[] = [];
  function refusalOf(address: string): Error | undefined {
    const reply = address.startsWith('nobody@')
      ? '550 No such mailbox'
      : refusals.get(address);
    if (!reply) return undefined;
    return Object.assign(new Error(reply.slice(4)), {
      responseCode: parseInt(reply),
    });
  }
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: ({ address }, _session, done) => done(refusalOf(address)),
    onRcptTo({ address }, _session, done) {
      asked.push(address);
      done(refusalOf(address));
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo)
          inbox.push({ to: address, subject, text });
        done();
      }, done);
    },
    ...options,
  });
  // A client that is killed in mid-message is no fault of the test.
  smtp.on('error', () => {});
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const bound = (listener.address() as AddressInfo).port;
  return {
    url: `smtp://127.0.0.1:${bound}`,
    port: bound,
    inbox,
    refusals,
    asked,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
