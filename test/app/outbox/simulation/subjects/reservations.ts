import { randomUUID } from "node:crypto";
import { productSchema } from "@dawnstand/contract";
import fc from "fast-check";
import { expect } from "vitest";
import { selectReservations } from "@/src/store/outbox/reservation-overlay";
import { reservationsApi } from "@/src/store/outbox/reservation-query";
import {
  collectEdition,
  createReservation,
  releaseEditions,
} from "@/src/store/reservations/reservation-writes";
import { getTestDate } from "../../../../support/back-office.ts";
import { defineCommand, mostlyZero, zeroOrOne } from "../define-command.ts";
import { addCopies } from "../log-model.ts";

// `state.reservations` holds `{posId, qty, heldIds, collectedIds}` by id, for the two editions in
// `world.weeklies`. `world.endedHolds` lists the holds that each phone has collected or released.

const fetchReservations = ({ app }) => app.fetchQuery(reservationsApi.endpoints.getReservations);

function addModelReservation(state, { weeklies }, { id, posId, qty, isEveryEdition }) {
  const heldIds = weeklies.slice(0, isEveryEdition ? 2 : 1).map((product) => product.id);
  state.reservations[id] = { posId, qty, heldIds, collectedIds: [] };
}

function listShownHolds({ app }) {
  const { items } = app.select(selectReservations);
  return items.flatMap(({ id, held_product_ids }) =>
    held_product_ids.map((productId) => ({ id, productId })),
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

function applyOutcome(state, { id, productId }, action) {
  const reservation = state.reservations[id];
  reservation.heldIds = reservation.heldIds.filter(
    (heldId) => action !== "stop" && heldId !== productId,
  );
  if (action !== "collect" || reservation.collectedIds.includes(productId)) return;
  reservation.collectedIds.push(productId);
  addCopies(state, reservation.posId, productId, "counter_sold", reservation.qty);
}

async function endHold(phone, { action, holdIndex }) {
  const { app, index, world } = phone;
  if (!app.select(selectReservations).isLoaded) await fetchReservations(phone);
  const hold = listShownHolds(phone).at(holdIndex);
  if (!hold) return;
  const product = world.weeklies.find(({ id }) => id === hold.productId);
  const writes = {
    collect: collectEdition(hold.id, product),
    release: releaseEditions(hold.id, product),
    stop: releaseEditions(hold.id),
  };
  await phone.queueWrite(writes[action], { apply: (state) => applyOutcome(state, hold, action) });
  world.endedHolds[index].push(hold);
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
  action: fc.constantFrom("collect", "collect", "collect", "release", "stop"),
};

export const reservationsSubject = {
  commands: [
    defineCommand("reserveCopies", 2, reserveFields, reserveCopies),
    defineCommand("endHold", 5, endFields, endHold),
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
    world.endedHolds = [[], []];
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
      ([id, { posId, qty, heldIds }]) =>
        heldIds.map((productId) => [id, posId, productId, qty].join("/")),
    );
    expect(holds.map(({ key }) => key).sort()).toEqual(expectedKeys.sort());
  },
  expectScreen(phone) {
    const shownHolds = listShownHolds(phone);
    for (const hold of phone.world.endedHolds[phone.index])
      expect(shownHolds).not.toContainEqual(hold);
  },
};
