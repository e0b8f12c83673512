import { readToken } from '../../helpers/storage/keychain';
import { createSignal } from '../../helpers/signal';
import { ApiFailure } from './failure';

let current: { accountId: string; token: string | null } | null = null;

/** Emit the id of the account whose request was turned down. */
export const tokenRejected = createSignal<string>();
export const accessDenied = createSignal<string>();

export function actAs(accountId: string | null, token?: string): void {
  current = accountId === null ? null : { accountId, token: token ?? null };
}

export function currentAccountId(): string | null {
  return current?.accountId ?? null;
}

export function isCurrentToken(authorization: string | undefined): boolean {
  return authorization === bearer(current?.token ?? null).Authorization;
}

function bearer(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

/** Never gives one account's token for another's request. Also for images that load by URL. */
export async function authHeaders(
  accountId: string | null = currentAccountId(),
): Promise<Record<string, string>> {
  if (accountId === null) return {};
  const account = current;
  if (account?.accountId !== accountId) throw new ApiFailure('unreachable');
  try {
    account.token ??= await readToken(accountId);
  } catch {
    // A locked keychain delays the request. Sent bare, it would sign the user out.
    throw new ApiFailure('unreachable');
  }
  return bearer(account.token);
}
