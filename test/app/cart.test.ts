import { expect, test } from "vitest";
import {
  cartCleared,
  cartDraftOpened,
  cartLineChanged,
  cartLineRemoved,
  cartLinesAdded,
  cartLinesSet,
  cartProductsRefreshed,
  cartSlice,
} from "@/src/store/cart/slice";
import { buildProduct } from "../support/build-product.ts";

const [product, second, third] = [buildProduct(), buildProduct(), buildProduct()];
const addTwoCopies = cartLinesAdded([{ product, qty: 2, note: "Ana" }]);

const applyActions = (...actions) => actions.reduce(cartSlice.reducer, undefined);

test("adding a product again sums its quantity and keeps its note", () => {
  const { lines } = applyActions(addTwoCopies, cartLinesAdded([{ product, qty: 3 }]));
  expect(lines).toEqual([{ product, qty: 5, note: "Ana" }]);
});

test("a summed quantity stops at 999", () => {
  const { lines } = applyActions(addTwoCopies, cartLinesAdded([{ product, qty: 999 }]));
  expect(lines[0].qty).toBe(999);
});

test("setting a line replaces its quantity", () => {
  const { lines } = applyActions(addTwoCopies, cartLinesSet([{ product, qty: 7 }]));
  expect(lines).toMatchObject([{ qty: 7 }]);
});

test("added lines go first, in their own order", () => {
  const addition = cartLinesAdded([second, third].map((added) => ({ product: added, qty: 1 })));
  const { lines } = applyActions(addTwoCopies, addition);
  expect(lines.map((line) => line.product)).toEqual([second, third, product]);
});

test("changing one line keeps the identity of the others", () => {
  const cart = applyActions(addTwoCopies, cartLinesAdded([{ product: second, qty: 1 }]));
  const changed = cartSlice.reducer(cart, cartLineChanged({ productId: second.id, qty: 4 }));
  expect(changed.lines[0].qty).toBe(4);
  expect(changed.lines[1]).toBe(cart.lines[1]);
});

test("refreshing with equal products changes nothing", () => {
  const cart = applyActions(addTwoCopies);
  const refresh = cartProductsRefreshed({ requestedIds: [product.id], products: [{ ...product }] });
  expect(cartSlice.reducer(cart, refresh)).toBe(cart);
});

test("a product that left the catalog becomes not orderable", () => {
  const refresh = cartProductsRefreshed({ requestedIds: [product.id], products: [] });
  expect(applyActions(addTwoCopies, refresh).lines[0].product.orderable).toBe(false);
});

test("removing a draft's last line unlinks the draft", () => {
  const lines = [{ product, qty: 1, note: null }];
  const openDraft = cartDraftOpened({
    id: "draft",
    number: 1001,
    type: "future",
    pos_id: "kiosk",
    lines,
  });
  expect(applyActions(openDraft, cartLineRemoved(product.id))).toMatchObject({
    draft: null,
    type: null,
  });
});

test("only a different order gets a new generation", () => {
  const edit = cartLineChanged({ productId: product.id, qty: 9 });
  expect(applyActions(addTwoCopies, edit).generation).toBe(0);
  expect(applyActions(addTwoCopies, cartCleared()).generation).toBe(1);
});
