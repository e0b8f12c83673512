import nodemailer, { type Transporter } from 'nodemailer';
import type { Settings } from '../settings';
import { MailFailure } from './MailFailure';
import type { Message } from './messages';

export interface Mailer {
  /** Sends at once, or throws a `MailFailure`. Mail that can wait goes through `app.mail_staff`. */
  send(to: string, message: Message): Promise<void>;
  close(): void;
}

function openTransport(url: string): Transporter {
  const { username, password } = new URL(url);
  return nodemailer.createTransport({
    url,
    // Or a server that offers no STARTTLS would be sent the password in clear.
    ...((username || password) && { requireTLS: true }),
    connectionTimeout: 5_000,
    greetingTimeout: 5_000,
    socketTimeout: 10_000,
  });
}

export function createMailer(settings: Settings): Mailer {
  // Only a demo or stand-in may run without a mail server.
  const transport = settings.SMTP_URL
    ? openTransport(settings.SMTP_URL)
    : undefined;
  const host = new URL(settings.PUBLIC_URL ?? 'http://localhost').hostname;
  const from = settings.MAIL_FROM ?? {
    name: settings.FEDERATION_NAME,
    address: `no-reply@${host}`,
  };
  return {
    async send(to, message) {
      await transport
        ?.sendMail({ from, to, ...message })
        .catch((cause: unknown) => {
          throw new MailFailure(cause);
        });
    },
    close: () => transport?.close(),
  };
}
