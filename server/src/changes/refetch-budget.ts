import { performance } from "node:perf_hooks";
import type { DeferredResource } from "@dawnstand/contract";

/** About the CPU time, of the server and PostgreSQL, that one phone's refetch of each resource takes. */
const REFETCH_COSTS_MS: Record<DeferredResource, number> = {
  editions: 200,
  news: 10,
  "product-details": 400,
  products: 30,
  "return-forms": 80,
};
const MAX_BALANCE_MS = 1500;

/**
 * Paces the refetches that follow a change for a whole distributor. It is a token bucket that fills
 * only while the event loop is idle, so those refetches yield to polls, sales and marks.
 */
export class RefetchBudget {
  /** The event loop's total idle time at which the balance is 0. */
  private spentIdleMs = -Infinity;

  claimRefetch(resources: readonly DeferredResource[]): boolean {
    const idleMs = performance.eventLoopUtilization().idle;
    if (this.spentIdleMs >= idleMs) return false;
    // The balance may become negative, so that cheap claims cannot starve a costly one.
    const costMs = resources.reduce((total, resource) => total + REFETCH_COSTS_MS[resource], 0);
    this.spentIdleMs = Math.max(this.spentIdleMs, idleMs - MAX_BALANCE_MS) + costMs;
    return true;
  }
}
