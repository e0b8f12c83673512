import nodemailer from 'nodemailer';
import { invalidInput, UnavailableError } from '../errors/ApiError';
import type { Settings } from '../settings';

export interface Mailer {
  /** Sends at once, or fails. Mail that can wait goes through `app.mail_staff`. */
  send(message: { to: string; subject: string; text: string }): Promise<void>;
  close(): void;
}

export function createMailer(settings: Settings): Mailer {
  // Only a demo or stand-in may run without a mail server.
  const transport = settings.SMTP_URL
    ? nodemailer.createTransport({
        url: settings.SMTP_URL,
        connectionTimeout: 5_000,
        greetingTimeout: 5_000,
        socketTimeout: 10_000,
      })
    : undefined;
  const host = new URL(settings.PUBLIC_URL ?? 'http://localhost').hostname;
  const from = settings.MAIL_FROM ?? {
    name: settings.FEDERATION_NAME,
    address: `no-reply@${host}`,
  };
  return {
    async send(message) {
      await transport
        ?.sendMail({ from, ...message })
        .catch((cause: unknown) => {
          const { command, responseCode = 0 } = cause as {
            command?: string;
            responseCode?: number;
          };
          throw command === 'RCPT TO' && responseCode >= 500
            ? invalidInput(
                'The mail server refused this address. Check it for mistakes.',
                'email',
              )
            : new UnavailableError('mail', cause);
        });
    },
    close: () => transport?.close(),
  };
}
