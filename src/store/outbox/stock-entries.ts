import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { isStockWrite } from "./kinds";
import { selectEntries } from "./slice";

/** The check-ins and adjustments that were not refused. A sale leaves the result's identity as it is. */
export const selectStockEntries = createSelector(
  [selectEntries],
  (entries) =>
    entries.filter(({ write, outcome }) => isStockWrite(write) && outcome.status !== "not_sent"),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
