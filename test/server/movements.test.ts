import { expect, test } from "vitest";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

async function createAccount(movements) {
  const { vendor, client } = await server.signInNewVendor();
  for (const movement of movements) await backOffice.addMovement(vendor, movement);
  return { vendor, client };
}

const JANUARY_CREDIT = { date: "2026-01-15", credit: "100.00" };
const FEBRUARY_DEBIT = { date: "2026-02-10", debit: "30.00" };
const getRunningBalances = (page) => page.items.map((item) => item.running_balance);

test("a vendor without movements has a zero balance", async () => {
  const { client } = await createAccount([]);
  expect((await client.get("/movements")).body).toEqual({ items: [], next: null, balance: "0.00" });
});

test("the balance is credits less debits", async () => {
  const { client } = await createAccount([JANUARY_CREDIT, FEBRUARY_DEBIT]);
  expect((await client.get("/movements")).body.balance).toBe("70.00");
});

test("another vendor's movements are neither listed nor counted", async () => {
  const { vendor, client } = await createAccount([JANUARY_CREDIT]);
  const otherVendor = await backOffice.addVendor({ distributor_id: vendor.distributor_id });
  await backOffice.addMovement(otherVendor, FEBRUARY_DEBIT);

  const { body } = await client.get("/movements");
  expect(body).toMatchObject({ balance: "100.00", items: [JANUARY_CREDIT] });
});

test("movements are listed by date and then by insertion, newest first", async () => {
  const { client } = await createAccount([
    { date: "2026-01-15", concept: "first" },
    { date: "2026-01-15", concept: "second" },
    { date: "2026-01-14", concept: "backdated" },
  ]);
  const { body } = await client.get("/movements");
  expect(body.items.map((item) => item.concept)).toEqual(["second", "first", "backdated"]);
});

test("the running balance includes movements before the date filter", async () => {
  const { client } = await createAccount([JANUARY_CREDIT, FEBRUARY_DEBIT]);
  const { body } = await client.get("/movements?from=2026-02-01&to=2026-02-28");
  expect(getRunningBalances(body)).toEqual(["70.00"]);
});

test("a range without movements still reports the balance", async () => {
  const { client } = await createAccount([JANUARY_CREDIT]);
  const { body } = await client.get("/movements?to=2025-12-31");
  expect(body).toMatchObject({ items: [], next: null, balance: "100.00" });
});

test("a backdated movement changes every later running balance", async () => {
  const { vendor, client } = await createAccount([JANUARY_CREDIT, FEBRUARY_DEBIT]);
  await backOffice.addMovement(vendor, { date: "2025-12-31", debit: "5.00" });

  const { body } = await client.get("/movements");
  expect(getRunningBalances(body)).toEqual(["65.00", "95.00", "-5.00"]);
});

test("the running balance continues on the next page of the same date", async () => {
  const { client } = await createAccount([JANUARY_CREDIT, JANUARY_CREDIT, JANUARY_CREDIT]);
  const firstPage = (await client.get("/movements?limit=2")).body;
  const lastPage = (await client.get(`/movements?limit=2&after=${firstPage.next}`)).body;

  expect(getRunningBalances(firstPage)).toEqual(["300.00", "200.00"]);
  expect(getRunningBalances(lastPage)).toEqual(["100.00"]);
  expect(lastPage.next).toBeNull();
});

test("amounts beyond float precision are exact", async () => {
  const { client } = await createAccount([
    { credit: "12345678901.23" },
    { credit: "9007199254740993.01" },
  ]);
  const { body } = await client.get("/movements");
  expect(getRunningBalances(body)).toEqual(["9007211600419894.24", "12345678901.23"]);
});

test("a range that ends before it starts is refused", async () => {
  const { client } = await createAccount([]);
  await server.expectRefusal(() => client.get("/movements?from=2026-02-01&to=2026-01-01"), {
    errors: { to: "range_reversed" },
  });
});

test("the database refuses a movement whose year no cursor can hold", async () => {
  const vendor = await backOffice.addVendor();
  await expect(backOffice.addMovement(vendor, { date: "0027-01-07" })).rejects.toThrow(
    "date_is_in_range",
  );
});
