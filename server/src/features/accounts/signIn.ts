import { randomBytes, randomInt } from 'node:crypto';
import {
  type Profile,
  type Session,
  SIGN_IN_CODE_LENGTH,
} from '@hunting/core/accounts';
import { sql } from '../../database';
import { invalidInput, UnavailableError, refusal } from '../../errors/ApiError';
import type { MailFailure } from '../../mail/MailFailure';
import { signInCodeMessage } from '../../mail/messages';
import type { Services } from '../../services';
import { profileColumns } from './queries';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

/** A new code replaces the address's last one, but only once it has been sent. */
export async function issueCode(
  services: Services,
  email: string,
): Promise<string> {
  const { database, keyedHash, mail, settings } = services;
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  await mail
    .send(
      email,
      signInCodeMessage(settings.FEDERATION_NAME, code, CODE_MINUTES),
    )
    .catch((failure: MailFailure) => {
      throw failure.reason === 'bad_mailbox'
        ? invalidInput('mailbox', 'email')
        : new UnavailableError('mail', failure);
    });
  await database.system.rows(sql`
    insert into sign_in_codes (email_hash, code_hash, expires_at)
    values (${keyedHash('email', email)}, ${keyedHash('code', `${email}:${code}`)},
      now() + make_interval(mins => ${CODE_MINUTES}))
    on conflict (email_hash) do update
    set code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`);
  return code;
}

/** Counting the try and using the code up are one statement, so parallel guesses gain nothing. */
export async function redeemCode(
  { database, keyedHash }: Services,
  email: string,
  code: string,
): Promise<void> {
  const codeHash = keyedHash('code', `${email}:${code}`);
  const attempt = await database.system.maybe<{ matches: boolean }>(sql`
    update sign_in_codes
    set tries = case when code_hash = ${codeHash} then ${CODE_TRIES} else tries + 1 end
    where email_hash = ${keyedHash('email', email)} and tries < ${CODE_TRIES} and expires_at > now()
    returning code_hash = ${codeHash} as matches`);
  if (!attempt) {
    throw refusal('code_expired').at('code');
  }
  if (!attempt.matches) {
    throw refusal('wrong_code').at('code');
  }
}

/** Makes the profile at the address's first sign-in. */
export async function openSession(
  { database, keyedHash }: Services,
  email: string,
): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const profile = await database.system.one<Profile>(
    sql`insert into profiles (email, role)
      values (${email}, case when exists (select from staff_emails where email = ${email})
        then 'staff' else 'user' end)
      on conflict (email) do nothing`,
    sql`insert into tokens (hash, profile_id)
      select ${keyedHash('token', token)}, id from profiles where email = ${email}`,
    sql`select ${profileColumns} from profiles where email = ${email}`,
  );
  return { token, profile };
}
