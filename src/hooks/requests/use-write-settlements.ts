import { addListener } from "@reduxjs/toolkit";
import { useEffect, useEffectEvent } from "react";
import { useAppStore } from "@/src/store/hooks";
import { writeSettled, type WriteSettlement } from "@/src/store/requests/settle-writes";

/** Calls `onSettled` for each online write that is saved, or that proves not to have been. */
export function useWriteSettlements(onSettled: (settlement: WriteSettlement) => void): void {
  const store = useAppStore();
  const handleSettlement = useEffectEvent(onSettled);

  useEffect(
    () =>
      store.dispatch(
        addListener({
          actionCreator: writeSettled,
          effect: ({ payload }) => handleSettlement(payload),
        }),
      ),
    [store],
  );
}
