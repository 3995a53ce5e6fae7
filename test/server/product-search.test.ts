import {
  getCompactTitle,
  getTitleWords,
  normalizeSearchText,
  removeOptionalMarks,
} from "@dawnstand/contract";
import { describe, expect, test } from "vitest";
import { getTestDate } from "../support/back-office.ts";
import { readAllPages } from "../support/read-all-pages.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

async function createCatalog(rows) {
  const { vendor, client } = await server.signInNewVendor();
  const products = [];
  for (const row of rows) {
    products.push(await backOffice.addProduct(vendor, { description: "", ...row }));
  }
  const searchTitles = async (q, parameters = {}) =>
    (await readAllPages(client, "/products", { q, ...parameters })).map(({ title }) => title);
  return { client, products, searchTitles };
}

describe("text matching", async () => {
  const { searchTitles } = await createCatalog([
    { title: "La Nación" },
    { title: "Livre d'or" },
    { title: "L’Équipe" },
    { title: "Dziennik Łódzki" },
    { title: "100% Football" },
    { title: "1000 Puzzles" },
    { title: "Top_Ten" },
    { title: "Top Ten" },
    { title: "Spider-Man" },
    { title: "U.S. Report" },
    { title: "AC\\DC Special" },
    { title: "Garden Life", description: "Roses and pruning" },
    { title: "War Diaries", description: "The years 1939-1945" },
  ]);

  test.each([
    ["nacion", ["La Nación"]],
    ["NACIÓN", ["La Nación"]],
    ["d’or", ["Livre d'or"]],
    ["l'equipe", ["L’Équipe"]],
    ["lequipe", ["L’Équipe"]],
    ["spiderman", ["Spider-Man"]],
    ["spider man", ["Spider-Man"]],
    ["war-diaries", ["War Diaries"]],
    ["us report", ["U.S. Report"]],
    ["lodzki", ["Dziennik Łódzki"]],
    ["100%", ["100% Football"]],
    ["%", ["100% Football"]],
    ["top_ten", ["Top_Ten"]],
    ["\\", ["AC\\DC Special"]],
    ["life  garden", ["Garden Life"]],
    ["roses garden", ["Garden Life"]],
    ["zz", ["1000 Puzzles"]],
    ["1939-1945", ["War Diaries"]],
    ["garden football", []],
  ])("%s finds %j", async (query, expectedTitles) => {
    expect(await searchTitles(query)).toEqual(expectedTitles);
  });
});

test("a product has exactly the published columns", async () => {
  const { client, products } = await createCatalog([{ title: "Garden Life", price: "2.50" }]);
  expect((await client.get("/products")).body).toEqual({
    items: [
      {
        id: products[0].id,
        distributor_id: products[0].distributor_id,
        publication_id: products[0].publication_id,
        barcode: "9771234567003",
        title: "Garden Life",
        description: "",
        edition: 1,
        edition_date: getTestDate(),
        price: "2.50",
        cover_url: null,
        kind: "current",
        orderable: true,
      },
    ],
    next: null,
  });
});

test("the kind filter treats a future edition whose date has come as current", async () => {
  const { searchTitles } = await createCatalog([
    { title: "Released", kind: "future", edition_date: getTestDate() },
    { title: "Upcoming", kind: "future", edition_date: getTestDate(1) },
  ]);
  expect(await searchTitles("", { kind: "current" })).toEqual(["Released"]);
  expect(await searchTitles("", { kind: "future" })).toEqual(["Upcoming"]);
});

test("search follows a title that the back office changes", async () => {
  const { products, searchTitles } = await createCatalog([{ title: "Garden Life" }]);
  await backOffice.update("products", products[0].id, { title: "Balcony Life" });
  expect(await searchTitles("garden")).toEqual([]);
  expect(await searchTitles("balcony")).toEqual(["Balcony Life"]);
});

test("search follows a description that the back office changes", async () => {
  const { products, searchTitles } = await createCatalog([
    { title: "Blooms", description: "Roses" },
  ]);
  await backOffice.update("products", products[0].id, { description: "Tulips" });
  expect(await searchTitles("tulip")).toEqual(["Blooms"]);
  expect(await searchTitles("rose")).toEqual([]);
});

test("an edition is listed once when two words of its description match", async () => {
  const { searchTitles } = await createCatalog([
    { title: "Blooms", description: "Rose, primrose" },
  ]);
  expect(await searchTitles("rose")).toEqual(["Blooms"]);
});

test("another distributor's edition of the same title is not found", async () => {
  await createCatalog([{ title: "Garden Life" }]);
  const { searchTitles } = await createCatalog([{ title: "Garden Life" }]);
  expect(await searchTitles("garden")).toHaveLength(1);
});

test("ids selects only the vendor's own products", async () => {
  const other = await createCatalog([{ title: "Other" }]);
  const { products, searchTitles } = await createCatalog([
    { title: "Listed" },
    { title: "Unlisted" },
  ]);
  const ids = [products[0].id, other.products[0].id].join(",");
  expect(await searchTitles("", { ids })).toEqual(["Listed"]);
});

test("a query over 100 characters is refused", async () => {
  const { client } = await createCatalog([]);
  await server.expectRefusal(() => client.get(`/products?q=${"a".repeat(101)}`), {
    errors: { q: "max_100_characters" },
  });
});

test.each([
  ["normalize_search_text", normalizeSearchText],
  ["remove_optional_marks", removeOptionalMarks],
  ["get_compact_title", getCompactTitle],
  ["get_title_words", getTitleWords],
])("%s agrees with the contract", async (functionName, transformText) => {
  const text =
    "ÁÉÑÜ çãő ŁÓDŹ Straße ÆŒØ İı Привет Й ‘’ʼ´` ﬁ №5 a\u00a0b\u00adc\u200bd 100%_ ¡l'a–b-c! (U.S.) «x/y»";
  const input = transformText === normalizeSearchText ? text : normalizeSearchText(text);
  const [row] = await backOffice.query(`SELECT ${functionName}($1) AS text`, [input]);
  expect(row.text).toBe(transformText(input));
});
