import type { AssortmentItem, CalendarDate } from "@dawnstand/contract";
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { selectAssortment } from "@/src/api/assortment";
import { listHolds, type HoldSupply } from "@/src/utils/reservations/list-holds";
import { shareStructure } from "@/src/utils/share-structure";
import {
  createEmptyStock,
  getLiveStockLevel,
  type LocalStockState,
} from "@/src/utils/stock/live-stock";
import { selectReservations } from "../outbox/reservation-overlay";
import { selectLocalStockState } from "../stock/local-stock";
import type { RootState } from "../types";

type Assortment = { posId: string; items: AssortmentItem[] };

const NO_ITEMS: AssortmentItem[] = [];

// These are memoised, because the selector's inputs are read on every action.
const createAssortment = weakMapMemoize((posId: string, items: AssortmentItem[]): Assortment => ({
  posId,
  items,
}));
const createAssortmentList = weakMapMemoize((...assortments: Assortment[]) => assortments);

export function selectAssortmentItems(state: RootState, posId: string, date: CalendarDate) {
  return selectAssortment(state, posId, date)?.items ?? NO_ITEMS;
}

const selectReservedPosIds = createSelector([selectReservations], ({ items }) => [
  ...new Set(items.map(({ pos_id }) => pos_id)),
]);

function selectAssortments(state: RootState, today: CalendarDate): Assortment[] {
  const posIds = selectReservedPosIds(state);
  return createAssortmentList(
    ...posIds.map((posId) => createAssortment(posId, selectAssortmentItems(state, posId, today))),
  );
}

function listLiveHolds(
  localState: LocalStockState,
  assortments: Assortment[],
  today: CalendarDate,
) {
  const { reservations } = localState;
  const editions = new Map(
    reservations.editions.map((edition) => [`${edition.pos_id}/${edition.product_id}`, edition]),
  );

  function getSupply(posId: string, productId: string): HoldSupply {
    const edition = editions.get(`${posId}/${productId}`);
    const snapshot =
      edition ??
      assortments
        .find((assortment) => assortment.posId === posId)
        ?.items.find(({ product }) => product.id === productId)?.stock ??
      createEmptyStock(productId);
    // An unsent reservation's orders are unknown, so no order is offered for it.
    const { incoming = Infinity, due = 0 } = edition ?? {};
    return { level: getLiveStockLevel(snapshot, posId, localState), incoming, due };
  }
  return listHolds(reservations, getSupply, today);
}

const getHoldsSelector = weakMapMemoize((today: CalendarDate) =>
  createSelector(
    [
      (state: RootState) => selectLocalStockState(state, today),
      (state: RootState) => selectAssortments(state, today),
    ],
    shareStructure((localState, assortments) => listLiveHolds(localState, assortments, today)),
  ),
);

/** Returns the reservations' holds with their live status. An unchanged list keeps its identity. */
export function selectHolds(state: RootState, today: CalendarDate) {
  return getHoldsSelector(today)(state);
}
