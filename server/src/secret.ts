import { createHmac, createSecretKey } from 'node:crypto';
import { type Database, sql } from './database';
import { StartError } from './StartError';

/** A hex HMAC under the server's secret. `purpose` keeps different uses apart. */
export type KeyedHash = (purpose: string, value: string) => string;

export function keyedHashWith(secret: string): KeyedHash {
  const key = createSecretKey(secret, 'utf8');
  return (purpose, value) =>
    createHmac('sha256', key).update(`${purpose}:${value}`).digest('hex');
}

/** Another secret would sign everyone out and make every national ID check fail, in silence. */
export async function checkSecret(
  database: Database,
  keyedHash: KeyedHash,
): Promise<void> {
  const check = keyedHash('secret-check', '');
  const { secret_check } = await database.system.one(
    sql`insert into installation (secret_check) values (${check}) on conflict do nothing`,
    sql`select secret_check from installation`,
  );
  if (secret_check !== check) {
    throw new StartError(
      'APP_SECRET: this is not the secret that the database was made with. Use the first one, from the file "secret" in DATA_DIR or in a backup.',
    );
  }
}
