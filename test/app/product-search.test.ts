import { expect, test } from "vitest";
import { searchProducts } from "@/src/utils/products/search-products";
import { buildProduct } from "../support/build-product.ts";

const TODAY = "2027-01-07";
const products = [
  { title: "La Nación", barcode: "036000291452" },
  { title: "Livre d'or" },
  { title: "100% Football" },
  { title: "1000 Puzzles" },
  { title: "Spider-Man", edition: 124 },
  { title: "Home", description: "A garden in 1939-1945" },
  { title: "Old Garden", edition_date: "2026-11-01" },
  { title: "New Garden", edition_date: "2026-12-01", description: "Roses" },
].map((row) => buildProduct(row));

const findProducts = (query) => searchProducts(products, query, TODAY, (product) => product);

test.each([
  ["nacion", ["La Nación"]],
  ["d’or", ["Livre d'or"]],
  ["spiderman 124", ["Spider-Man"]],
  ["100%", ["100% Football"]],
  ["ROSES garden", ["New Garden"]],
  ["garden", ["New Garden", "Old Garden", "Home"]],
  ["0036000291452", ["La Nación"]],
  ["1939-1945", ["Home"]],
  ["garden football", []],
])("%s finds %j", (query, expectedTitles) => {
  expect(findProducts(query).map(({ title }) => title)).toEqual(expectedTitles);
});

test("a blank query returns the list itself", () => {
  expect(findProducts("  ")).toBe(products);
});
