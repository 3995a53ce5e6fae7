import { expect, test } from "../support/fixtures.ts";
import { createCatalog } from "../../support/scenarios.ts";
import { getVisible } from "../support/ordering.ts";

test("Acceptance check 5: a complaint opens its thread, and a second one is refused", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, addOrder } = await createCatalog(backOffice);
  const order = await addOrder();
  const client = await app.signIn(vendor, "/orders");
  await getVisible(page, "order-row").click();
  await page.getByRole("button", { name: "File complaint" }).click();
  await page.getByRole("radio", { name: "Missing" }).click();
  await page.getByRole("checkbox", { name: "Garden Life" }).click();
  await page.getByRole("textbox", { name: "What happened?" }).fill("Three copies are missing.");
  await page.getByRole("button", { name: "Send complaint" }).click();

  await expect(page.getByTestId("order-complaint-state")).toHaveText("Open");
  await expect(page.getByTestId("order-complaint-summary")).toContainText(/Missing.*Garden Life/);
  await expect(page.getByTestId("message-bubble")).toContainText("Three copies are missing.");

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "File complaint" })).toBeDisabled();
  await expect(page.getByText("This order already has an open complaint")).toBeVisible();
  const secondComplaint = { order_id: order.id, reason: "other", line_ids: [], text: "Again." };
  expect(await client.post("/order-complaints", secondComplaint)).toMatchObject({
    status: 422,
    body: { code: "complaint_already_open" },
  });
});
