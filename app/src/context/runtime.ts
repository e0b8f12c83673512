import { focusManager } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { readCached } from '../api/storage/cache';
import { repeatFailedRefreshes } from '../api/storage/cache/fetched';
import {
  followChanges,
  guardOwnRecords,
  pollChanges,
  refreshSoon,
  refreshStatus,
  restartChanges,
  stopChanges,
} from '../api/storage/changes';
import { readPreference } from '../api/storage/preferences';
import { isUnreachable } from '../api/transport/failure';
import { contactRestored, loadServerClock } from '../api/transport/serverClock';
import {
  accessDenied,
  actAs,
  tokenRejected,
} from '../api/transport/credentials';
import { textDamaged } from '../api/resources/documents/copies';
import { federationRecord } from '../api/resources/federation';
import { groundChoice } from '../api/resources/grounds/choice';
import { keptLists } from '../api/resources/keptLists';
import { queryClient, SERVER } from '../api/storage/queryClient';
import { bestEffort } from '../helpers/bestEffort';
import { watchConnectivity } from '../helpers/network/connectivity';
import { isInForeground, watchForeground } from '../helpers/foreground';
import { watchOtherTabs } from '../helpers/storage/otherTabs';
import { claimStorage } from '../helpers/storage/storageFormat';
import { connectivityChanged, resumed, wokenChanged } from '../reducers/device';
import { damageSuspected } from '../reducers/documents';
import { startStore, type AppStore } from '../sagas/store';
import { keepOwnRecords } from '../sagas/uploads';
import { SessionStore } from './sessionStore';
import { keepUnsentReminder } from './unsentReminder';

/** Everything that runs behind the screens. */
export interface Runtime {
  store: AppStore;
  session: SessionStore;
  stop: () => void;
}

export type StorageProblem = 'newer_format' | 'unreadable';

function refreshScreens(): void {
  void queryClient.invalidateQueries({ queryKey: [SERVER] });
}

function followSession(session: SessionStore): void {
  followChanges(session.snapshot().profile?.id ?? null, {
    lists: keptLists,
    setProfile: session.setProfile,
    storeProfile: session.storeProfile,
    release: Constants.expoConfig?.version ?? '',
    chosenGroundId: async (accountId) =>
      (await readPreference(groundChoice, accountId)).chosenId,
  });
}

function connect(store: AppStore, session: SessionStore): (() => void)[] {
  const resume = (): void => {
    store.dispatch(resumed());
    void session.eraseDeletedAccounts();
  };
  store.dispatch(wokenChanged(!isInForeground()));
  let starting = true;
  return [
    stopChanges,
    guardOwnRecords((reload) => store.dispatch(keepOwnRecords(reload))),
    session.subscribe(() => followSession(session)),
    tokenRejected.listen(session.expire),
    textDamaged.listen((id) => store.dispatch(damageSuspected(id))),
    watchOtherTabs(session.followOtherTab),
    // The fresh profile then puts the locked or pending message on screen.
    accessDenied.listen(() => void bestEffort(pollChanges())),
    contactRestored.listen(() => {
      store.dispatch(resumed());
      repeatFailedRefreshes();
      if (isUnreachable(refreshStatus.snapshot().failure))
        void bestEffort(pollChanges());
    }),
    watchForeground((inForeground) => {
      focusManager.setFocused(inForeground);
      if (!inForeground) return;
      store.dispatch(wokenChanged(false));
      refreshSoon();
      resume();
    }),
    watchConnectivity((connectivity) => {
      store.dispatch(connectivityChanged(connectivity));
      if (!starting) {
        // Going offline too: it is the failed request that shows the offline label.
        restartChanges();
        refreshScreens();
        if (connectivity.connected) resume();
      }
      starting = false;
    }),
  ];
}

/** Reads what the device holds, and waits for no request. */
async function boot(): Promise<Runtime | StorageProblem> {
  const stops: (() => void)[] = [() => actAs(null), () => queryClient.clear()];
  const stop = (): void =>
    stops
      .splice(0)
      .reverse()
      .forEach((end) => end());
  try {
    if (!(await claimStorage())) return 'newer_format';
    await Promise.all([
      bestEffort(loadServerClock()),
      bestEffort(readCached(federationRecord)),
    ]);
    const { store, stop: stopSagas } = startStore();
    const session = new SessionStore(store.dispatch);
    stops.push(stopSagas, ...connect(store, session));
    await session.open();
    stops.push(keepUnsentReminder(store, session));
    void session.eraseDeletedAccounts();
    return { store, session, stop };
  } catch {
    stop();
    return 'unreadable';
  }
}

let shared: { started: ReturnType<typeof boot>; users: number } | null = null;

/**
 * The screens and the background task run in one JavaScript, and share one runtime, so
 * that there is never a second sender. It stops when the last of them has stopped it.
 */
export async function startRuntime(): Promise<Runtime | StorageProblem> {
  const own = (shared ??= { started: boot(), users: 0 });
  own.users += 1;
  const runtime = await own.started;
  if (typeof runtime === 'string') {
    if (shared === own) shared = null;
    return runtime;
  }
  let stopped = false;
  const stop = (): void => {
    if (stopped) return;
    stopped = true;
    own.users -= 1;
    if (own.users > 0) return;
    shared = null;
    runtime.stop();
  };
  return { ...runtime, stop };
}
