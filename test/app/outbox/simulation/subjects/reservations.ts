import { randomUUID } from "node:crypto";
import { productSchema } from "@dawnstand/contract";
import fc from "fast-check";
import { expect } from "vitest";
import { selectReservations } from "@/src/store/outbox/reservation-overlay";
import { reservationsApi } from "@/src/store/outbox/reservation-query";
import {
  createReservation,
  endHold,
  endReservation,
  undoHoldTap,
} from "@/src/store/reservations/reservation-writes";
import { getTestDate } from "../../../../support/back-office.ts";
import { defineCommand, mostlyZero, zeroOrOne } from "../define-command.ts";
import { addCopies } from "../log-model.ts";

// `state.reservations` holds `{posId, qty, productIds, taps}` by id, for the two editions in
// `world.weeklies`. `world.holdTaps` lists each phone's collections and releases that it has not undone.

const fetchReservations = ({ app }) => app.fetchQuery(reservationsApi.endpoints.getReservations);

function addModelReservation(state, { weeklies }, { id, posId, qty, isEveryEdition }) {
  const productIds = weeklies.slice(0, isEveryEdition ? 2 : 1).map((product) => product.id);
  state.reservations[id] = { posId, qty, productIds, taps: [] };
}

function listShownHolds({ app }) {
  const { items } = app.select(selectReservations);
  return items.flatMap((reservation) =>
    reservation.held_product_ids.map((productId) => ({ reservation, productId })),
  );
}

async function reserveCopies(phone, { posIndex, qty, isEveryEdition }) {
  const { world } = phone;
  const target = {
    id: randomUUID(),
    posId: world.pointsOfSale[posIndex].id,
    product: world.weeklies[0],
  };
  const details = { customer: "Ana", phone: null, qty, every_edition: isEveryEdition };
  await phone.queueWrite(createReservation(target, details), {
    apply: (state) => addModelReservation(state, world, { ...target, qty, isEveryEdition }),
  });
}

/** A hold's copies are sold while it has a collection. */
function changeTaps(state, { reservation: { id }, product }, getTaps) {
  const reservation = state.reservations[id];
  const countSoldCopies = () =>
    reservation.taps.some((tap) => tap.tapKind === "collection" && tap.product.id === product.id)
      ? reservation.qty
      : 0;
  const previousCount = countSoldCopies();
  reservation.taps = getTaps(reservation.taps);
  const change = countSoldCopies() - previousCount;
  if (change !== 0) addCopies(state, reservation.posId, product.id, "counter_sold", change);
}

async function tapHold(phone, { action, holdIndex }) {
  const { app, index, world } = phone;
  if (!app.select(selectReservations).isLoaded) await fetchReservations(phone);
  const { reservation, productId } = listShownHolds(phone).at(holdIndex) ?? {};
  if (!reservation) return;
  if (action === "stop") {
    return phone.queueWrite(endReservation(reservation.id), {
      apply: (state) => void (state.reservations[reservation.id].productIds = []),
    });
  }
  const product = world.weeklies.find(({ id }) => id === productId);
  const tap = { tapId: randomUUID(), tapKind: action, date: getTestDate(), reservation, product };
  await phone.queueWrite(endHold(tap), {
    apply: (state) => changeTaps(state, tap, (taps) => [...taps, tap]),
  });
  world.holdTaps[index].push(tap);
}

async function undoLastTap(phone) {
  const tap = phone.world.holdTaps[phone.index].pop();
  if (!tap) return;
  await phone.queueWrite(undoHoldTap(tap), {
    apply: (state) =>
      changeTaps(state, tap, (taps) => taps.filter(({ tapId }) => tapId !== tap.tapId)),
  });
}

const reserveFields = {
  posIndex: mostlyZero,
  qty: fc.constantFrom(1, 3),
  isEveryEdition: fc.boolean(),
};
// Either phone, and mostly the first hold, so that both often end the same one.
const endFields = {
  phoneIndex: zeroOrOne,
  holdIndex: fc.constantFrom(0, 0, -1),
  action: fc.constantFrom("collection", "collection", "collection", "release", "stop"),
};

export const reservationsSubject = {
  commands: [
    defineCommand("reserveCopies", 2, reserveFields, reserveCopies),
    defineCommand("tapHold", 5, endFields, tapHold),
    defineCommand("undoLastTap", 3, { phoneIndex: zeroOrOne }, undoLastTap),
    defineCommand("fetchReservations", 2, { phoneIndex: zeroOrOne }, fetchReservations),
  ],
  async setUp(world) {
    const { backOffice, round, model } = world;
    world.weeklies = [];
    for (const edition of [1, 2]) {
      const columns = {
        title: "Puzzle Week",
        barcode: "9770317847001",
        edition,
        edition_date: getTestDate(7 * (edition - 2)),
      };
      world.weeklies.push(productSchema.parse(await backOffice.addProduct(round.vendor, columns)));
    }
    world.holdTaps = [[], []];
    model.state.reservations = {};
    const { id } = await backOffice.addReservation(round.kiosk, world.weeklies[0], {
      every_edition: true,
    });
    addModelReservation(model.state, world, {
      id,
      posId: round.kiosk.id,
      qty: 1,
      isEveryEdition: true,
    });
  },
  async expectDatabase({ backOffice, round, model }) {
    const holds = await backOffice.query(
      "SELECT concat_ws('/', reservation_id, pos_id, product_id, qty) AS key FROM list_holds($1, $2)",
      [round.vendor.id, getTestDate()],
    );
    const expectedKeys = Object.entries(model.state.reservations).flatMap(
      ([id, { posId, qty, productIds, taps }]) =>
        productIds
          .filter((productId) => !taps.some(({ product }) => product.id === productId))
          .map((productId) => [id, posId, productId, qty].join("/")),
    );
    expect(holds.map(({ key }) => key).sort()).toEqual(expectedKeys.sort());
  },
  expectScreen(phone) {
    const shownKeys = listShownHolds(phone).map(({ reservation, productId }) => [
      reservation.id,
      productId,
    ]);
    for (const { reservation, product } of phone.world.holdTaps[phone.index])
      expect(shownKeys).not.toContainEqual([reservation.id, product.id]);
  },
};
