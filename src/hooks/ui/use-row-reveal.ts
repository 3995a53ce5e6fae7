import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";

/** Create a new object for each request, so that one row can be revealed twice. */
export interface RevealRequest {
  rowId: string;
}

/**
 * Returns a ref for the list of `rowIds`. The list scrolls once to the row of `request`, as soon as
 * that row is listed: the search that hid it may clear a render later.
 */
export function useRowReveal<Item>(rowIds: readonly string[], request: RevealRequest | undefined) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const handledRequest = useRef<RevealRequest>(undefined);
  const index = request ? rowIds.indexOf(request.rowId) : -1;

  useEffect(() => {
    if (index < 0 || handledRequest.current === request) return;
    handledRequest.current = request;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.25 });
  }, [index, request]);

  return listRef;
}
