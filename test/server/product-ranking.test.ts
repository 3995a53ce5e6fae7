import { describe, expect, test } from "vitest";
import { sortPublicationEditions } from "@/src/utils/products/publication-editions";
import { searchProducts } from "@/src/utils/products/search-products";
import { getDisplayedKind } from "../../server/src/database/displayed-kind.ts";
import { getTestDate } from "../support/back-office.ts";
import { readAllPages } from "../support/read-all-pages.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

/** Returns daily editions of `title`. Number 10 is today's. */
const buildEditions = (title, numbers, columns = {}) =>
  numbers.map((edition) => ({
    title,
    edition,
    edition_date: getTestDate(edition - 10),
    ...columns,
  }));

async function createCatalog(rows) {
  const { vendor, client } = await server.signInNewVendor();
  const products = [];
  for (const row of rows)
    products.push(await backOffice.addProduct(vendor, { description: "", ...row }));

  /** Pages of two check the cursor as well. */
  async function listEditions(parameters) {
    const items = await readAllPages(client, "/products", { ...parameters, limit: 2 });
    return items.map(({ title, edition }) => `${title} ${edition}`);
  }
  return { products, listEditions };
}

test("the exact title is first, then word starts, other titles and descriptions", async () => {
  const { listEditions } = await createCatalog([
    { title: "Almanac", description: "Time to sow" },
    ...["The Times", "Maritime", "Sunday Times", "Radio-Times"].map((title) => ({ title })),
    { title: "Time", edition_date: getTestDate(-6) },
  ]);
  expect(await listEditions({ q: "Time" })).toEqual(
    ["Time", "Radio-Times", "Sunday Times", "The Times", "Maritime", "Almanac"].map(
      (title) => `${title} 1`,
    ),
  );
});

describe("two dailies", async () => {
  const { products, listEditions } = await createCatalog([
    ...buildEditions("Courier", [8, 9, 10, 11, 12]),
    ...buildEditions("Bay Courier", [9, 10, 11]),
  ]);
  const featured = ["Courier 10", "Courier 11", "Bay Courier 10", "Bay Courier 11"];
  const { publication_id } = products[0];

  test("list each one's edition on sale and the next before the rest", async () => {
    expect(await listEditions({ q: "courier" })).toEqual([
      ...featured,
      "Courier 12",
      "Courier 9",
      "Courier 8",
      "Bay Courier 9",
    ]);
  });

  test("list only those for editions=featured", async () => {
    expect(await listEditions({ q: "courier", editions: "featured" })).toEqual(featured);
  });

  test("are featured by title when there is no text", async () => {
    expect(await listEditions({ editions: "featured" })).toEqual(featured.toSorted());
  });

  test.each(["bay courier 9", "bay No. 9", "#9 bay"])("give one edition for %j", async (q) => {
    expect(await listEditions({ q, editions: "featured" })).toEqual(["Bay Courier 9"]);
  });

  test("are not listed for another distributor's vendor", async () => {
    expect(await (await createCatalog([])).listEditions({ publication_id })).toEqual([]);
  });
});

describe("a publication lists the edition on sale, the coming ones and the earlier ones", async () => {
  const { products, listEditions } = await createCatalog([
    ...buildEditions("Courier", [8, 9, 10, 11, 12, 13]),
    ...buildEditions("Bay Courier", [10]),
  ]);
  const editions = products.slice(0, -1);
  const expected = [10, 11, 12, 13, 9, 8];

  test("on the server", async () => {
    expect(await listEditions({ publication_id: editions[0].publication_id })).toEqual(
      expected.map((edition) => `Courier ${edition}`),
    );
  });

  test("on the phone", () => {
    expect(sortPublicationEditions(editions, getTestDate()).map(({ edition }) => edition)).toEqual(
      expected,
    );
  });
});

test("a number that is also in the title still features its edition", async () => {
  const { listEditions } = await createCatalog(buildEditions("4x4 World", [4, 5, 10]));
  expect(await listEditions({ q: "4x4 world 4", editions: "featured" })).toEqual([
    "4x4 World 4",
    "4x4 World 10",
  ]);
});

test("a cover story features the old edition that has it", async () => {
  const { listEditions } = await createCatalog([
    ...buildEditions("Garden Life", [3], { description: "Orchids" }),
    ...buildEditions("Garden Life", [10]),
  ]);
  expect(await listEditions({ q: "orchids", editions: "featured" })).toEqual(["Garden Life 3"]);
});

describe("on a large catalog, the server agrees with searchProducts", async () => {
  const { vendor, client } = await server.signInNewVendor();
  const products = await backOffice.insertMany(
    "products",
    Array.from({ length: 600 }, (_, index) => ({
      distributor_id: vendor.distributor_id,
      title: index < 400 ? `Daily Courier ${index % 10}` : `Courier Monthly ${index % 100}`,
      description: index % 3 === 0 ? `Monthly crossword ${index}` : "Sports section",
      edition: index % 23,
      edition_date: getTestDate(5 - (index % 97)),
      price: "1.00",
      kind: index % 7 === 0 ? "replacement" : "future",
    })),
  );

  test.each([
    { q: "daily" },
    { q: "courier" },
    { q: "monthly" },
    { q: "crossword" },
    { q: "sports" },
    { q: "courier 17" },
    { q: "ly" },
    { q: "daily courier 3" },
    { q: "17" },
    { q: "crossword", kind: "future" },
    { q: "daily", kind: "replacement" },
  ])("for %j", async (parameters) => {
    const today = getTestDate();
    const { q, kind } = parameters;
    const candidates = products.filter(
      (product) => !kind || getDisplayedKind(product, today) === kind,
    );
    const expectedIds = searchProducts(candidates, q, today, (product) => product).map(
      ({ id }) => id,
    );
    const items = await readAllPages(client, "/products", { ...parameters, limit: 37 });
    expect(expectedIds).not.toHaveLength(0);
    expect(items.map(({ id }) => id)).toEqual(expectedIds);
  });
});
