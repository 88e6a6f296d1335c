import { useEffect, useReducer } from 'react';
import { getNow } from '../../lib/serverClock';

const REFRESH_INTERVAL_MS = 30_000;

/** The corrected time. It renders again periodically, so that an open screen sees an event start and the day change. */
export function useNow(): Date {
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return getNow();
}
