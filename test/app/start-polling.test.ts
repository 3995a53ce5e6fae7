import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { startPolling } from "@/src/utils/requests/start-polling";

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

function startRecordedPolling(pollDurationMs) {
  const startTimesMs = [];
  const signals = [];
  const stopPolling = startPolling((signal) => {
    startTimesMs.push(Date.now());
    signals.push(signal);
    return new Promise((resolve) => setTimeout(resolve, pollDurationMs));
  });
  return { startTimesMs, signals, stopPolling };
}

test("polls start 3 s apart, whatever their duration", async () => {
  const { startTimesMs } = startRecordedPolling(1000);

  await vi.advanceTimersByTimeAsync(7000);

  expect(startTimesMs).toEqual([0, 3000, 6000]);
});

test("a slow poll delays the next one instead of overlapping it", async () => {
  const { startTimesMs } = startRecordedPolling(10_000);

  await vi.advanceTimersByTimeAsync(15_000);

  expect(startTimesMs).toEqual([0, 10_000]);
});

test.each([1000, 5000])(
  "stopping %i ms into a poll aborts it and starts no other",
  async (elapsedMs) => {
    const { signals, stopPolling } = startRecordedPolling(10_000);
    await vi.advanceTimersByTimeAsync(elapsedMs);

    stopPolling();
    await vi.advanceTimersByTimeAsync(60_000);

    expect(signals.map((signal) => signal.aborted)).toEqual([true]);
  },
);
