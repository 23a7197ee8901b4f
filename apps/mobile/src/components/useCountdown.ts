import { useEffect, useState } from 'react';

function getSecondsUntil(deadlineMs: number): number {
  return Math.max(Math.ceil((deadlineMs - Date.now()) / 1000), 0);
}

/** Returns the whole seconds left until `deadlineMs`, and re-renders as they pass. */
export function useCountdown(deadlineMs: number): number {
  const [secondsLeft, setSecondsLeft] = useState(() => getSecondsUntil(deadlineMs));

  useEffect(() => {
    const update = () => {
      const seconds = getSecondsUntil(deadlineMs);
      setSecondsLeft(seconds);
      if (seconds === 0) clearInterval(timer);
    };
    const timer = setInterval(update, 1000);
    update();
    return () => clearInterval(timer);
  }, [deadlineMs]);

  return secondsLeft;
}
