export const POLL_INTERVAL_MS = 3000;

/**
 * Calls `poll` now and then every `POLL_INTERVAL_MS`, measured from start to start. A slow call
 * delays the next one, so that two never overlap. Returns a function that stops and aborts.
 */
export function startPolling(poll: (signal: AbortSignal) => Promise<unknown>): () => void {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runLoop() {
    while (!controller.signal.aborted) {
      const interval = new Promise<void>((resolve) => {
        timer = setTimeout(resolve, POLL_INTERVAL_MS);
      });
      await poll(controller.signal);
      await interval;
    }
  }

  void runLoop();
  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}
