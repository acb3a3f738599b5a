import { useEffect, useState } from 'react';

/** Counts down from mount. It reads the clock, since timers stop in the background. */
export function useCountdown(durationSeconds: number): {
  secondsLeft: number;
  restartCountdown: () => void;
} {
  const [startMs, setStartMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSeconds = Math.max(0, Math.floor((nowMs - startMs) / 1000));
  const secondsLeft = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { secondsLeft, restartCountdown: () => setStartMs(Date.now()) };
}
