import type { Account } from '../../client';

/** Servers on one database, which can be backed up and restored. They keep their addresses. */
export interface Federation {
  urls: string[];
  staff(): Account;
  /** Makes the account, if the database lacks it. */
  signIn(email: string): Promise<Account>;
  codeFor(email: string): Promise<string>;
  /** Gives the backup's folder. */
  backUp(): Promise<string>;
  restore(folder: string): Promise<void>;
}
