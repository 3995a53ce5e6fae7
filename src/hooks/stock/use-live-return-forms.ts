import type { ReturnForm, ReturnFormDetail } from "@dawnstand/contract";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { useToday } from "@/src/hooks/use-clock";
import { useAppSelector } from "@/src/store/hooks";
import { selectLocalStockState } from "@/src/store/stock/local-stock";
import { getLiveReturnForm, getLiveReturnFormDetail } from "@/src/utils/stock/live-return-form";

// Memoised, because a selector runs on every action.
const getMemoisedForm = weakMapMemoize(getLiveReturnForm<ReturnForm>);
const getMemoisedDetail = weakMapMemoize(getLiveReturnFormDetail);

function areFormsEqual(left: readonly ReturnForm[], right: readonly ReturnForm[]): boolean {
  return (
    left.length === right.length && left.every((form, index) => shallowEqual(form, right[index]))
  );
}

/** Applies pending writes to the unsold totals. A write that changes none causes no render. */
export function useLiveReturnForms(forms: readonly ReturnForm[]): ReturnForm[] {
  const today = useToday();
  return useAppSelector(
    (state) => forms.map((form) => getMemoisedForm(form, selectLocalStockState(state, today))),
    areFormsEqual,
  );
}

/** Applies pending writes to the unsold copies of the form and of each item. */
export function useLiveReturnForm(
  form: ReturnFormDetail | undefined,
): ReturnFormDetail | undefined {
  const today = useToday();
  return useAppSelector(
    (state) => form && getMemoisedDetail(form, selectLocalStockState(state, today)),
  );
}
