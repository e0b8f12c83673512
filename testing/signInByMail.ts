import { type Account, accountOf, Client, newEmail } from './client';
import type { MailServer } from './mailServer';

/** Signs in on a real server, which sends its codes to this mail server. */
export async function signInByMail(
  url: string,
  mail: MailServer,
  email = newEmail(),
): Promise<Account> {
  const guest = new Client(url);
  await guest.post('/auth/code', { email });
  const { text } = mail.inbox.findLast(
    ({ to, subject }) => to === email && subject.includes('sign-in'),
  )!;
  const [code] = /\d{6}/.exec(text)!;
  return accountOf(url, await guest.post('/auth/verify', { email, code }));
}
