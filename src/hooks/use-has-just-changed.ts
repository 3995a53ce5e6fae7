import { useDebouncedValue } from "./use-debounced-value";

export const DOUBLE_TAP_INTERVAL_MS = 500;

/** True while the second tap of a double tap could follow the one that changed `value`. */
export function useHasJustChanged(value: unknown): boolean {
  return useDebouncedValue(value, DOUBLE_TAP_INTERVAL_MS) !== value;
}
