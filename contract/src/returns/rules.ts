import type { Clock } from "../common/calendar.ts";
import type { FieldErrors } from "../common/errors.ts";
import { LIMITS } from "../common/limits.ts";
import type { StockLevel } from "../stock/schemas.ts";
import { sumQuantitiesByProduct } from "./lines.ts";
import type { ReturnLine, ReturnState } from "./schemas.ts";

export function getReturnCap(level: Pick<StockLevel, "received" | "returned">): number {
  return Math.max(0, level.received - level.returned);
}

export function getUnsoldCopies(level: Pick<StockLevel, "on_hand">): number {
  return Math.min(Math.max(0, level.on_hand), LIMITS.copyCount);
}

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

/** Lines that repeat a product count together. `capsByProductId` holds the form's products. */
export function checkReturnLines(
  lines: readonly ReturnLine[],
  capsByProductId: ReadonlyMap<string, number>,
): FieldErrors {
  const quantities = sumQuantitiesByProduct(lines);
  const errors: FieldErrors = {};
  lines.forEach(({ product_id }, index) => {
    const cap = capsByProductId.get(product_id);
    if (cap === undefined) {
      errors[`lines.${index}.product_id`] = "not_on_form";
      return;
    }
    const errorCode = checkReturnQuantity(quantities.get(product_id) ?? 0, cap);
    if (errorCode) errors[`lines.${index}.qty`] = errorCode;
  });
  return errors;
}
