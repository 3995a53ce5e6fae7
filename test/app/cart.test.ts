import { expect, test } from "vitest";
import {
  cartCleared,
  cartDraftDeleted,
  cartDraftOpened,
  cartLineChanged,
  cartLineRemoved,
  cartLinesRaised,
  cartProductsRefreshed,
  cartSlice,
} from "@/src/store/cart/slice";
import { buildProduct } from "../support/build-product.ts";

const [product, second, third] = [buildProduct(), buildProduct(), buildProduct()];
const addTwoCopies = cartLinesRaised([{ product, qty: 2, note: "Ana" }]);

const applyActions = (...actions) => actions.reduce(cartSlice.reducer, undefined);

function buildDraft(products) {
  const lines = products.map((listed) => ({ product: listed, qty: 1, note: null }));
  return { id: "draft", number: 1001, type: "future", pos_id: "kiosk", lines };
}

test("added lines go first, in their own order", () => {
  const addition = cartLinesRaised([second, third].map((added) => ({ product: added, qty: 1 })));
  const { lines } = applyActions(addTwoCopies, addition);
  expect(lines.map((line) => line.product)).toEqual([second, third, product]);
});

test("changing one line keeps the identity of the others", () => {
  const cart = applyActions(addTwoCopies, cartLinesRaised([{ product: second, qty: 1 }]));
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
  const openDraft = cartDraftOpened(buildDraft([product]));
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

test("a refresh records the price that it replaces", () => {
  const products = [{ ...product, price: "9.00" }];
  const refresh = cartProductsRefreshed({ requestedIds: [product.id], products });
  expect(applyActions(addTwoCopies, refresh, refresh).lines[0].previousPrice).toBe(product.price);
});

test("deleting the open draft keeps the lines that were added or changed since", () => {
  const draft = buildDraft([second, third]);
  const edit = cartLineChanged({ productId: second.id, qty: 9 });
  const cart = applyActions(cartDraftOpened(draft), addTwoCopies, edit, cartDraftDeleted(draft));
  expect(cart).toMatchObject({
    draft: null,
    lines: [
      { product, qty: 2 },
      { product: second, qty: 9 },
    ],
  });
});

test("deleting the open draft empties a cart without changes", () => {
  const draft = buildDraft([product]);
  const cart = applyActions(cartDraftOpened(draft), cartDraftDeleted(draft));
  expect(cart).toMatchObject({ lines: [], type: null, posId: null });
});
