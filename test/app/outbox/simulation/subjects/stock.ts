import fc from "fast-check";
import { expect } from "vitest";
import { pointsOfSaleApi } from "@/src/api/points-of-sale";
import { selectLocalStockState } from "@/src/store/stock/local-stock";
import { getLiveStockLevel } from "@/src/utils/stock/live-stock";
import { getTestDate } from "../../../../support/back-office.ts";
import { defineCommand, zeroOrOne } from "../define-command.ts";
import { getFigures } from "../log-model.ts";
import { fetchStock } from "../shown-stock.ts";

// This subject follows `world.ownProducts`, whose figures on their phone are exact at all times.
// `world.deliveries` lists `{posId, productId, qty, price}`, oldest first. `world.stockReads` holds
// each phone's latest stock responses, with the deliveries made by then.

const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

/** `posId` is null for the whole vendor, which is the sum of the stands. */
function recountOnHand({ pointsOfSale }, state, deliveries, posId, productId) {
  const stands = pointsOfSale.filter(({ id }) => posId === null || id === posId);
  return sumBy(stands, ({ id }) => {
    const { counter_sold, subscription_delivered } = getFigures(state, id, productId);
    const received = deliveries.filter((line) => line.posId === id && line.productId === productId);
    return sumBy(received, (line) => line.qty) - counter_sold - subscription_delivered;
  });
}

async function changePrice({ world, index }, { price }) {
  const productId = world.ownProducts[index].id;
  await world.backOffice.update("products", productId, { price });
  world.prices[productId] = price;
}

async function deliverCopies({ world, index }, { posIndex, qty }) {
  const productId = world.ownProducts[index].id;
  const stand = world.pointsOfSale[posIndex];
  await world.backOffice.addOrder(stand, [{ product_id: productId, qty }]);
  world.deliveries.push({ posId: stand.id, productId, qty, price: world.prices[productId] });
}

async function readStock({ app, client, world, index }) {
  const { deliveries, model, pointsOfSale } = world;
  const productId = world.ownProducts[index].id;
  await app.fetchQuery(pointsOfSaleApi.endpoints.getPointsOfSale);
  world.stockReads[index] = [];
  for (const posId of [null, ...pointsOfSale.map(({ id }) => id)]) {
    const snapshot = await fetchStock({ client }, productId, posId);
    expect(snapshot.on_hand).toBe(recountOnHand(world, model.state, deliveries, posId, productId));
    world.stockReads[index].push({ posId, snapshot, deliveries: [...deliveries] });
  }
}

export const stockSubject = {
  commands: [
    defineCommand("changePrice", 1, { price: fc.constantFrom("0.95", "3.10") }, changePrice),
    defineCommand(
      "deliverCopies",
      1,
      { posIndex: zeroOrOne, qty: fc.integer({ min: 1, max: 20 }) },
      deliverCopies,
    ),
    defineCommand("readStock", 2, {}, readStock),
  ],
  setUp(world) {
    world.prices = Object.fromEntries(world.ownProducts.map(({ id, price }) => [id, price]));
    world.deliveries = [];
    world.stockReads = [[], []];
  },
  async expectDatabase({ backOffice, deliveries, ownProducts }) {
    const lines = await backOffice.query(
      `SELECT order_pos_id AS "posId", product_id AS "productId", qty, unit_price AS price
       FROM order_lines WHERE product_id = ANY($1) ORDER BY seq`,
      [ownProducts.map(({ id }) => id)],
    );
    expect(lines).toEqual(deliveries);
  },
  expectScreen({ app, index, world }) {
    const localState = app.select((state) => selectLocalStockState(state, getTestDate()));
    // A restart can lose the cached points of sale or logs.
    const loadedLogs = localState.openLogs.filter((log) => log.isLoaded);
    if (loadedLogs.length < world.pointsOfSale.length) return;

    const predictedState = world.model.predictState(index);
    for (const { posId, snapshot, deliveries } of world.stockReads[index]) {
      expect(getLiveStockLevel(snapshot, posId, localState).on_hand).toBe(
        recountOnHand(world, predictedState, deliveries, posId, snapshot.product_id),
      );
    }
  },
};
