import { useEffect, useState } from 'react';

const clock = () => new Date().toISOString();

/** The present instant, which moves on every `tickMs` while the screen stays open. */
export function useNow(tickMs) {
  const [now, setNow] = useState(clock);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return now;
}
