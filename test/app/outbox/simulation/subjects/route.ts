import fc from "fast-check";
import { expect } from "vitest";
import { setDelivered } from "@/src/store/outbox/writes";
import { deliverStops, reportStop, undoDeliveries } from "@/src/store/route/deliveries";
import { defineCommand, mostlyZero } from "../define-command.ts";
import { applyTap, describeRoute, listUncovered } from "../route-model.ts";

/** A subscriber has a morning stop, and may have a separate one for the evening paper. */
function getKey({ eveningPaper }, { subscriber_id, product_ids }) {
  return `${subscriber_id}/${product_ids.includes(eveningPaper.id) ? "evening" : "morning"}`;
}

function queueTap({ world, index }, stop, tap) {
  const [key, order] = [getKey(world, stop), (world.tapCount += 1)];
  const apply = (state) => applyTap(state, key, { reason: null, ...tap, order });
  world.model.queueWrite(index, { apply });
}

/** Defines a command on a card that the phone shows, however outdated that card is. */
function defineTap(type, weight, fields, run) {
  const tapFields = { posIndex: mostlyZero, stopIndex: fc.constantFrom(0, 0, 1, 2), ...fields };
  return defineCommand(type, weight, tapFields, async (phone, command) => {
    const stop = phone.app.getRoute()?.stops[command.stopIndex];
    if (!stop) return;
    await run(phone, stop, phone.world.pointsOfSale[command.posIndex].id, command);
    // The server orders taps by their time, so no two commands may share a millisecond.
    const tappedAtMs = Date.now();
    await phone.app.waitUntil(() => Date.now() > tappedAtMs);
  });
}

const listOwedIds = (stop) => listUncovered(stop.product_ids, stop.counted_product_ids);

async function toggleStop(phone, stop, posId, { delivered }) {
  expect(await phone.app.dispatch(setDelivered({ stop, posId, delivered }))).toBe(true);
  const productIds = delivered ? [...stop.counted_product_ids, ...listOwedIds(stop)] : [];
  queueTap(phone, stop, { posId, productIds });
}

async function saveStopSheet(phone, stop, posId, { tickCount, reason }) {
  const productIds = [...stop.counted_product_ids, ...listOwedIds(stop)].slice(0, tickCount);
  const report = { productIds, reason, note: null };
  expect(await phone.app.dispatch(reportStop(stop, posId, report))).toBe(true);
  const isCorrection = tickCount < stop.counted_product_ids.length;
  if (reason && isCorrection) queueTap(phone, stop, { posId, productIds });
  queueTap(phone, stop, { posId, productIds, reason });
}

async function markRemainingStops(phone, _stop, posId, { isSportsLate, isUndone }) {
  const lateIds = isSportsLate ? [phone.world.round.sports.id] : [];
  const stops = phone.app
    .getRoute()
    .stops.filter((stop) => !stop.is_removed && !stop.counted_pos_id && !stop.reason);
  const deliveries = await phone.app.dispatch(deliverStops(stops, posId, lateIds));
  for (const stop of stops) {
    const productIds = stop.product_ids.filter((id) => !lateIds.includes(id));
    const reason = productIds.length < stop.product_ids.length ? "no_copy" : null;
    queueTap(phone, stop, { posId, productIds, reason });
  }
  if (!isUndone) return;
  expect(await phone.app.dispatch(undoDeliveries(deliveries, posId))).toBe(true);
  for (const stop of stops) queueTap(phone, stop, { posId, productIds: [] });
}

function listProductVariants({ round: { courier, sports }, eveningPaper }, seq) {
  return seq === 3
    ? [[eveningPaper], [eveningPaper, eveningPaper], [eveningPaper]]
    : [[courier, sports], [courier, courier], [courier]];
}

async function editStop({ world }, { seq, variantIndex }) {
  const productIds = listProductVariants(world, seq)[variantIndex].map(({ id }) => id);
  await world.backOffice.query(
    "UPDATE route_stops SET product_ids = $3 WHERE vendor_id = $1 AND seq = $2",
    [world.round.vendor.id, seq, productIds],
  );
}

async function reassignStop({ world }) {
  await world.backOffice.query(
    "UPDATE route_stops SET subscriber_id = $2 WHERE vendor_id = $1 AND seq = 2",
    [world.round.vendor.id, world.newcomer.id],
  );
}

async function removeStop({ world: { backOffice, round } }, { seq }) {
  const values = [round.vendor.id, seq];
  await backOffice.query("DELETE FROM route_stops WHERE vendor_id = $1 AND seq = $2", values);
}

async function republishRoute({ world }, { variantIndex }) {
  const { backOffice, round } = world;
  await backOffice.query("DELETE FROM route_stops WHERE vendor_id = $1", [round.vendor.id]);
  for (const seq of [3, 2, 1]) {
    const products = listProductVariants(world, seq)[variantIndex];
    await backOffice.addRouteStop(seq === 2 ? round.neighbour : round.subscriber, products, {
      seq,
    });
  }
}

const seq = fc.constantFrom(1, 1, 2, 3);
const variantIndex = fc.nat(2);
const sheetFields = { tickCount: fc.nat(2), reason: fc.constantFrom(null, "no_access", "away") };
const remainingFields = { isSportsLate: fc.boolean(), isUndone: fc.boolean() };

export const routeSubject = {
  commands: [
    defineTap("toggleStop", 4, { delivered: fc.boolean() }, toggleStop),
    defineTap("saveStopSheet", 2, sheetFields, saveStopSheet),
    defineTap("markRemainingStops", 1, remainingFields, markRemainingStops),
    defineCommand("editStop", 1, { seq, variantIndex }, editStop),
    defineCommand("reassignStop", 1, {}, reassignStop),
    defineCommand("removeStop", 1, { seq }, removeStop),
    defineCommand("republishRoute", 1, { variantIndex }, republishRoute),
  ],
  async setUp(world) {
    const { server, backOffice, round } = world;
    world.eveningPaper = await backOffice.addProduct(round.vendor, { title: "Evening Post" });
    world.newcomer = await backOffice.addSubscriber(round.vendor, { name: "P. Adeyemi" });
    await backOffice.addRouteStop(round.subscriber, [world.eveningPaper], { seq: 3 });
    world.routeClient = await server.signIn(round.vendor);
    world.tapCount = 0;
    world.model.state.marks = {};
  },
  async expectDatabase(world) {
    const { backOffice, round, routeClient, model } = world;
    const [rows, { body }] = await Promise.all([
      backOffice.query("SELECT * FROM route_stops WHERE vendor_id = $1", [round.vendor.id]),
      routeClient.get("/route-stops"),
    ]);
    const publishedStops = Object.fromEntries(rows.map((row) => [getKey(world, row), row]));
    const listed = body.items.map(({ delivered, is_removed, reason, ...stop }) => [
      getKey(world, stop),
      { delivered, is_removed, reason, productIds: stop.counted_product_ids.toSorted() },
    ]);
    const expected = Object.entries(describeRoute(model.state, publishedStops));
    expect(listed.toSorted()).toEqual(expected.toSorted());
  },
};
