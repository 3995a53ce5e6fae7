import { expect, test } from "vitest";
import { readManual } from "../../dev/back-office/manual.ts";
import { RELEASED_MANUAL_URL, setUpManualRunner } from "../server/back-office/manual-runner.ts";
import { ids } from "./released-data.ts";
import { setUpUpgradedServer } from "./upgrade-harness.ts";

const { server } = await setUpUpgradedServer();
const { backOffice } = server;
const changelog = readManual("CHANGELOG.md");
const releasedManual = await setUpManualRunner(server, RELEASED_MANUAL_URL);
const currentManual = await setUpManualRunner(server);

const listGrants = ({ roleName }) =>
  backOffice.query(
    `SELECT table_name, column_name, privilege_type FROM information_schema.column_privileges WHERE grantee = $1
     UNION SELECT routine_name, '', privilege_type FROM information_schema.routine_privileges WHERE grantee = $1
     ORDER BY 1, 2, 3`,
    [roleName],
  );

test("the changelog's grants give the released role all that the manual's role has", async () => {
  await releasedManual.runAsOwner(changelog.getRecipe("New grants").sql);
  expect(await listGrants(releasedManual)).toEqual(await listGrants(currentManual));
});

test("only an order delivered after the upgrade is to be billed", async () => {
  await backOffice.update("orders", ids.submittedOrder, { state: "delivered" });
  expect(await backOffice.query("SELECT order_id FROM orders_to_bill")).toEqual([
    { order_id: ids.submittedOrder },
  ]);
});

test("the changelog's query lists the earlier deliveries, except the one that a debit names", async () => {
  const { sql } = changelog.getRecipe("Orders delivered before the upgrade");
  const orders = await backOffice.query(sql);
  expect(orders.map((order) => order.number)).toEqual([1001, 1003, 1004]);
});
