import { addDays, dayIn, startOfDayIn } from '@hunting/core/dates';
import type { Federation } from '@hunting/core/federation';
import { useQuery } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useReducer,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { refreshQuery } from '../api/storage/cache/fetched';
import { storedQuery } from '../api/storage/cache/localCache';
import { refreshStatus } from '../api/storage/changes';
import { clockChecked, serverNow } from '../api/transport/serverClock';
import { federationRecord } from '../api/resources/federation';
import { watchForeground } from '../helpers/foreground';
import { strings } from '../i18n';

export interface FederationValue {
  /** Null until this phone has reached the server once. */
  federation: Federation | null;
  name: string;
  timeZone: string;
  country: string | null;
  /** The day in the federation's time zone, by the server's clock. It changes at midnight. */
  today: string;
}

// Android's timers do not count time asleep, so one long timer would be late.
const LONGEST_WAIT_MS = 60_000;

const FederationContext = createContext<FederationValue | null>(null);

function useToday(timeZone: string): string {
  const [tick, lookAgain] = useReducer((count: number) => count + 1, 0);
  const today = dayIn(timeZone, serverNow());
  useEffect(() => {
    const midnight = startOfDayIn(timeZone, addDays(today, 1));
    const wait = Math.min(midnight - serverNow(), LONGEST_WAIT_MS);
    const timer = setTimeout(lookAgain, wait);
    return () => clearTimeout(timer);
  }, [timeZone, today, tick]);
  useEffect(() => watchForeground(() => lookAgain()), []);
  useEffect(() => clockChecked.listen(() => lookAgain()), []);
  return today;
}

export function FederationProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { data: table } = useQuery(storedQuery(federationRecord, null));
  const settings = useSyncExternalStore(
    refreshStatus.subscribe,
    () => refreshStatus.snapshot().settings,
  );
  useQuery({
    ...refreshQuery(federationRecord, null, settings),
    enabled: !table || (settings !== undefined && table.version !== settings),
    notifyOnChangeProps: [],
  });
  const federation = table?.rows;
  const timeZone = federation?.time_zone ?? 'UTC';
  const today = useToday(timeZone);
  const value = useMemo(
    () => ({
      federation: federation ?? null,
      name: federation?.name ?? strings.queue.unnamedFederation,
      country: federation?.country ?? null,
      timeZone,
      today,
    }),
    [federation, timeZone, today],
  );
  return <FederationContext value={value}>{children}</FederationContext>;
}

export function useFederation(): FederationValue {
  const value = use(FederationContext);
  if (!value) throw new Error('useFederation needs a DataProvider');
  return value;
}
