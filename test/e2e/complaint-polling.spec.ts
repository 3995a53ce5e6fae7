import { expect, test } from "./support/fixtures.ts";
import { addRouteScenario } from "../support/scenarios.ts";
import { waitForComplaintPoll } from "./support/route-scenario.ts";

test("an alert over another complaint opens the new one, and Back returns", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, product, subscribers } = await addRouteScenario(backOffice, { stopCount: 2 });
  const complaint = await backOffice.addSubscriberComplaint(subscribers[0], product);
  await app.signIn(vendor, `/complaint/${complaint.id}`);
  await waitForComplaintPoll(page);
  await backOffice.addSubscriberComplaint(subscribers[1], product);

  await page.getByText("New complaint from Subscriber 2").tap();
  await expect(page.getByRole("heading", { name: "Subscriber 2" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).tap();

  await expect(page.getByRole("heading", { name: "Subscriber 1" })).toBeVisible();
});

test("an alert for several complaints opens the list as its tab's first screen", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, product } = await addRouteScenario(backOffice, { stopCount: 3 });
  await app.signIn(vendor, "/subscribers");
  await page.getByRole("button", { name: "Route map" }).tap();
  await page.getByRole("tab", { name: "More" }).tap();
  await waitForComplaintPoll(page);
  await backOffice.query(
    `INSERT INTO subscriber_complaints (vendor_id, subscriber_id, product_id, issue_date)
     SELECT vendor_id, id, $2, current_date FROM subscribers WHERE vendor_id = $1`,
    [vendor.id, product.id],
  );

  await page.getByTestId("toast").filter({ hasText: "3 new complaints" }).tap();

  await expect(page.getByTestId("complaint-row").filter({ visible: true })).toHaveCount(3);
  await expect(page.getByTestId("subscribers-screen")).toHaveCount(1);
});
