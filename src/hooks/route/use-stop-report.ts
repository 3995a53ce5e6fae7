import { countCopiesById, listOwedCopies, type MissReason } from "@dawnstand/contract";
import { useState } from "react";
import { z } from "zod";
import { useDraft, useDraftActions } from "@/src/hooks/use-draft";
import { defineDraft } from "@/src/store/drafts";
import type { LiveStop } from "@/src/store/outbox/route-overlay";
import { reportStop } from "@/src/store/route/deliveries";
import { isStillOwed, listDeliveredCopies } from "@/src/utils/route/stop-status";
import { useRoundDispatch } from "./use-round-dispatch";

/** Null until the vendor types. It outlives the sheet, which a stray tap closes. */
const noteDraft = defineDraft("stop-note", z.string().nullable(), null);

export interface TitleTick {
  productId: string;
  copyCount: number;
  isTicked: boolean;
}

function createTicks(productIds: string[], isTicked: boolean): TitleTick[] {
  return [...countCopiesById(productIds)].map(([productId, copyCount]) => ({
    productId,
    copyCount,
    isTicked,
  }));
}

/** Holds the input of a stop's sheet. A title with delivered and owed copies has a tick for each. */
export function useStopReport(stop: LiveStop) {
  const dispatchWrite = useRoundDispatch(stop.date);
  const draftId = `${stop.date}/${stop.subscriber_id}`;
  const [typedNote, setNote] = useDraft(noteDraft, draftId);
  const { clearDraft } = useDraftActions(noteDraft, draftId);
  const saved = isStillOwed(stop) ? stop : { reason: null, note: null };
  const deliveredIds = listDeliveredCopies(stop);
  const [reason, setReason] = useState<MissReason | null>(saved.reason);
  const [ticks, setTicks] = useState(() => [
    ...createTicks(deliveredIds, true),
    ...createTicks(listOwedCopies(stop), false),
  ]);
  const note = typedNote ?? saved.note ?? "";
  const hasOwedCopies = ticks.some((tick) => !tick.isTicked);

  function toggleTick(toggled: TitleTick) {
    setTicks(
      ticks.map((tick) => (tick === toggled ? { ...tick, isTicked: !tick.isTicked } : tick)),
    );
  }

  /** Resolves to false, and keeps the input, when the report could not be stored. */
  async function saveReport(): Promise<boolean> {
    const report = {
      productIds: ticks
        .filter((tick) => tick.isTicked)
        .flatMap((tick) => Array<string>(tick.copyCount).fill(tick.productId)),
      reason: hasOwedCopies ? reason : null,
      note: (hasOwedCopies && note.trim()) || null,
    };
    // Saving an unchanged sheet would be a new tap, which could undo another phone's mark.
    const isUnchanged =
      [...report.productIds].sort().join() === [...deliveredIds].sort().join() &&
      report.reason === saved.reason &&
      report.note === saved.note;
    const isSaved =
      isUnchanged || (await dispatchWrite((posId) => reportStop(stop, posId, report)));
    if (isSaved) clearDraft();
    return Boolean(isSaved);
  }

  return { ticks, toggleTick, hasOwedCopies, reason, setReason, note, setNote, saveReport };
}
