import { expect, test } from "vitest";
import { groupDues } from "@/src/utils/account/group-dues";
import { getTestDate } from "../support/back-office.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

async function createAccount(movements) {
  const { vendor, client } = await server.signInNewVendor();
  for (const movement of movements) await backOffice.addMovement(vendor, movement);
  return { vendor, dues: (await client.get("/movements/overview")).body.dues };
}

const createDebit = (debit, dayOffset) => ({ debit, due_date: getTestDate(dayOffset) });

test("credits pay the debits that fall due first", async () => {
  const { dues } = await createAccount([
    createDebit("30.00", 14),
    createDebit("100.00", -3),
    createDebit("50.00", 7),
    createDebit("5.00", 14),
    { credit: "120.00" },
  ]);

  expect(dues).toEqual([
    { due_date: getTestDate(7), amount: "30.00" },
    { due_date: getTestDate(14), amount: "35.00" },
  ]);
});

test.each([
  ["without movements", []],
  ["that is settled", [createDebit("30.00", 1), { credit: "30.00" }]],
  ["in the vendor's favour", [createDebit("30.00", 1), { credit: "31.00" }]],
])("nothing is due on an account %s", async (_description, movements) => {
  expect((await createAccount(movements)).dues).toEqual([]);
});

test("a debit without a due date is given none", async () => {
  expect((await createAccount([{ debit: "30.00" }])).dues).toEqual([
    { due_date: null, amount: "30.00" },
  ]);
});

test("the phone and the back office find the same amount overdue", async () => {
  const { vendor, dues } = await createAccount([
    createDebit("100.00", -3),
    createDebit("10.00", -1),
    createDebit("50.00", 0),
    { credit: "40.00" },
  ]);

  const [{ overdue }] = await backOffice.query(
    "SELECT overdue FROM vendor_balances WHERE vendor_id = $1",
    [vendor.id],
  );
  expect([groupDues(dues, getTestDate()).overdueAmount, overdue]).toEqual(["70.00", "70.00"]);
});
