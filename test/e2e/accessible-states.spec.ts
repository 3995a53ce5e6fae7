// States that a screen reaches after it opens. every-screen.spec.ts covers the initial ones.
import { getTestDate } from "../support/back-office.ts";
import {
  addFullScenario,
  addRound,
  addStand,
  addStockedStand,
  addWeeklyHistory,
  DAILY_BARCODE,
} from "../support/scenarios.ts";
import { expect, expectAccessible, test as isolatedTest } from "./support/fixtures.ts";
import { test } from "./support/shared-page.ts";
import { getVisible } from "./support/ordering.ts";
import { getRecordRow } from "./support/stand.ts";

/** The app launches at `path`, each test id of `taps` is tapped, and then `testId` appears. */
const TAPPED_STATES = {
  "the date range sheet": {
    path: "/account",
    taps: ["account-range-custom"],
    testId: "range-apply",
  },
  "the summary sheet": { path: "/account", taps: ["account-summary"], testId: /^summary-month/ },
  "the movement sheet": { path: "/account", taps: ["movement-open"], testId: "movement-return" },
  "the list of returns": {
    path: "/returns",
    taps: ["returns-section-returns"],
    testId: "return-row",
  },
  "the list of complaints": {
    path: "/subscribers",
    taps: ["subscribers-section-complaints"],
    testId: "complaint-row",
  },
  "the stop sheet": { path: "/route-map", taps: ["stop-open"], testId: "stop-save" },
  "a point of sale with daily hours and errors": {
    path: "/points-of-sale/new",
    taps: ["hours-same-every-day", "hours-sun-toggle", "pos-save"],
    testId: "pos-name-error",
  },
};

async function expectAccessibleWith(page, testId) {
  await expect(getVisible(page, testId).first()).toBeVisible();
  await expectAccessible(page);
}

for (const [name, { path, taps, testId }] of Object.entries(TAPPED_STATES)) {
  test(name, async ({ page, app, backOffice }) => {
    const { vendor } = await addFullScenario(backOffice);
    await app.signIn(vendor, path);

    for (const tapTestId of taps) await page.getByTestId(tapTestId).tap();

    await expectAccessibleWith(page, testId);
  });
}

test("the errors of sign-in", async ({ page, backend, backOffice }) => {
  const { auth_subject: email } = await backOffice.addVendor();
  await page.goto("/");
  await page.getByTestId("sign-in-email").fill("kiosk@");
  await page.getByTestId("sign-in-send-code").tap();
  await expectAccessibleWith(page, "sign-in-email-error");

  await page.getByTestId("sign-in-email").fill(email);
  await page.getByTestId("sign-in-send-code").tap();
  const code = await backend.readSignInCode(email);
  await page.getByTestId("sign-in-code").fill(code === "000000" ? "000001" : "000000");
  await expectAccessibleWith(page, "sign-in-code-error");
});

test("a second signed-in phone", async ({ page, app, backend }) => {
  const { vendor } = await backend.signInNewVendor();

  await app.signIn(vendor, "/settings/phones");

  await expect(page.getByTestId("session-row")).toHaveCount(2);
  await expectAccessible(page);
});

test("a new vendor's first steps", async ({ page, app, backOffice }) => {
  await app.signIn(await backOffice.addVendor());

  await expectAccessibleWith(page, "today-first-steps");
});

test("a suggestion", async ({ page, app, backOffice }) => {
  const product = { title: "Puzzle Week", edition_date: getTestDate(6) };
  const { vendor, pointOfSale } = await addStand(backOffice, { product });
  await addWeeklyHistory(backOffice, vendor, pointOfSale, 3);

  await app.signIn(vendor, "/suggestions");

  await expectAccessibleWith(page, "suggestion-row");
});

test("the sell-through ranking", async ({ page, app, backOffice }) => {
  const { vendor, pos, previousDaily, magazine } = await addStockedStand(backOffice);
  await backOffice.addOrder(pos, [{ product_id: previousDaily.id, qty: 10 }]);
  await backOffice.addDailyLog(pos, previousDaily, { date: getTestDate(-1), counter_sold: 8 });
  await backOffice.addDailyLog(pos, magazine, { counter_sold: 2 });

  await app.signIn(vendor, "/sales");

  await expectAccessibleWith(page, "sales-worst");
});

test("a figure that replaces a stored one", async ({ page, app, backOffice }) => {
  const { vendor, pos, daily } = await addStockedStand(backOffice);
  await backOffice.addDailyLog(pos, daily, { counter_sold: 7 });
  await app.signIn(vendor, "/record-day");

  await getRecordRow(page, "Morning Courier").getByTestId("record-counter-input").fill("3");

  await expect(page.getByRole("img", { name: "Saving replaces 7" })).toBeVisible();
  await expectAccessible(page);
});

test("a return above the stock", async ({ page, app, backOffice }) => {
  const { vendor, pos, magazine } = await addStockedStand(backOffice);
  await backOffice.addDailyLog(pos, magazine, { counter_sold: 6 });
  const form = await backOffice.addReturnForm(vendor, [magazine]);
  await app.signIn(vendor, `/return-form/${form.id}`);

  await page.getByTestId("return-item-input").fill("5");

  await expectAccessibleWith(page, "return-item-note");
});

test("a scanned return with a choice of editions", async ({ page, app, backOffice, camera }) => {
  const { vendor, pos, daily, previousDaily } = await addStockedStand(backOffice);
  await backOffice.addOrder(pos, [{ product_id: previousDaily.id, qty: 5 }]);
  const form = await backOffice.addReturnForm(vendor, [daily, previousDaily]);
  await app.signIn(vendor, `/return-form/${form.id}`);

  await page.getByTestId("return-scan").tap();
  await camera.showBarcode(DAILY_BARCODE);

  await expectAccessibleWith(page, "return-scan-edition");
});

test("an entry under Not sent", async ({ page, app, backOffice }) => {
  const { vendor } = await addRound(backOffice);
  const json = { code: "not_found", message: "not_found", errors: {} };
  await page.route("**/api/route-stops/*/delivery", (route) =>
    route.fulfill({ status: 404, json }),
  );
  await app.signIn(vendor, "/subscribers");
  await expect(page.getByText("Counts toward Harbour Kiosk")).toBeVisible();

  await page.getByTestId("stop-toggle").first().tap();
  await page.getByRole("button", { name: "A change was not sent" }).tap();

  await expectAccessibleWith(page, "not-sent-entry");
});

isolatedTest("the recovery screen", async ({ page, app, backOffice, pageMonitor }) => {
  pageMonitor.allowError(/Broken formatter/);
  await page.addInitScript(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, "format", {
      value() {
        throw new Error("Broken formatter");
      },
    });
  });

  await app.signIn(await backOffice.addVendor(), "/account");

  await expectAccessibleWith(page, "crash-screen");
});
