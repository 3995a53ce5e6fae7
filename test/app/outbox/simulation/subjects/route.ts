import fc from "fast-check";
import { expect } from "vitest";
import { setDelivered } from "@/src/store/outbox/writes";
import { defineCommand, mostlyZero, zeroOrOne } from "../define-command.ts";
import { addCopies } from "../log-model.ts";

// `state.deliveries` holds the id of the point of sale that each delivered stop counts toward.

function applyToggle(state, { stop, delivered, posId }) {
  const countedPosId = state.deliveries[stop.id];
  if (delivered === (countedPosId !== undefined)) return;
  if (delivered) state.deliveries[stop.id] = posId;
  else delete state.deliveries[stop.id];
  for (const productId of stop.product_ids) {
    const copyCount = delivered ? 1 : -1;
    addCopies(state, countedPosId ?? posId, productId, "subscription_delivered", copyCount);
  }
}

function toggleStop(phone, { posIndex, stopIndex, delivered }) {
  const { stops, pointsOfSale } = phone.world;
  const toggle = { stop: stops[stopIndex], delivered, posId: pointsOfSale[posIndex].id };
  return phone.queueWrite(setDelivered(toggle), { apply: (state) => applyToggle(state, toggle) });
}

const toggleFields = { posIndex: mostlyZero, stopIndex: zeroOrOne, delivered: fc.boolean() };

export const routeSubject = {
  commands: [defineCommand("toggleStop", 4, toggleFields, toggleStop)],
  async setUp(world) {
    const client = await world.server.signIn(world.round.vendor);
    world.stops = (await client.get("/route-stops")).body.items;
    world.model.state.deliveries = {};
  },
  async expectDatabase({ backOffice, round, model }) {
    const [{ deliveries }] = await backOffice.query(
      `SELECT coalesce(json_object_agg(id, counted_pos_id), '{}') AS deliveries
       FROM route_stops WHERE vendor_id = $1 AND delivered`,
      [round.vendor.id],
    );
    expect(deliveries).toEqual(model.state.deliveries);
  },
};
