import { useCallback, useEffect, useState } from 'react';

/** Counts down to a deadline, so the time that the app spends in the background is counted too. */
export function useCountdown(initialSeconds = 0): [secondsLeft: number, restart: (seconds: number) => void] {
  const [now, setNow] = useState(Date.now);
  const [deadline, setDeadline] = useState(now + initialSeconds * 1000);
  const isRunning = deadline > now;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isRunning]);

  const restart = useCallback((seconds: number) => {
    const startTime = Date.now();
    setNow(startTime);
    setDeadline(startTime + seconds * 1000);
  }, []);

  return [Math.max(0, Math.ceil((deadline - now) / 1000)), restart];
}
