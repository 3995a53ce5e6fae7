import { useCallback, useLayoutEffect, useMemo, useRef, useState } from "react";
import { Keyboard, type TextInput } from "react-native";
import { type RevealRequest, useRowReveal } from "@/src/hooks/ui/use-row-reveal";
import { useToday } from "@/src/hooks/use-clock";
import {
  type CountItem,
  searchCountItems,
  sortCountItems,
} from "@/src/utils/count-list/count-items";

/** Moves the focus between the rows' fields. Its identity never changes. */
export interface CountFocus {
  /** Returns the function that unregisters `input`. */
  registerInput: (rowId: string, input: TextInput | null) => () => void;
  focusNextRow: (rowId: string) => Promise<void>;
}

export type CountListState<Item extends CountItem> = ReturnType<typeof useCountList<Item>>;

/** The order, search, scroll position and focus of a `CountList`. Memoise `items`. */
export function useCountList<Item extends CountItem>(items: readonly Item[]) {
  const today = useToday();
  const [searchText, setSearchText] = useState("");
  const [revealRequest, setRevealRequest] = useState<RevealRequest>();

  const sortedItems = useMemo(() => sortCountItems(items), [items]);
  const visibleItems = useMemo(
    () => searchCountItems(sortedItems, searchText, today),
    [searchText, sortedItems, today],
  );
  const rowIds = useMemo(() => visibleItems.map(({ id }) => id), [visibleItems]);
  const listRef = useRowReveal<Item>(rowIds, revealRequest);

  const inputsByRowId = useRef(new Map<string, TextInput | null>());
  const latestRowIds = useRef(rowIds);
  useLayoutEffect(() => {
    latestRowIds.current = rowIds;
  }, [rowIds]);

  const focus = useMemo<CountFocus>(
    () => ({
      registerInput(rowId, input) {
        inputsByRowId.current.set(rowId, input);
        return () => {
          if (inputsByRowId.current.get(rowId) === input) inputsByRowId.current.delete(rowId);
        };
      },
      async focusNextRow(rowId) {
        const index = latestRowIds.current.indexOf(rowId) + 1;
        const nextRowId = latestRowIds.current[index];
        if (nextRowId === undefined) return Keyboard.dismiss();
        if (!inputsByRowId.current.has(nextRowId)) await listRef.current?.scrollToIndex({ index });
        inputsByRowId.current.get(nextRowId)?.focus();
      },
    }),
    [listRef],
  );

  /** Clears the search, scrolls to the row and highlights it. */
  const revealRow = useCallback((rowId: string) => {
    setSearchText("");
    setRevealRequest({ rowId });
  }, []);

  function changeSearchText(text: string) {
    setSearchText(text);
    setRevealRequest(undefined);
    listRef.current?.scrollToTop();
  }

  return {
    items,
    visibleItems,
    searchText,
    revealedRowId: revealRequest?.rowId,
    listRef,
    focus,
    changeSearchText,
    revealRow,
  };
}
