import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../../functions/domain/calendar.js';

/** The time in epoch milliseconds, renewed every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
