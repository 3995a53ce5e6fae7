import type { Product, Reservation } from "@dawnstand/contract";
import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { LiveReservations } from "@/src/utils/reservations/live-reservations";
import type { RootState } from "../types";
import { isHoldWrite, listProducts, type HoldWrite } from "./kinds";
import type { HoldUndoWrite } from "./kinds/hold-undo";
import { createReservationInput } from "./kinds/reservation";
import { reservationsApi } from "./reservation-query";
import { selectEntries } from "./slice";

const selectQuery = reservationsApi.endpoints.getReservations.select();
const selectSnapshot = (state: RootState) => selectQuery(state).data;

/** The writes that the cached list may not include. A sale leaves the result's identity as it is. */
const selectUnreadWrites = createSelector(
  [selectSnapshot, selectEntries],
  (snapshot, entries) =>
    entries
      .filter(
        ({ id, outcome }) =>
          outcome.status !== "not_sent" && !snapshot?.includedEntryIds.includes(id),
      )
      .map(({ write }) => write)
      .filter(isHoldWrite),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

function restoreHold(reservations: Reservation[], write: HoldUndoWrite): Reservation[] {
  const { reservation: previous, product } = write;
  const target = reservations.find(({ id }) => id === previous.id);
  // Only "Stop reserving" ends a reservation of every edition, and an undo leaves that.
  if (!target) return previous.every_edition ? reservations : [...reservations, previous];

  const held_product_ids = [
    ...new Set([...previous.held_product_ids, ...target.held_product_ids]),
  ].filter((id) => id === product.id || target.held_product_ids.includes(id));
  return reservations.map((reservation) =>
    reservation === target ? { ...target, held_product_ids } : reservation,
  );
}

/** Skipping an undone write keeps its reservation's position, which decides who gets a scarce copy. */
function isUndone(write: HoldWrite, writes: HoldWrite[]): boolean {
  if (write.kind !== "collection" && write.kind !== "release") return false;
  return writes.some((other) => other.kind === "hold-undo" && other.tapId === write.tapId);
}

/** Idempotent, because the list can include a write whose response was lost. */
function applyWrite(reservations: Reservation[], write: HoldWrite): Reservation[] {
  if (write.kind === "hold-undo") return restoreHold(reservations, write);
  const target = reservations.find(({ id }) => id === write.reservationId);
  if (write.kind === "reservation") {
    if (target) return reservations;
    const held_product_ids = listProducts(write).map(({ id }) => id);
    return [
      ...reservations,
      {
        ...createReservationInput(write),
        product: write.product,
        ended_at: null,
        held_product_ids,
      },
    ];
  }
  if (!target) return reservations;

  const hasEnded =
    !target.every_edition || (write.kind === "release" && write.extent === "reservation");
  if (hasEnded) return reservations.filter((reservation) => reservation !== target);
  const held_product_ids = target.held_product_ids.filter((id) => id !== write.product.id);
  return reservations.map((reservation) =>
    reservation === target ? { ...target, held_product_ids } : reservation,
  );
}

/** Returns the open reservations with the outbox laid over them. */
export const selectReservations = createSelector(
  [selectSnapshot, selectUnreadWrites],
  (snapshot, writes): LiveReservations => {
    const editions = snapshot?.editions ?? [];
    const items = writes
      .filter((write) => !isUndone(write, writes))
      .reduce(applyWrite, snapshot?.items ?? []);
    const products = [...writes.flatMap(listProducts), ...editions.map(({ product }) => product)];
    const createClaim = (product: Product) => ({
      product,
      reservations: items.filter((item) => item.held_product_ids.includes(product.id)),
    });
    const claims = new Map(products.map((product) => [product.id, createClaim(product)]));
    return { items, editions, claims, isLoaded: snapshot !== undefined };
  },
);
