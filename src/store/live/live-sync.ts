import type { DeferredResource } from "@dawnstand/contract";
import type { AppDispatch } from "../types";
import { pollChanges } from "./poll-changes";
import { sweepCache } from "./sweep-cache";

export const MAX_SCREEN_DELAY_MS = 30_000;
export const MAX_HEAVY_DELAY_MS = 5 * 60_000;

/** Returns a function that is true on its first call, and then at random intervals. */
function createRandomSchedule(maxDelayMs: number): () => boolean {
  let lastDueAtMs = 0;
  let delayMs = 0;
  return () => {
    // The difference is negative after the phone's clock was set back.
    if (Math.abs(Date.now() - lastDueAtMs) < delayMs) return false;
    lastDueAtMs = Date.now();
    delayMs = Math.random() * maxDelayMs;
    return true;
  };
}

/**
 * Returns the step that an open app repeats every 3 s: one poll, and then a sweep of the cache.
 * Sweeps leave out a change for the whole distributor until the server grants its refetch. The
 * first step refetches everything that is outdated, without waiting.
 */
export function createLiveSync(dispatch: AppDispatch) {
  const claimScreenSweep = createRandomSchedule(MAX_SCREEN_DELAY_MS);
  // A catalog that is loaded row by row would otherwise cause a refetch after every poll.
  const claimCatalogSweep = createRandomSchedule(MAX_SCREEN_DELAY_MS);
  const claimHeavySweep = createRandomSchedule(MAX_HEAVY_DELAY_MS);
  let isFirstStep = true;
  let deferredResources: DeferredResource[] = [];

  /** Resolves after the poll. `sweep` runs on, so that a slow download delays no later poll. */
  return async function runStep(signal?: AbortSignal): Promise<{ sweep?: Promise<void> }> {
    const poll = await dispatch(pollChanges(signal, deferredResources));
    if (!poll) return {};
    deferredResources = poll.mayRefetchNow || isFirstStep ? [] : poll.deferredResources;
    isFirstStep = false;

    const claimGrantedSweep = () =>
      poll.mayRefetchNow && (poll.deferredResources.includes("news") || claimCatalogSweep());
    const scope = {
      urgentTags: poll.urgentTags,
      includesScreens: claimScreenSweep() || claimGrantedSweep(),
      includesHeavy: claimHeavySweep(),
      includesDeferred: deferredResources.length === 0,
    };
    return { sweep: dispatch(sweepCache(scope)) };
  };
}
