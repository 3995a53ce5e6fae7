import { expect, test } from "../support/fixtures.ts";
import { addRouteScenario } from "../../support/scenarios.ts";
import { waitForComplaintPoll } from "../support/route-scenario.ts";

test("Acceptance check 8: a new complaint appears within 5 s with a badge, and a reply makes it answered", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, product } = await addRouteScenario(backOffice);
  const subscriber = await backOffice.addSubscriber(vendor);
  await app.signIn(vendor, "/subscribers?section=complaints");
  await expect(page.getByText("No complaints", { exact: true })).toBeVisible();
  // An insert just after a poll is the slowest case.
  await waitForComplaintPoll(page);

  await backOffice.addSubscriberComplaint(subscriber, product);

  const row = page.getByTestId("complaint-row");
  const badge = page.getByTestId("tab-subscribers-badge");
  await Promise.all([
    expect(row).toContainText("J. Okafor", { timeout: 5000 }),
    expect(badge).toHaveText("1", { timeout: 5000 }),
  ]);

  await row.tap();
  await page.getByRole("textbox", { name: "Write a reply" }).fill("I will bring another copy.");
  await page.getByRole("button", { name: "Send reply" }).tap();

  await expect(page.getByTestId("message-bubble")).toContainText("I will bring another copy.");
  await expect(page.getByTestId("complaint-state")).toHaveText("Answered");
  await expect(badge).toBeHidden();
});
