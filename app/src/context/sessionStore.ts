import type { Profile, Session } from '@hunting/core/accounts';
import {
  accountWasDeleted,
  deleteOwnAccount,
  revokeToken,
  verifyCode,
} from '../api/resources/accounts';
import { writeInTurn } from '../api/storage/cache/localCache';
import { refreshChanges } from '../api/storage/changes';
import { actAs, authHeaders } from '../api/transport/credentials';
import { queryClient } from '../api/storage/queryClient';
import { bestEffort } from '../helpers/bestEffort';
import { eraseFolder } from '../helpers/storage/eraseFolder';
import { eraseToken, saveToken } from '../helpers/storage/keychain';
import { createSignal } from '../helpers/signal';
import {
  keysUnder,
  readValue,
  removeValues,
  writeValue,
} from '../helpers/storage/keyValues';
import { accountFolder, OWNED_FOLDERS } from '../helpers/storage/storagePaths';
import { strings } from '../i18n';
import { accountChanged, resumed } from '../reducers/device';
import type { AppDispatch } from '../sagas/store';
import { earlierAccountsOf, handOver, noteAddress } from './lostAccount';

export interface SessionState {
  profile: Profile | null;
  /** The server ended the last session, rather than the user. */
  expired: boolean;
}

const PROFILE_KEY = 'profile';
/** Folders still to be erased, should the app be killed while it signs out. */
const ERASING_KEY = 'erasing';

const foldersOf = (accountId: string): string[] =>
  OWNED_FOLDERS.map((folder) => `${folder}/${accountId}`);

async function storedAccountIds(): Promise<Set<string>> {
  const keys = await Promise.all(OWNED_FOLDERS.map(keysUnder));
  return new Set(keys.flat().flatMap((key) => key.split('/').slice(1, 2)));
}

function eraseFolders(folders: string[]): Promise<void> {
  return writeInTurn(null, async () => {
    await Promise.all(folders.map(eraseFolder));
  });
}

function forgetQueriesOf(accountId: string | undefined): void {
  if (accountId === undefined) return;
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey.includes(accountId),
  });
}

/** Who is signed in, on the device and in every part of the app that must know. */
export class SessionStore {
  private state: SessionState = { profile: null, expired: false };
  private readonly changed = createSignal();
  private isProfileStored = true;
  private leaving: Promise<unknown> = Promise.resolve();

  constructor(private readonly dispatch: AppDispatch) {}

  readonly subscribe = this.changed.listen;
  readonly snapshot = (): SessionState => this.state;

  async open(): Promise<void> {
    const unfinished = await readValue<string[]>(ERASING_KEY);
    if (unfinished) await this.erase(unfinished);
    this.become(await readValue<Profile>(PROFILE_KEY));
  }

  readonly signIn = async (email: string, code: string): Promise<Profile> => {
    // First, so that a failure here does not spend the code.
    const earlierIds = await earlierAccountsOf(email, await storedAccountIds());
    const session = await verifyCode(email, code);
    await this.adopt(session, earlierIds);
    return session.profile;
  };

  async adopt(
    { token, profile }: Session,
    earlierIds: string[] = [],
  ): Promise<void> {
    await this.leaving;
    try {
      await noteAddress(profile.id, profile.email);
      for (const id of earlierIds) await handOver(id, profile.id);
      await saveToken(profile.id, token);
      await writeValue(PROFILE_KEY, profile);
    } catch (cause) {
      throw new Error(strings.queue.notSaved, { cause });
    }
    this.become(profile, { token });
  }

  /** Erases the account's cached data and keeps its unsent work. Works offline. */
  readonly signOut = async (): Promise<void> => {
    const id = this.state.profile?.id;
    if (!id) return;
    const headers = await authHeaders(id).catch(() => null);
    if (headers) void bestEffort(revokeToken(headers));
    await this.leave([accountFolder(id)]);
  };

  readonly deleteAccount = async (): Promise<void> => {
    const id = this.state.profile?.id;
    if (!id) return;
    await deleteOwnAccount(id);
    await this.leave(foldersOf(id));
  };

  /** Hides the account's data, and erases it only if the account proves to be gone. */
  readonly expire = (accountId: string): void => {
    if (accountId !== this.state.profile?.id) return;
    // A sign-in on version 0.1.0 left none. It also lets `storedAccountIds` find an account that has only files.
    void bestEffort(noteAddress(accountId, this.state.profile.email));
    void bestEffort(this.leave([], { expired: true })).then(
      this.eraseDeletedAccounts,
    );
  };

  /** Of the accounts that have left data on this phone, erases those that the server says were deleted. */
  readonly eraseDeletedAccounts = async (): Promise<void> => {
    try {
      for (const id of await storedAccountIds()) {
        if (id === this.state.profile?.id || !(await accountWasDeleted(id)))
          continue;
        await eraseFolders(foldersOf(id));
        if (this.state.expired) this.publish({ profile: null, expired: false });
      }
    } catch {
      // It is asked again at the next start, or return to the app or the network.
    }
  };

  /** Takes a profile that the server has just answered with. */
  readonly setProfile = (profile: Profile): void => {
    const before = this.state.profile;
    if (profile.id !== before?.id) return;
    if (JSON.stringify(profile) === JSON.stringify(before)) return;
    this.publish({ profile, expired: false });
    this.isProfileStored = false;
    void bestEffort(this.storeProfile());
    if (
      profile.membership_status !== before.membership_status ||
      profile.membership_expires !== before.membership_expires
    ) {
      this.dispatch(resumed());
    }
  };

  /** Rejects unless the profile that is shown is on the disk. */
  readonly storeProfile = async (): Promise<void> => {
    const { profile } = this.state;
    if (this.isProfileStored || !profile) return;
    await writeValue(PROFILE_KEY, profile);
    if (profile === this.state.profile) this.isProfileStored = true;
  };

  /** The tabs of a browser share one sign-in. The tab that changed it has done the storing and erasing. */
  readonly followOtherTab = (key: string, value: unknown): void => {
    if (key !== PROFILE_KEY) return;
    const profile = value as Profile | null;
    const id = this.state.profile?.id;
    if (profile?.id === id) {
      if (profile) this.publish({ profile, expired: false });
      return;
    }
    this.become(profile);
    forgetQueriesOf(id);
  };

  /** Gives the profile as the server has it now. Rejects if the server cannot be asked. */
  readonly refreshProfile = async (): Promise<Profile | null> => {
    await refreshChanges();
    return this.state.profile;
  };

  private async leave(
    folders: string[],
    { expired = false } = {},
  ): Promise<void> {
    const id = this.state.profile?.id;
    this.become(null, { expired });
    const done = this.erase(folders).finally(() => forgetQueriesOf(id));
    this.leaving = bestEffort(done);
    await done;
  }

  private async erase(folders: string[]): Promise<void> {
    await bestEffort(writeValue(ERASING_KEY, folders));
    await Promise.all([removeValues([PROFILE_KEY]), bestEffort(eraseToken())]);
    await eraseFolders(folders);
    await removeValues([ERASING_KEY]);
  }

  private become(
    profile: Profile | null,
    { token, expired = false }: { token?: string; expired?: boolean } = {},
  ): void {
    actAs(profile?.id ?? null, token);
    this.dispatch(accountChanged(profile?.id ?? null));
    this.publish({ profile, expired });
  }

  private publish(state: SessionState): void {
    this.state = state;
    this.changed.emit();
  }
}
