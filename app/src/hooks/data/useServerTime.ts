import { useEffect, useState } from 'react';
import { serverNow } from '../../api/transport/serverClock';
import { watchForeground } from '../../helpers/foreground';

/** The time by the server's clock, read again at each interval and on return to the app. */
export function useServerTime(everyMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const read = (): void => setNow(serverNow());
    const timer = setInterval(read, everyMs);
    const stopWatching = watchForeground(read);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [everyMs]);
  return now;
}
