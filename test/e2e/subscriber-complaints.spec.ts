import { getStartOfDay } from "@dawnstand/contract";
import { getTestDate, TEST_TIME_ZONE } from "../support/back-office.ts";
import { expect, expectAccessible, test } from "./support/fixtures.ts";
import { addRouteScenario } from "../support/scenarios.ts";
import { waitForComplaintPoll } from "./support/route-scenario.ts";

test("an alert on another tab opens the new complaint", async ({ page, app, backOffice }) => {
  const { vendor, product, subscribers } = await addRouteScenario(backOffice, { stopCount: 1 });
  await app.signIn(vendor, "/more");
  await waitForComplaintPoll(page);
  await backOffice.addSubscriberComplaint(subscribers[0], product);

  await page.getByText("New complaint from Subscriber 1: Morning Courier").tap();

  await expect(page.getByText("Morning Courier not received")).toBeVisible();
  await expect(page.getByRole("tab", { name: "More", selected: true })).toBeVisible();
});

test("the badge counts new complaints and the section counts open ones", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, product, subscribers } = await addRouteScenario(backOffice, { stopCount: 1 });
  for (const state of ["new", "answered", "resolved"]) {
    await backOffice.addSubscriberComplaint(subscribers[0], product, { state });
  }
  await app.signIn(vendor, "/subscribers");

  await page.getByRole("radio", { name: "Complaints · 2" }).tap();

  await expect(page.getByTestId("tab-subscribers-badge")).toHaveText("1");
  await expect(page.getByTestId("complaint-row")).toHaveCount(3);
  await expectAccessible(page);
});

test("Call dials a number stored as (418) 555-0100", async ({ page, app, backOffice }) => {
  const { vendor, product } = await addRouteScenario(backOffice);
  const subscriber = await backOffice.addSubscriber(vendor, { phone: "(418) 555-0100" });
  const complaint = await backOffice.addSubscriberComplaint(subscriber, product);
  await app.signIn(vendor, `/complaint/${complaint.id}`);

  const url = await app.captureOpenedUrl(() => page.getByTestId("complaint-call").click());

  expect(url).toBe("tel:4185550100");
});

test("a subscriber's message reopens a resolved complaint on screen", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, product, subscribers } = await addRouteScenario(backOffice, { stopCount: 1 });
  const complaint = await backOffice.addSubscriberComplaint(subscribers[0], product);
  await app.signIn(vendor, `/complaint/${complaint.id}`);
  await page.getByRole("button", { name: "Resolve" }).tap();
  await expect(page.getByTestId("complaint-state")).toHaveText("Resolved");

  await backOffice.addMessage(complaint, { body: "Still nothing here." });

  await expect(page.getByTestId("message-bubble")).toContainText("Still nothing here.");
  await expect(page.getByTestId("complaint-state")).toHaveText("New");
});

test("one tap drafts a reply from the delivery time", async ({ page, app, backOffice }) => {
  const { vendor, product, subscribers, stops } = await addRouteScenario(backOffice, {
    stopCount: 1,
  });
  const midnightMs = getStartOfDay(getTestDate(), TEST_TIME_ZONE).getTime();
  const deliveredAt = new Date(midnightMs + (5 * 60 + 42) * 60_000);
  await backOffice.update("route_stops", stops[0].id, {
    delivered: true,
    delivered_at: deliveredAt,
  });
  const complaint = await backOffice.addSubscriberComplaint(subscribers[0], product);
  await app.signIn(vendor, `/complaint/${complaint.id}`);
  await expect(page.getByText("You marked it delivered at 05:42")).toBeVisible();

  await page.getByRole("button", { name: "Draft reply" }).tap();

  await expect(page.getByTestId("message-input")).toHaveValue(/^I left it at 05:42\./);
});

for (const [dayOffset, expectedEvidence] of [
  [0, "12 stops away"],
  [-1, "Not on that day’s route"],
]) {
  test(`the evidence can be "${expectedEvidence}"`, async ({ page, app, backOffice }) => {
    const { vendor, product, subscribers } = await addRouteScenario(backOffice, { stopCount: 13 });
    const complaint = await backOffice.addSubscriberComplaint(subscribers[12], product, {
      issue_date: getTestDate(dayOffset),
    });

    await app.signIn(vendor, `/complaint/${complaint.id}`);

    await expect(page.getByTestId("complaint-evidence")).toHaveText(expectedEvidence);
  });
}

test("a complaint that was never opened can be read offline", async ({
  page,
  app,
  backOffice,
  network,
}) => {
  const { vendor, product, subscribers } = await addRouteScenario(backOffice, { stopCount: 1 });
  await backOffice.addMessage(await backOffice.addSubscriberComplaint(subscribers[0], product));
  await app.signIn(vendor, "/subscribers?section=complaints");
  await expect(page.getByTestId("complaint-row")).toBeVisible();
  await network.enableAirplaneMode();

  await page.getByTestId("complaint-row").tap();

  const screen = page.getByTestId("complaint-screen");
  await expect(screen.getByTestId("message-bubble")).toContainText("No paper this morning.");
  await expect(screen.getByText(/^Offline – last updated \d\d:\d\d$/)).toBeVisible();
  await expect(screen.getByTestId("complaint-call")).toBeEnabled();
});
