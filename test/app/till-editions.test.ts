import { expect, test } from "vitest";
import { chooseTillEditions, sortOnStandFirst } from "@/src/utils/till/choose-till-editions";
import { getTitleQualifiers } from "@/src/utils/till/get-title-qualifiers";

const IN_STOCK = { received: 10, on_hand: 4 };
const SOLD_OUT = { received: 10, on_hand: 0 };
/** Edition n is dated January n, so editions from 3 on are in the future. */
const TODAY = "2027-01-02";

const createItem = (title, edition, fields = {}) => ({
  product: { id: `${title} ${edition}`, title, edition, edition_date: `2027-01-0${edition}` },
  is_carried: true,
  is_daily: false,
  recent_sold: 0,
  stock: null,
  ...fields,
});

const listTiles = (items) =>
  chooseTillEditions(items, TODAY).map(({ product }) => `${product.title} ${product.edition}`);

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
    createItem("Garden", 2, { stock: SOLD_OUT }),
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

test("a magazine that arrives before its cover date replaces the sold-out one", () => {
  const items = [
    createItem("Garden", 2, { stock: SOLD_OUT }),
    createItem("Garden", 3, { stock: IN_STOCK }),
  ];

  expect(listTiles(items)).toEqual(["Garden 3"]);
});

test("a magazine that was checked in offline gets the tile", () => {
  const items = [createItem("Garden", 2, { stock: IN_STOCK }), createItem("Garden", 3)];

  expect(chooseTillEditions(items, TODAY, [items[1].product])).toEqual([items[1]]);
});

test("tomorrow's daily does not replace today's", () => {
  const items = [3, 1, 2].map((edition) =>
    createItem("Courier", edition, { is_daily: true, stock: IN_STOCK }),
  );

  expect(listTiles(items)).toEqual(["Courier 2"]);
});

test("a search lists the tile, other stock, released editions and then future ones", () => {
  const items = [2, 1].map((edition) => createItem("Garden", edition, { stock: IN_STOCK }));
  const matches = [createItem("Garden", 3), createItem("Gardener", 2), items[1], items[0]];

  const sorted = sortOnStandFirst(
    matches.map((item) => item.product),
    { items, tiles: [items[0]] },
    TODAY,
  );

  expect(sorted.map(({ id }) => id)).toEqual(["Garden 2", "Garden 1", "Gardener 2", "Garden 3"]);
});

test.each([
  ["descriptions", { description: "South" }, ["North", "South"]],
  ["barcodes, if the descriptions are equal", {}, ["111", "222"]],
  ["nothing, if they are one publication", { publication_id: "north" }, []],
])("equal titles are qualified by %s", (_name, fields, expected) => {
  const first = {
    id: "a",
    publication_id: "north",
    title: "Local News",
    description: "North",
    barcode: "111",
  };
  const second = { ...first, id: "b", publication_id: "south", barcode: "222", ...fields };

  expect([...getTitleQualifiers([first, second]).values()]).toEqual(expected);
});
