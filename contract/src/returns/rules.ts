import type { Clock } from "../common/calendar.ts";
import { LIMITS } from "../common/limits.ts";
import type { ReturnState } from "./schemas.ts";

/** `state` is null when the vendor has no return on the form yet. */
export function checkReturnEditable(state: ReturnState | null): "return_locked" | null {
  return state === null || state === "draft" ? null : "return_locked";
}

export function checkReturnDeadline(deadline: string, clock: Clock): "deadline_passed" | null {
  return clock.now < new Date(deadline) ? null : "deadline_passed";
}

export function checkReturnSubmission(
  { deadline, copyCount }: { deadline: string; copyCount: number },
  clock: Clock,
): "deadline_passed" | "no_copies" | null {
  return checkReturnDeadline(deadline, clock) ?? (copyCount === 0 ? "no_copies" : null);
}

export function checkReturnQuantity(
  quantity: number,
  cap: number,
): "max_99999_copies" | "over_delivered_copies" | null {
  if (quantity > cap) return "over_delivered_copies";
  return quantity > LIMITS.copyCount ? "max_99999_copies" : null;
}
