import { expect, test } from "vitest";
import { chooseTillEditions } from "@/src/utils/till/choose-till-editions";

const IN_STOCK = { received: 10, on_hand: 4 };

const createItem = (title, edition, fields = {}) => ({
  product: { title, edition },
  is_daily: false,
  recent_sold: 0,
  stock: null,
  ...fields,
});

const listTiles = (items) =>
  chooseTillEditions(items).map(({ product }) => `${product.title} ${product.edition}`);

test("best sellers come first", () => {
  const items = [
    createItem("Anchor", 1, { recent_sold: 2 }),
    createItem("Courier", 1, { recent_sold: 90 }),
  ];

  expect(listTiles(items)).toEqual(["Courier 1", "Anchor 1"]);
});

test("two publications with one title each have a tile", () => {
  const items = ["north", "south"].map((publication_id, edition) =>
    createItem("Local News", edition, {
      product: { title: "Local News", edition, publication_id },
    }),
  );

  expect(listTiles(items)).toEqual(["Local News 0", "Local News 1"]);
});

test("a magazine stays on the edition in stock until the next one arrives", () => {
  const items = [createItem("Garden", 2), createItem("Garden", 1, { stock: IN_STOCK })];

  expect(listTiles(items)).toEqual(["Garden 1"]);
});

test("a sold-out edition is not replaced by an earlier one", () => {
  const items = [
    createItem("Garden", 2, { stock: { received: 10, on_hand: 0 } }),
    createItem("Garden", 1, { stock: IN_STOCK }),
  ];

  expect(listTiles(items)).toEqual(["Garden 2"]);
});

test("a daily sells its latest edition before the delivery is recorded", () => {
  const items = [
    createItem("Courier", 2, { is_daily: true }),
    createItem("Courier", 1, { is_daily: true, stock: IN_STOCK }),
  ];

  expect(listTiles(items)).toEqual(["Courier 2"]);
});
