import { useEffect, useState } from "react";

/** Longer than the interval of a double tap. */
export const MIN_REVIEW_TIME_MS = 500;

/**
 * Returns false until `total` has been on the screen long enough to be seen. Submit order appears
 * where Review order was, so the second tap of a double tap would otherwise submit.
 */
export function useIsTotalSeen(total: string): boolean {
  const [seenTotal, setSeenTotal] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSeenTotal(total), MIN_REVIEW_TIME_MS);
    return () => clearTimeout(timer);
  }, [total]);
  return seenTotal === total;
}
