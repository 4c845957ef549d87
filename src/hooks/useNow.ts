import { useEffect, useState } from 'react';

/** Returns Unix time in milliseconds, and renders the caller again every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);
  return nowMs;
}
