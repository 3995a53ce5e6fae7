import { describe, expect, test } from "vitest";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { vendor, client } = await server.signInNewVendor();
for (const movement of [
  { date: "2026-01-10", concept: "Devolución de enero", credit: "10.00" },
  { date: "2026-01-20", concept: "Order 1042", debit: "100.00" },
  { date: "2026-02-05", concept: "Discount 5%", credit: "5.00" },
  { date: "2026-02-05", concept: "DEVOLUCION de febrero", credit: "20.00" },
  { date: "2026-02-05", concept: "Order 1043", debit: "50.00" },
]) {
  await server.backOffice.addMovement(vendor, movement);
}

const readPage = async (query) =>
  (await client.get(`/movements?${new URLSearchParams(query)}`)).body;

describe("a search by concept", () => {
  test.each([
    ["devolucion", ["DEVOLUCION de febrero", "Devolución de enero"]],
    ["  ENERO   devolución ", ["Devolución de enero"]],
    ["1042", ["Order 1042"]],
    ["%", ["Discount 5%"]],
    ["_", []],
    ["\\", []],
  ])("for %j finds %j", async (q, expectedConcepts) => {
    expect((await readPage({ q })).items.map((item) => item.concept)).toEqual(expectedConcepts);
  });

  test("for a blank text lists everything", async () => {
    expect(await readPage({ q: " " })).toEqual(await readPage({}));
  });

  test("keeps the whole account's balances on every page", async () => {
    const firstPage = await readPage({ q: "devol", limit: 1 });
    const lastPage = await readPage({ q: "devol", limit: 1, after: firstPage.next });

    expect(firstPage).toMatchObject({ balance: "-115.00", items: [{ running_balance: "-65.00" }] });
    expect(lastPage).toMatchObject({ next: null, items: [{ running_balance: "10.00" }] });
  });

  test("stays inside the dates", async () => {
    expect((await readPage({ q: "order", to: "2026-01-31" })).items).toMatchObject([
      { concept: "Order 1042" },
    ]);
  });
});

describe("the totals", () => {
  test("of a period cover more than its first page", async () => {
    const { totals } = await readPage({ from: "2026-02-01", to: "2026-02-28", limit: 1 });
    expect(totals).toEqual({ count: 3, debit: "50.00", credit: "25.00" });
  });

  test("of a search cover its matches", async () => {
    expect((await readPage({ q: "order" })).totals).toEqual({
      count: 2,
      debit: "150.00",
      credit: "0.00",
    });
  });
});
