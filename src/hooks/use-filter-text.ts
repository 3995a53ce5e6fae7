import { useDebouncedValue } from "./use-debounced-value";

const FILTER_DELAY_MS = 50;

/**
 * Delays `searchText`, so that a keystroke is painted before the list is filtered. FlashList updates
 * its layouts while it renders, which makes the interruptible render of `useDeferredValue` unsafe.
 */
export function useFilterText(searchText: string): string {
  return useDebouncedValue(searchText, FILTER_DELAY_MS);
}
