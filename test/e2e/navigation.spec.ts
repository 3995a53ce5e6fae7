import { MORE_GROUPS } from "../../src/components/settings/more-links.ts";
import { expect, expectAccessible, test } from "./support/fixtures.ts";

const getSelectedTab = (page) => page.getByRole("tab", { selected: true });
const getHeading = (page, name: string) => page.getByRole("heading", { name, exact: true });
const goBack = (page) => page.getByRole("button", { name: "Back", exact: true }).click();

test("every row of More opens its screen in that tab, and Back returns", async ({
  app,
  backOffice,
  page,
}) => {
  await app.signIn(await backOffice.addVendor(), "/more");
  for (const { href } of MORE_GROUPS.flatMap((group) => [...group.links])) {
    await page.getByTestId(`more-${href.slice(1)}`).click();
    await expect(page).toHaveURL(href);
    await expect(getSelectedTab(page)).toHaveAccessibleName("More");
    await goBack(page);
    await expect(getHeading(page, "More")).toBeVisible();
  }
});

test("a tab keeps its stack while another tab is used", async ({ app, backOffice, page }) => {
  await app.signIn(await backOffice.addVendor(), "/more");
  await page.getByTestId("more-settings").click();
  await page.getByTestId("tab-orders").click();
  await expect(getHeading(page, "Orders")).toBeVisible();
  await page.getByTestId("tab-more").click();
  await expect(getHeading(page, "Settings")).toBeVisible();
});

test("pressing the selected tab returns to its first screen", async ({ app, backOffice, page }) => {
  await app.signIn(await backOffice.addVendor(), "/more");
  await page.getByTestId("more-settings").click();
  await page.getByTestId("settings-phones").click();
  await expect(getHeading(page, "Signed-in phones")).toBeVisible();
  await page.getByTestId("tab-more").click();
  await expect(getHeading(page, "More")).toBeVisible();
});

test("Back from a screen opened by a link leads to Today", async ({ app, backOffice, page }) => {
  await app.signIn(await backOffice.addVendor(), "/settings/phones");
  await goBack(page);
  await expect(page).toHaveURL("/");
  await expect(getSelectedTab(page)).toHaveAccessibleName("Today");
});

test("an unknown link offers a way to Today", async ({ app, backOffice, page }) => {
  await app.signIn(await backOffice.addVendor(), "/no-such-screen");
  await page.getByRole("button", { name: "Back to Today" }).click();
  await expect(getSelectedTab(page)).toHaveAccessibleName("Today");
});

test("a render error shows the recovery screen, which leads to Today", async ({
  app,
  backOffice,
  page,
  pageMonitor,
}) => {
  pageMonitor.allowError(/Invalid time value/);
  const malformedSession = { id: "1", created_at: "not an instant" };
  await page.route("**/api/sessions", (route) =>
    route.fulfill({ json: { items: [malformedSession], next: null } }),
  );
  await app.signIn(await backOffice.addVendor(), "/settings/phones");
  await expect(getHeading(page, "Something went wrong")).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Back to Today" }).click();
  await expect(getSelectedTab(page)).toHaveAccessibleName("Today");
  await expect(page).toHaveURL("/");
});

test("a pressable toast can be dismissed without following it", async ({
  app,
  backOffice,
  page,
}) => {
  const vendor = await backOffice.addVendor();
  const subscriber = await backOffice.addSubscriber(vendor);
  await app.signIn(vendor, "/settings");
  await page.waitForResponse(/subscriber-complaints\?since=/);
  await backOffice.addSubscriberComplaint(subscriber, await backOffice.addProduct(vendor));

  await page.getByRole("button", { name: "Dismiss" }).click();
  expect(await page.getByTestId("toast").count()).toBe(0);
  await expect(page).toHaveURL("/settings");
});
