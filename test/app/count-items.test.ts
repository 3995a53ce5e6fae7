import { expect, test } from "vitest";
import {
  findScannedItems,
  searchCountItems,
  sortCountItems,
} from "@/src/utils/count-list/count-items";

const TODAY = "2027-01-09";
const BARCODE = "9771234567003";

function createItem(id, title, { edition = 1, date = TODAY, expected = 5, barcode = "" } = {}) {
  return {
    id,
    expected,
    product: { id, title, description: "", edition, edition_date: date, barcode },
  };
}

const getIds = (items) => items.map((item) => item.id);

test("rows sort from A to Z whatever their case or accents, and those that expect nothing last", () => {
  const items = [
    createItem("zeit", "Zeit"),
    createItem("abc", "ABC", { expected: 0 }),
    createItem("epoca", "Época"),
    createItem("auto", "auto motor"),
  ];
  expect(getIds(sortCountItems(items))).toEqual(["auto", "epoca", "zeit", "abc"]);
});

test.each(["11685", "11,685", "No. 11685", "n.º 11.685", "#11685", "courier 11685"])(
  "the search %j finds an edition by its number",
  (query) => {
    const items = [11684, 11685].map((edition) => createItem(edition, "Courier", { edition }));
    expect(getIds(searchCountItems(items, query, TODAY))).toEqual([11685]);
  },
);

test("a number also matches a title", () => {
  expect(getIds(searchCountItems([createItem("a", "20 Minutes")], "20", TODAY))).toEqual(["a"]);
});

test.each([
  ["an edition with copies", BARCODE, "older"],
  ["the edition that its add-on names", `${BARCODE}02`, "latest"],
])("a scan prefers %s", (_name, scannedCode, expectedId) => {
  const items = [
    createItem("latest", "Courier", { expected: 0, barcode: `${BARCODE}02` }),
    createItem("older", "Courier", { date: "2027-01-08", barcode: `${BARCODE}01` }),
  ];
  expect(findScannedItems(items, scannedCode, TODAY)[0].id).toBe(expectedId);
});
