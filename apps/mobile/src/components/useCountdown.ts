import { useEffect, useState } from 'react';

/** Returns the whole seconds left until `deadlineMs`, and re-renders as they pass. */
export function useCountdown(deadlineMs: number): number {
  const [tick, setTick] = useState(() => ({ deadlineMs, nowMs: Date.now() }));

  useEffect(() => {
    const update = () => {
      const nowMs = Date.now();
      setTick({ deadlineMs, nowMs });
      if (nowMs >= deadlineMs) clearInterval(timer);
    };
    const timer = setInterval(update, 1000);
    update();
    return () => clearInterval(timer);
  }, [deadlineMs]);

  return Math.max(Math.ceil((tick.deadlineMs - tick.nowMs) / 1000), 0);
}
