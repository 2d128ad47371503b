import { useEffect, useState } from 'react';
import { useServices } from '../../../providers/services-context';

/** Returns the time, read again on each return to the foreground and, if given, every `intervalMs`. */
export function useNowMs(intervalMs?: number): number {
  const { appState, clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());
  useEffect(() => appState.subscribeToForeground(() => setNowMs(clock.getNowMs())), [appState, clock]);
  useEffect(() => {
    if (intervalMs === undefined) return;
    const timer = setInterval(() => appState.isInForeground() && setNowMs(clock.getNowMs()), intervalMs);
    return () => clearInterval(timer);
  }, [appState, clock, intervalMs]);
  return nowMs;
}
