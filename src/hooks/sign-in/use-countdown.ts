import { useEffect, useState } from "react";

const SECOND_MS = 1000;

/** Counts down by the clock, not by ticks, since timers pause while the app is in the background. */
export function useCountdown(durationSeconds: number) {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startedAtMs);
  const elapsedSeconds = Math.floor(Math.max(0, nowMs - startedAtMs) / SECOND_MS);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartedAtMs(Date.now()) };
}
