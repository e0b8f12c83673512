import { QueryClientProvider } from '@tanstack/react-query';
import {
  useEffect,
  useReducer,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { queryClient } from '../api/storage/queryClient';
import { FederationProvider } from './federation';
import { startRuntime, type Runtime, type StorageProblem } from './runtime';
import { SessionProvider } from './session';

type Props = PropsWithChildren<{
  renderProblem?: (problem: StorageProblem, retry: () => void) => ReactNode;
}>;

/** Mounts its children once the device's stored state has been read. */
export function DataProvider({ renderProblem, children }: Props): ReactNode {
  const [runtime, setRuntime] = useState<Runtime | StorageProblem>();
  const [tries, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let stop = (): void => undefined;
    let mounted = true;
    void startRuntime().then((started) => {
      if (typeof started !== 'string') stop = started.stop;
      if (mounted) setRuntime(started);
      else stop();
    });
    return () => {
      mounted = false;
      stop();
    };
  }, [tries]);

  if (runtime === undefined) return null;
  if (typeof runtime === 'string') return renderProblem?.(runtime, retry);
  return (
    <StoreProvider store={runtime.store}>
      <QueryClientProvider client={queryClient}>
        <FederationProvider>
          <SessionProvider session={runtime.session}>
            {children}
          </SessionProvider>
        </FederationProvider>
      </QueryClientProvider>
    </StoreProvider>
  );
}
