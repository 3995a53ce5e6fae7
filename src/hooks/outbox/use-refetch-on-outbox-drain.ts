import { addListener } from "@reduxjs/toolkit";
import { useEffect, useEffectEvent } from "react";
import { useAppStore } from "@/src/store/hooks";
import { entryAnswered, selectWaitingCount } from "@/src/store/outbox/slice";

/**
 * Calls `refetch` each time the last waiting write leaves the outbox. It uses a listener, because
 * a selector would re-render the caller twice for every write.
 */
export function useRefetchOnOutboxDrain(refetch: () => unknown): void {
  const store = useAppStore();
  const handleAnswer = useEffectEvent(() => {
    if (selectWaitingCount(store.getState()) === 0) refetch();
  });

  useEffect(() => {
    const removeListener = store.dispatch(
      addListener({ actionCreator: entryAnswered, effect: () => handleAnswer() }),
    );
    return () => removeListener();
  }, [store]);
}
