import { getTestInstant } from "../support/back-office.ts";
import { expect, test } from "./support/fixtures.ts";
import { createCatalog } from "../support/scenarios.ts";
import { getVisible } from "./support/ordering.ts";

async function openForm({ page, app, backOffice }) {
  const { vendor, addOrder } = await createCatalog(backOffice);
  await app.signIn(vendor, `/order-complaints/new?order_id=${(await addOrder()).id}`);
  await page.getByTestId("order-complaint-text").fill("Wet bundle.");
}

test("a shortage link fills in the form from the short lines", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, addOrder } = await createCatalog(backOffice);
  await app.signIn(vendor, `/order-complaints/new?order_id=${(await addOrder()).id}&shortage=1`);
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText([/Garden Life/]);
  await expect(page.getByTestId("order-complaint-text")).toHaveValue(/received 7 of 10/);
});

test("a shortage claim is filled in when the cached order predates the delivery", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, addOrder } = await createCatalog(backOffice);
  const order = await addOrder({ state: "dispatched" });
  await app.signIn(vendor);
  await page.getByTestId("tab-orders").click();
  await getVisible(page, "order-row").click();
  await expect(page.getByTestId("order-state")).toHaveText("Dispatched");
  await backOffice.update("order_lines", order.lines[0].id, { delivered_qty: 15 });
  await backOffice.update("orders", order.id, { state: "delivered" });

  await page.getByTestId("tab-today").click();
  await page.getByTestId("task-shortage").click();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText([/Morning Courier/]);
  await page.getByTestId("order-complaint-submit").click();
  await expect(page.getByTestId("message-bubble")).toContainText("received 15 of 20");
});

for (const [reason, columns] of [
  ["Complaints are for dispatched or delivered orders", { state: "accepted" }],
  ["The 7 days to complain about this delivery have passed", { delivered_at: getTestInstant(-8) }],
]) {
  test(`the disabled button says: ${reason}`, async ({ page, app, backOffice }) => {
    const { vendor, addOrder } = await createCatalog(backOffice);
    await app.signIn(vendor, `/order/${(await addOrder(columns)).id}`);
    await expect(page.getByTestId("order-file-complaint")).toBeDisabled();
    await expect(page.getByTestId("order-actions-hint")).toHaveText(reason);
  });
}

test("a blank text shows its error", async ({ page, app, backOffice }) => {
  await openForm({ page, app, backOffice });
  await page.getByTestId("order-complaint-text").fill(" ");
  await page.getByTestId("order-complaint-submit").click();
  await expect(page.getByTestId("order-complaint-text-error")).toHaveText("Fill this in");
});

test("leaving with typed text asks first", async ({ page, app, backOffice }) => {
  await openForm({ page, app, backOffice });
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Keep editing" }).click();
  await expect(page.getByTestId("order-complaint-text")).toHaveValue("Wet bundle.");
});

test("a correction after a lost response moves to the reply box", async ({
  page,
  app,
  backOffice,
  network,
}) => {
  await openForm({ page, app, backOffice });
  await network.dropResponses("/order-complaints");
  await page.getByTestId("order-complaint-submit").click();
  await expect(page.getByTestId("save-failure")).toBeVisible();
  await network.restore();
  await page.getByTestId("order-complaint-text").fill("Two wet bundles.");
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByTestId("message-bubble")).toHaveText([/Wet bundle\./]);
  await expect(page.getByTestId("message-input")).toHaveValue("Two wet bundles.");
});

test("the list opens a thread that continues from the complaint's text", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, addOrder } = await createCatalog(backOffice);
  const complaint = await backOffice.insert("order_complaints", {
    order_id: (await addOrder()).id,
    reason: "damaged",
    text: "Wet bundle.",
    state: "in_review",
  });
  await backOffice.addMessage(complaint, { body: "How many copies?" });
  await app.signIn(vendor, "/orders");
  await page.getByTestId("orders-complaints").click();
  await getVisible(page, "order-complaint-row").click();
  await expect(page.getByTestId("order-complaint-state")).toHaveText("In review");

  await page.getByTestId("message-input").fill("All ten.");
  await page.getByTestId("message-send").click();
  await expect(page.getByTestId("message-bubble")).toHaveText([
    /Wet bundle/,
    /How many/,
    /All ten/,
  ]);
});
