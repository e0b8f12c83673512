import { expect, onTestFinished, test } from 'vitest';
import { newEmail } from '../../../testing/client';
import { startMailServer } from '../../../testing/mailServer';
import { createMailer } from '../../src/mail';
import { serverForFile } from '../support/testServer';

const SENDER = 'app@federation.example';
const server = serverForFile({ MAIL_FROM: SENDER });

async function askForCode(email, refused, reply) {
  server.mail.refusals.clear();
  server.mail.refusals.set(refused, reply);
  server.logLines.length = 0;
  return server.guest.send('POST', '/auth/code', { email });
}

test.each([
  '550 5.1.1 <sender@relay.example>: Recipient address rejected: User unknown in relay recipient table',
  '550 5.1.1 The email account that you tried to reach does not exist',
  '550 5.1.2 Host unknown',
  '501 5.1.3 Bad recipient address syntax',
  '556 5.1.10 Recipient address has null MX',
  '550 5.2.1 The email account that you tried to reach is inactive',
  '550 5.5.0 Requested action not taken: mailbox unavailable',
  '550 Unrouteable address',
  '550 No such user here',
])('the member is asked to check the address after "%s"', async (reply) => {
  const email = newEmail();
  expect(await askForCode(email, email, reply)).toMatchObject({
    status: 400,
    data: { field: 'email', message: expect.stringContaining('for mistakes') },
  });
});

test.each([
  ['RCPT TO 554 5.7.1', '554 5.7.1 Relay access denied'],
  ['RCPT TO 553 5.7.1', '553 5.7.1 Sender address rejected: not owned by user'],
  ['RCPT TO 550 5.1.0', '550 5.1.0 Sender address rejected: User unknown'],
  ['RCPT TO 553 5.1.8', '553 5.1.8 Domain does not exist'],
  ['RCPT TO 530 5.7.0', '530 5.7.0 Authentication required'],
  ['RCPT TO 552 5.2.2', '552 5.2.2 Over quota'],
  ['RCPT TO 450 4.1.1', '450 4.1.1 User unknown, try later'],
  ['RCPT TO 550', '550 relay not permitted'],
  ['RCPT TO 550', '550 Sender verify failed: unrouteable address'],
  [
    'RCPT TO 553',
    "553 sorry, that domain isn't in my list of allowed rcpthosts",
  ],
  ['MAIL FROM 550 5.1.1', '550 5.1.1 No such user'],
])(
  'the operator reads %s in the log after "%s", and the member is not blamed',
  async (logged, reply) => {
    const email = newEmail();
    const refused = logged.startsWith('MAIL FROM') ? SENDER : email;
    const { status, data } = await askForCode(
      email,
      refused,
      `${reply} <${email}>`,
    );
    expect([status, data.code]).toEqual([503, 'mail_unavailable']);
    expect(JSON.parse(server.logLines[0]).err.code).toBe(`EENVELOPE ${logged}`);
    expect(server.logLines.join()).not.toContain(email);
  },
);

/** Sends with a password to a server that would take it, with or without TLS. */
async function sendWithPassword(query, disabledCommands) {
  const logins = [];
  const mail = await startMailServer(0, {
    disabledCommands,
    allowInsecureAuth: true,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ password, secure });
      done(null, { user: username });
    },
  });
  onTestFinished(mail.stop);
  const failure = await createMailer({
    ...server.services.settings,
    SMTP_URL: `smtp://user:p%40ss@127.0.0.1:${mail.port}${query}`,
  })
    .send(newEmail(), { subject: 'Subject', text: 'Text' })
    .catch((error) => error);
  return { logins, failure, inbox: mail.inbox };
}

test.each([
  '',
  '?ignoreTLS=true',
  '?opportunisticTLS=true',
  '?requireTLS=false',
])(
  'a server without TLS is never sent the password, on loopback too ("%s")',
  async (query) => {
    expect(await sendWithPassword(query, ['STARTTLS'])).toMatchObject({
      logins: [],
      inbox: [],
      failure: {
        reason: 'outage',
        code: expect.stringMatching(/^ETLS STARTTLS 5/),
      },
    });
  },
);

test('the password goes after STARTTLS, and only to a certificate that is trusted', async () => {
  expect(await sendWithPassword('', [])).toMatchObject({
    logins: [],
    inbox: [],
  });
  expect(
    await sendWithPassword('?tls.rejectUnauthorized=false', []),
  ).toMatchObject({
    logins: [{ password: 'p@ss', secure: true }],
    inbox: [{ subject: 'Subject' }],
  });
});
