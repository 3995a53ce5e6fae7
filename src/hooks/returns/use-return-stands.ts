import type { ReturnFormDetail } from "@dawnstand/contract";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useAppSelector } from "@/src/store/hooks";
import { returnDraft } from "@/src/store/returns/return-drafts";
import { getSavedCounts } from "@/src/utils/returns/return-counts";
import type { ReturnDraft } from "@/src/utils/returns/return-draft";

/** Where copies are counted. A null `posId` names no point of sale. */
export interface ReturnStand {
  posId: string | null;
  name: string;
}

// Memoised, because a selector runs on every action.
const listEditedPosIds = weakMapMemoize(({ edits }: ReturnDraft) => {
  const posIds = new Set<string | null>();
  for (const productEdits of Object.values(edits)) {
    for (const { posId } of productEdits) posIds.add(posId);
  }
  return [...posIds].sort();
});

/**
 * A vendor with several points of sale counts at each. Counts that name none, such as the back
 * office's, are listed as one more stand. The choice does not move the selection on Today.
 */
export function useReturnStands(form: ReturnFormDetail) {
  const { t } = useTranslation();
  const { pointOfSale, pointsOfSale } = useSelectedPointOfSale();
  const savedCounts = useMemo(() => getSavedCounts(form), [form]);
  const isByStand = pointsOfSale.length > 1 || savedCounts.some((count) => count.pos_id);
  const editedPosIds = useAppSelector(
    (state) => listEditedPosIds(returnDraft.select(state, form.id)),
    shallowEqual,
  );
  const hasUnnamedEdit = editedPosIds.includes(null);

  // A closed point of sale is listed only while it has copies or counts on this form.
  const listedPointsOfSale = useMemo(
    () =>
      pointsOfSale.filter(
        ({ id, closed_at }) =>
          !closed_at ||
          [...form.holdings, ...savedCounts].some(({ pos_id }) => pos_id === id) ||
          editedPosIds.includes(id),
      ),
    [editedPosIds, form.holdings, pointsOfSale, savedCounts],
  );

  const stands = useMemo<ReturnStand[]>(() => {
    const unnamedStand = { posId: null, name: t("returns.form.anyStand") };
    if (!isByStand) return [unnamedStand];
    const namedStands = listedPointsOfSale.map(({ id, name }) => ({ posId: id, name }));
    const hasUnnamedCount = hasUnnamedEdit || savedCounts.some((count) => !count.pos_id);
    return hasUnnamedCount ? [unnamedStand, ...namedStands] : namedStands;
  }, [hasUnnamedEdit, isByStand, listedPointsOfSale, savedCounts, t]);

  const [chosenPosId, selectStand] = useState<string | null>();
  const isListed = (posId?: string | null) => stands.some((stand) => stand.posId === posId);
  const posId = [chosenPosId, null, pointOfSale?.id].find(isListed) ?? null;

  return { stands, isByStand, posId, selectStand };
}
