import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 60_000;

/** Returns the time in milliseconds, updated once a minute. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
