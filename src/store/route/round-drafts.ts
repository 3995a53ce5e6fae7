import { addDays, type CalendarDate } from "@dawnstand/contract";
import { z } from "zod";
import { readClock } from "../clock";
import { defineDraft } from "../drafts";
import type { AppThunk, RootState } from "../types";

/** Yesterday's round stays open for this long after its last tap. */
const ROUND_IDLE_TIMEOUT_MS = 2 * 60 * 60 * 1000;
/** Spares most taps an action and a storage write. */
const USE_TIME_PRECISION_MS = 60_000;
const NO_PRODUCT_IDS: string[] = [];

const activeRoundDraft = defineDraft(
  "active-round",
  z.object({ date: z.string(), usedAtMs: z.number() }).nullable(),
  null,
);

const lateProductsDraft = defineDraft(
  "late-products",
  z.object({ date: z.string(), ids: z.array(z.string()) }).nullable(),
  null,
);

export function activateRound(date: CalendarDate): AppThunk {
  return (dispatch, getState) => {
    const usedAtMs = readClock(getState()).now.getTime();
    const round = activeRoundDraft.select(getState());
    if (round?.date === date && Math.abs(usedAtMs - round.usedAtMs) < USE_TIME_PRECISION_MS) return;
    dispatch(activeRoundDraft.set({ date, usedAtMs }));
  };
}

/** Returns today, or yesterday while the vendor is still working on its round. */
export function selectRoundDate(state: RootState, today: CalendarDate, now: Date): CalendarDate {
  const round = activeRoundDraft.select(state);
  if (!round || round.date === today) return today;
  if (now.getTime() - round.usedAtMs >= ROUND_IDLE_TIMEOUT_MS) return today;
  return round.date === addDays(today, -1) ? round.date : today;
}

export function selectLateIds(state: RootState, date: CalendarDate): string[] {
  const lateProducts = lateProductsDraft.select(state);
  return lateProducts?.date === date ? lateProducts.ids : NO_PRODUCT_IDS;
}

export function setLateIds(date: CalendarDate, ids: string[]): AppThunk {
  return lateProductsDraft.set({ date, ids });
}
