import { expect, test } from "./support/fixtures.ts";
import { createCatalog } from "../support/scenarios.ts";
import { getVisible } from "./support/ordering.ts";

test("the list filters by type and state", async ({ page, app, backOffice }) => {
  const { vendor, addOrder } = await createCatalog(backOffice);
  await addOrder({ type: "future", state: "draft" });
  await addOrder({ type: "store", state: "accepted" });
  const match = await addOrder({ type: "future", state: "accepted" });
  await app.signIn(vendor, "/orders");
  await expect(getVisible(page, "order-row")).toHaveCount(3);

  await page.getByTestId("orders-type").click();
  await page.getByRole("radio", { name: "Future edition" }).click();
  await page.getByTestId("orders-state").click();
  await page.getByRole("radio", { name: "Accepted" }).click();
  await expect(getVisible(page, "order-row")).toHaveText([new RegExp(`Order ${match.number}`)]);
});

test("an allocation is marked in the list", async ({ page, app, backOffice }) => {
  const { vendor, addOrder } = await createCatalog(backOffice);
  await addOrder({ origin: "allocation" });
  await app.signIn(vendor, "/orders");
  await expect(getVisible(page, "order-row")).toContainText("Allocation · 30 copies");
});

test("the detail shows delivered of ordered copies, the short line first", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, addOrder } = await createCatalog(backOffice);
  await app.signIn(vendor, `/order/${(await addOrder()).id}`);
  await expect(getVisible(page, "order-line")).toHaveText([
    /Garden Life.*7 of 10.*3 short/,
    /Morning Courier.*20 of 20/,
  ]);
});

test("a cancel that loses to an accept shows the current state", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, addOrder } = await createCatalog(backOffice);
  const order = await addOrder({ state: "submitted" });
  await app.signIn(vendor, `/order/${order.id}`);
  await page.getByRole("button", { name: "Cancel order" }).click();
  await backOffice.update("orders", order.id, { state: "accepted" });
  await page.getByTestId("confirm-accept").click();
  await expect(page.getByTestId("toast")).toContainText("can no longer be cancelled");
  await expect(page.getByTestId("order-state")).toHaveText("Accepted");
});

test("a deleted draft leaves the list", async ({ page, app, backOffice }) => {
  const { vendor, addOrder } = await createCatalog(backOffice);
  await addOrder({ state: "draft" });
  await app.signIn(vendor, "/orders");
  await getVisible(page, "order-row").click();
  await page.getByTestId("order-delete").click();
  await page.getByTestId("confirm-accept").click();
  await expect(page.getByRole("heading", { name: "No orders yet" })).toBeVisible();
});

test("offline, a filter applies to the cached list", async ({ page, app, backOffice, network }) => {
  const { vendor, addOrder } = await createCatalog(backOffice);
  await addOrder({ state: "draft" });
  await addOrder();
  await app.signIn(vendor, "/orders");
  await expect(getVisible(page, "order-row")).toHaveCount(2);
  await network.enableAirplaneMode();
  await page.getByTestId("orders-state").click();
  await page.getByRole("radio", { name: "Draft" }).click();
  await expect(getVisible(page, "order-row")).toHaveText([/Draft/]);
  await expect(getVisible(page, "offline-pill")).toContainText("Offline – last updated");
});

test("offline, a submitted order cannot be cancelled", async ({
  page,
  app,
  backOffice,
  network,
}) => {
  const { vendor, addOrder } = await createCatalog(backOffice);
  await app.signIn(vendor, `/order/${(await addOrder({ state: "submitted" })).id}`);
  await expect(page.getByTestId("order-cancel")).toBeEnabled();
  await network.enableAirplaneMode();
  await expect(page.getByTestId("order-cancel")).toBeDisabled();
  await expect(page.getByTestId("order-actions-hint")).toHaveText("This needs a connection");
});

test("offline, Order again is disabled and says why", async ({
  page,
  app,
  backOffice,
  network,
}) => {
  const { vendor, addOrder } = await createCatalog(backOffice);
  await app.signIn(vendor, `/order/${(await addOrder()).id}`);
  await expect(page.getByTestId("order-again")).toBeEnabled();

  await network.enableAirplaneMode();

  await expect(page.getByTestId("order-again")).toBeDisabled();
  await expect(page.getByTestId("order-actions-hint")).toHaveText(
    "Ordering again needs a connection",
  );
});

test("a recent order opens offline without having been opened before", async ({
  page,
  app,
  backOffice,
  network,
}) => {
  const { vendor, addOrder } = await createCatalog(backOffice);
  const orderResponse = page.waitForResponse(`**/api/orders/${(await addOrder()).id}`);
  await app.signIn(vendor);
  await (await orderResponse).finished();
  await network.enableAirplaneMode();

  await page.getByTestId("tab-orders").click();
  await getVisible(page, "order-row").click();

  await expect(getVisible(page, "order-line")).toHaveText([/Garden Life/, /Morning Courier/]);
});
