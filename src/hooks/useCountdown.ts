import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown(): void;
}

/** Counts by the clock, because timers stop while the app is in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.max(0, Math.round((now - startedAt) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    const timer = isRunning
      ? setInterval(() => setNow(Date.now()), 1000)
      : undefined;
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartedAt(Date.now()) };
}
