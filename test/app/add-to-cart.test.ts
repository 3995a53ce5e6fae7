import { configureStore } from "@reduxjs/toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { addToCart } from "@/src/store/cart/add-to-cart";
import { cartCleared, cartLineChanged, cartTypeSelected, selectCart } from "@/src/store/cart/slice";
import { rootReducer } from "@/src/store/root-reducer";
import { buildProduct } from "../support/build-product.ts";

const [newspaper, magazine] = [1, 2].map(() => buildProduct({ edition_date: "2020-01-01" }));
const buildLines = (length) => Array.from({ length }, () => ({ product: buildProduct(), qty: 1 }));
const shortfall = [{ product: magazine, qty: 3 }];
const draft = {
  id: "draft",
  pos_id: "kiosk",
  type: "store",
  lines: [{ ...shortfall[0], note: null }],
};

let store, conflicts;

const getCart = () => selectCart(store.getState());
const listCarts = () => [getCart(), ...getCart().inactiveCarts];
/** The quantities of each cart, the active one first. */
const listQuantities = () => listCarts().map(({ lines }) => lines.map(({ qty }) => qty));

/** Records each question in `conflicts`, and answers it with `choice`. */
function addLines(addition, choice = "cancel") {
  return store.dispatch(
    addToCart({ mode: "minimum", posId: "kiosk", ...addition }, (conflict) => {
      conflicts.push(conflict);
      return Promise.resolve(choice);
    }),
  );
}

beforeEach(() => {
  store = configureStore({ reducer: rootReducer });
  conflicts = [];
});

describe("a cart with 120 newspapers", () => {
  beforeEach(() => addLines({ lines: [{ product: newspaper, qty: 120, note: "Ana" }] }));

  test.each([
    ["minimum", 65, 120],
    ["order", 65, 120],
    ["minimum", 130, 130],
    ["increment", 1, 121],
    ["increment", 999, 999],
  ])("takes a %s of %i as %i copies, with its note", async (mode, qty, expectedQty) => {
    await addLines({ mode, lines: [{ product: newspaper, qty }] });
    expect(getCart().lines).toEqual([{ product: newspaper, qty: expectedQty, note: "Ana" }]);
    expect(conflicts).toEqual([]);
  });

  test.each([
    ["otherPos", { posId: "pier", lines: shortfall }],
    ["otherOrder", { mode: "order", lines: shortfall }],
    ["otherDraft", { mode: "draft", draft }],
  ])("stays as it is when the question %s is cancelled", async (conflict, addition) => {
    const cart = getCart();
    expect(await addLines(addition)).toEqual({ status: "cancelled" });
    expect(conflicts).toEqual([conflict]);
    expect(getCart()).toBe(cart);
  });

  test("is kept while another point of sale's copies make their own order", async () => {
    await addLines({ mode: "order", posId: "pier", lines: shortfall }, "separate");
    expect(listCarts().map(({ posId }) => posId)).toEqual(["pier", "kiosk"]);
    expect(listQuantities()).toEqual([[3], [120]]);
  });

  test("becomes active again for its own point of sale's lines", async () => {
    await addLines({ posId: "pier", lines: shortfall }, "separate");
    await addLines({ lines: shortfall }, "separate");
    expect(listQuantities()).toEqual([[3, 120], [3]]);
  });

  test("keeps its quantity when the vendor joins a smaller order to it", async () => {
    await addLines(
      { mode: "order", lines: [...shortfall, { product: newspaper, qty: 65 }] },
      "join",
    );
    expect(listQuantities()).toEqual([[3, 120]]);
  });

  test("becomes a store order only after a question", async () => {
    store.dispatch(cartTypeSelected("future"));
    await addLines({ mode: "increment", lines: shortfall }, "join");
    expect(conflicts).toEqual(["otherType"]);
    expect(getCart().type).toBe("store");
  });
});

test("a product that is not orderable is left out", async () => {
  await addLines({
    lines: [{ product: buildProduct({ orderable: false }), qty: 1 }, ...shortfall],
  });
  expect(listQuantities()).toEqual([[3]]);
});

test("103 lines make a cart of 100 and one of 3, however often they are added", async () => {
  const lines = buildLines(103);
  await addLines({ lines });
  expect(await addLines({ lines })).toEqual({ status: "added", excessLineCount: 3 });
  expect(listCarts().map((cart) => [cart.posId, cart.lines.length])).toEqual([
    ["kiosk", 100],
    ["kiosk", 3],
  ]);
});

test("a line for a full cart is a question", async () => {
  await addLines({ lines: buildLines(100) });
  await addLines({ mode: "increment", lines: shortfall });
  expect(conflicts).toEqual(["full"]);
});

test("an inactive draft reopens with its unsaved changes", async () => {
  await addLines({ mode: "draft", draft });
  store.dispatch(cartLineChanged({ productId: magazine.id, qty: 8 }));
  await addLines({ posId: "pier", lines: shortfall }, "separate");
  store.dispatch(cartCleared());

  await addLines({ mode: "draft", draft });

  expect(listQuantities()).toEqual([[8]]);
});
