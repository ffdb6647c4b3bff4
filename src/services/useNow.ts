import { useEffect, useState } from 'react';
import { useServices } from './ServicesProvider';

const DEFAULT_INTERVAL_MS = 60_000;

/** Returns the clock's time, refreshed every `intervalMs` and when the app becomes visible. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const { clock, appVisibility } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(() => {
    const refreshTime = () => setNowMs(clock.now());
    const cancelInterval = clock.setInterval(refreshTime, intervalMs);
    const unsubscribe = appVisibility.subscribe(refreshTime);
    return () => {
      cancelInterval();
      unsubscribe();
    };
  }, [clock, appVisibility, intervalMs]);
  return nowMs;
}
