import { useEffect, useState } from 'react';

/** Whole seconds until a moment, counting down to zero. */
export function useSecondsUntil(moment: number | string): number {
  const [, tick] = useState(0);
  const seconds = Math.max(0, Math.ceil((new Date(moment).getTime() - Date.now()) / 1000));
  const running = seconds > 0;
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => tick(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [running]);
  return seconds;
}
