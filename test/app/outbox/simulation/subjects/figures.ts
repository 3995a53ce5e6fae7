import { productSchema } from "@dawnstand/contract";
import fc from "fast-check";
import { expect } from "vitest";
import { recordSale, saveDailyLog } from "@/src/store/outbox/writes";
import { getTestDate } from "../../../../support/back-office.ts";
import { defineCommand, mostlyZero, zeroOrOne } from "../define-command.ts";
import { addCopies, FIGURE_NAMES, getFigures } from "../log-model.ts";

const rowFields = { posIndex: mostlyZero, productIndex: zeroOrOne };

function getRow({ world, index }, { posIndex, productIndex }) {
  const products = [world.ownProducts[index], world.round.courier];
  const product = productSchema.parse(products[productIndex]);
  return { posId: world.pointsOfSale[posIndex].id, product };
}

function saveTotal(phone, { field, total, ...indexes }) {
  const { posId, product } = getRow(phone, indexes);
  const rows = [{ product, [field]: total }];
  return phone.queueWrite(saveDailyLog({ posId, date: getTestDate(), rows }), {
    apply: (state) => (getFigures(state, posId, product.id)[field] = total),
  });
}

function sellCopies(phone, { qty, isDayLocked, ...indexes }) {
  const { posId, product } = getRow(phone, indexes);
  const date = getTestDate(isDayLocked ? -2 : 0);
  return phone.queueWrite(recordSale({ posId, date, product, qty }), {
    apply: (state) => addCopies(state, posId, product.id, "counter_sold", qty),
    isRefused: isDayLocked,
  });
}

const totalFields = { ...rowFields, field: fc.constantFrom(...FIGURE_NAMES), total: fc.nat(9) };
const saleFields = {
  ...rowFields,
  qty: fc.constantFrom(1, 2, 5, -1, -3),
  isDayLocked: fc.nat(7).map((value) => value === 7),
};

export const figuresSubject = {
  commands: [
    defineCommand("saveTotal", 2, totalFields, saveTotal),
    defineCommand("sellCopies", 6, saleFields, sellCopies),
  ],
  async setUp(world) {
    const { backOffice, round, model } = world;
    // Only one phone writes to each of these, so its figures on screen must be exact at all times.
    world.ownProducts = [
      await backOffice.addProduct(round.vendor, { edition: 2 }),
      await backOffice.addProduct(round.vendor, { edition: 3 }),
    ];
    model.state.figures = {};
  },
  async expectDatabase({ backOffice, round, model }) {
    const rows = await backOffice.query(
      `SELECT pos_id || '/' || product_id AS key, counter_sold, subscription_delivered
       FROM daily_logs WHERE vendor_id = $1 AND counter_sold + subscription_delivered > 0`,
      [round.vendor.id],
    );
    const stored = rows.map(({ key, ...figures }) => [key, figures]);
    const expected = Object.entries(model.state.figures).filter(([, figures]) =>
      Object.values(figures).some(Boolean),
    );
    expect(Object.fromEntries(stored)).toEqual(Object.fromEntries(expected));
  },
  expectScreen({ app, index, world }) {
    const predictedState = world.model.predictState(index);
    const productId = world.ownProducts[index].id;
    for (const pointOfSale of world.pointsOfSale) {
      const { isLoaded, rows } = app.getLog(pointOfSale);
      if (!isLoaded) continue;
      const row = rows.get(productId) ?? { counter_sold: 0, subscription_delivered: 0 };
      expect(row).toMatchObject(getFigures(predictedState, pointOfSale.id, productId));
    }
  },
};
