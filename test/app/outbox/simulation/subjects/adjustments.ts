import { productSchema } from "@dawnstand/contract";
import fc from "fast-check";
import { expect } from "vitest";
import { adjustStock, undoAdjustment } from "@/src/store/stock/adjustments";
import { selectLocalAdjustments } from "@/src/store/stock/local-changes";
import { defineCommand, zeroOrOne } from "../define-command.ts";
import { fetchStock, getShownStock } from "../shown-stock.ts";

// `state.adjustments` holds `{pos_id, to_pos_id, reason, qty, isUndone}` by `qty`. Each `qty` is a
// different number, so it identifies its adjustment.

async function adjustCopies(phone, { posIndex, reason }) {
  const { world } = phone;
  const fields = {
    pos_id: world.pointsOfSale[posIndex].id,
    to_pos_id: reason === "moved" ? world.pointsOfSale[1 - posIndex].id : null,
    reason,
    qty: (world.adjustmentCount += 1),
  };
  await phone.queueWrite(adjustStock(world.adjustedProduct, fields), {
    apply: (state) => (state.adjustments[fields.qty] = { ...fields, isUndone: false }),
  });
}

/** Undoes one of the phone's own adjustments, sent or not, or else one that it reads from the server. */
async function undoCopies(phone, { isOwn }) {
  const product = phone.world.adjustedProduct;
  const adjustment = isOwn
    ? phone.app.select(selectLocalAdjustments).at(-1)?.adjustment
    : (await phone.client.get(`/stock/history?product_id=${product.id}`)).body.adjustments[0];
  if (!adjustment) return;
  await phone.queueWrite(undoAdjustment(product, adjustment), {
    apply: (state) => (state.adjustments[adjustment.qty].isUndone = true),
  });
}

/** A read can come before a write, after it, or after one whose response was lost. */
async function readAdjustedStock(phone) {
  const { adjustedProduct, model, pointsOfSale } = phone.world;
  const adjustments = Object.values(model.predictState(phone.index).adjustments).filter(
    ({ isUndone }) => !isUndone,
  );
  for (const { id: posId } of pointsOfSale) {
    const expected = { moved: 0, damaged: 0, lost: 0, sold: 0 };
    for (const { pos_id, to_pos_id, reason, qty } of adjustments) {
      if (pos_id === posId) expected[reason] += reason === "moved" ? -qty : qty;
      if (to_pos_id === posId) expected.moved += qty;
    }
    const snapshot = await fetchStock(phone, adjustedProduct.id, posId);
    expect(getShownStock(phone, snapshot, posId)).toMatchObject(expected);
  }
}

const anyReason = fc.constantFrom("moved", "damaged", "lost");

export const adjustmentsSubject = {
  commands: [
    defineCommand("adjustCopies", 2, { posIndex: zeroOrOne, reason: anyReason }, adjustCopies),
    defineCommand("undoCopies", 2, { isOwn: fc.boolean() }, undoCopies),
    defineCommand("readAdjustedStock", 3, {}, readAdjustedStock),
  ],
  finalCommands: [{ type: "readAdjustedStock" }],
  async setUp(world) {
    const product = await world.backOffice.addProduct(world.round.vendor, { title: "Puzzle Week" });
    world.adjustedProduct = productSchema.parse(product);
    world.adjustmentCount = 0;
    world.model.state.adjustments = {};
  },
  async expectDatabase({ backOffice, adjustedProduct, model }) {
    const rows = await backOffice.query(
      `SELECT pos_id, to_pos_id, reason, qty, undone_at IS NOT NULL AS "isUndone"
       FROM stock_adjustments WHERE product_id = $1 ORDER BY qty`,
      [adjustedProduct.id],
    );
    expect(rows).toEqual(Object.values(model.state.adjustments));
  },
};
