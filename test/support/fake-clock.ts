import { vi } from "vitest";

const TICK_MS = 5;
const SPEED_FACTOR = 20;

/**
 * Runs `action` while every `setTimeout` that it starts elapses 20 times faster. For timeouts that
 * start after real I/O, where a test cannot know the moment at which to advance the clock.
 */
export async function runWithFastClock<Result>(action: () => Promise<Result>) {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  const ticker = setInterval(() => vi.advanceTimersByTime(TICK_MS * SPEED_FACTOR), TICK_MS);
  try {
    return await action();
  } finally {
    clearInterval(ticker);
    vi.useRealTimers();
  }
}
