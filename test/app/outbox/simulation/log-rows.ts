import { productSchema } from "@dawnstand/contract";
import fc from "fast-check";
import { vi } from "vitest";
import { getTestDate } from "../../../support/back-office.ts";
import { mostlyZero } from "./define-command.ts";

export const rowFields = {
  posIndex: mostlyZero,
  productName: fc.constantFrom("own", "courier", "magazine", "magazine"),
};

/** Resolves the generated values of `rowFields`. */
export function getRow({ world, index }, { posIndex, productName }) {
  const { ownProducts, round, magazine, pointsOfSale } = world;
  const products = { own: ownProducts[index], courier: round.courier, magazine };
  const product = productSchema.parse(products[productName]);
  const posId = pointsOfSale[posIndex].id;
  return { posId, product, productId: product.id, logKey: { pos_id: posId, date: getTestDate() } };
}

export function getShownFigures({ app }, { posId, productId }) {
  const row = app.getLog({ id: posId }).rows.get(productId);
  return row ?? { counter_sold: 0, subscription_delivered: 0 };
}

/** Waits for a new millisecond, so that taps and counts have the order of their commands. */
export async function takeUniqueTimeMs() {
  const startMs = Date.now();
  await vi.waitUntil(() => Date.now() > startMs, { interval: 1 });
  return Date.now();
}
