import type { CalendarDate } from "@dawnstand/contract";
import { router } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "@/src/hooks/use-toast";
import { useAppDispatch } from "@/src/store/hooks";
import { activateRound } from "@/src/store/route/round-drafts";
import type { AppThunk } from "@/src/store/types";
import { useRoundPointOfSale } from "./use-round-point-of-sale";

/**
 * Returns a stable function that runs a write for the round of `date`. Without a point of sale it
 * asks for one, and resolves to null.
 */
export function useRoundDispatch(date: CalendarDate) {
  const { t } = useTranslation();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const { posId } = useRoundPointOfSale();

  return useCallback(
    async <Result>(createThunk: (posId: string) => AppThunk<Promise<Result>>) => {
      if (posId) {
        dispatch(activateRound(date));
        return dispatch(createThunk(posId));
      }
      showToast({
        tone: "amber",
        message: t("route.needsPointOfSale"),
        onPress: () => router.navigate("/points-of-sale"),
      });
      return null;
    },
    [date, dispatch, posId, showToast, t],
  );
}
