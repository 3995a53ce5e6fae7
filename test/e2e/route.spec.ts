import { getTestInstant } from "../support/back-office.ts";
import { expect, test } from "./support/fixtures.ts";
import { addRouteScenario } from "../support/scenarios.ts";
import { getStopRow, getStopToggle } from "./support/route-scenario.ts";

test("a day without stops says that there is no route", async ({ page, app, backOffice }) => {
  const { vendor } = await addRouteScenario(backOffice);

  await app.signIn(vendor, "/subscribers");

  await expect(page.getByText("No route for today")).toBeVisible();
});

test("a stop shows its subscriber, door note and copies", async ({ page, app, backOffice }) => {
  const { vendor, product } = await addRouteScenario(backOffice);
  const subscriber = await backOffice.addSubscriber(vendor, { note: `Ring <b>&'" twice` });
  await backOffice.addRouteStop(subscriber, [product, product]);

  await app.signIn(vendor, "/subscribers");

  for (const text of ["22 Linden Street", "J. Okafor", "2 × Morning Courier", subscriber.note]) {
    await expect(page.getByTestId("stop-row")).toContainText(text);
  }
});

test("a delivery advances the progress and the next stop", async ({ page, app, backOffice }) => {
  const { vendor } = await addRouteScenario(backOffice, { stopCount: 3 });
  await app.signIn(vendor, "/subscribers");

  await getStopToggle(page, 1).tap();

  await expect(page.getByTestId("route-progress")).toHaveText("1 of 3 delivered");
  await expect(page.getByTestId("route-copies")).toHaveText("2 copies in the bag");
  await expect(getStopRow(page, 2).getByTestId("stop-next")).toBeVisible();
});

test("a stop's call button dials the subscriber", async ({ page, app, backOffice }) => {
  const { vendor } = await addRouteScenario(backOffice, { stopCount: 1 });
  await app.signIn(vendor, "/subscribers");

  const url = await app.captureOpenedUrl(() =>
    page.getByRole("button", { name: "Call Subscriber 1" }).click(),
  );

  expect(url).toBe("tel:4185550100");
});

test("a toggle without a point of sale asks for one", async ({ page, app, backOffice }) => {
  const vendor = await backOffice.addVendor();
  const subscriber = await backOffice.addSubscriber(vendor);
  await backOffice.addRouteStop(subscriber, [await backOffice.addProduct(vendor)]);
  await app.signIn(vendor, "/subscribers");

  await page.getByRole("checkbox").tap();

  await expect(page.getByTestId("toast")).toHaveText("Add a point of sale to mark deliveries");
  await expect(page.getByRole("checkbox")).not.toBeChecked();
});

test("the banners are the delivery news of the last 3 days", async ({ page, app, backOffice }) => {
  const { vendor } = await addRouteScenario(backOffice, { stopCount: 1 });
  await backOffice.addNews(vendor, { topic: "delivery", title: "Mill Road closed" });
  await backOffice.addNews(vendor, { topic: "delivery", published_at: getTestInstant(-4) });
  await backOffice.addNews(vendor, { topic: "product" });

  await app.signIn(vendor, "/subscribers");

  await expect(page.getByTestId("route-banner")).toHaveText([/Mill Road closed/]);
});

test("the packing list counts the copies still to deliver", async ({ page, app, backOffice }) => {
  const { vendor } = await addRouteScenario(backOffice, { stopCount: 5, deliveredCount: 2 });
  await app.signIn(vendor, "/subscribers");

  await page.getByRole("button", { name: "Packing list" }).tap();

  await expect(page.getByTestId("packing-remaining")).toHaveText("3");
  await expect(page.getByTestId("packing-row")).toContainText("of 5");
});

test("the map leaves out a stop without coordinates", async ({ page, app, backOffice }) => {
  const { vendor, subscribers } = await addRouteScenario(backOffice, { stopCount: 3 });
  await backOffice.update("subscribers", subscribers[1].id, { lat: null, lng: null });
  await app.signIn(vendor, "/subscribers");

  await page.getByRole("button", { name: "Route map" }).tap();

  await expect(page.getByTestId("route-map-stop")).toHaveText(["1", "3"]);
  await expect(page.getByTestId("route-unmapped")).toContainText("1 stop has no location");
});

test("a stop chosen on the map can be marked there", async ({ page, app, backOffice }) => {
  const { vendor } = await addRouteScenario(backOffice, { stopCount: 3 });
  await app.signIn(vendor, "/route-map");

  await page.getByTestId("route-map-stop").filter({ hasText: "3" }).click();
  await getStopToggle(page, 3).tap();

  await expect(getStopRow(page, 3).getByTestId("stop-sync-status")).toHaveText("Sent");
});

test("a stop delivered earlier shows no sync status", async ({ page, app, backOffice }) => {
  const { vendor } = await addRouteScenario(backOffice, { stopCount: 2, deliveredCount: 1 });

  await app.signIn(vendor, "/subscribers");

  await expect(getStopRow(page, 1).getByTestId("stop-sync-status")).toHaveText("");
});
