import { readdirSync } from "node:fs";
import { join } from "node:path";
import { PROJECT_ROOT } from "../../dev/child-processes.ts";
import { expect, expectAccessible, test } from "./support/fixtures.ts";
import { addFullScenario } from "../support/scenarios.ts";
import { getVisible } from "./support/ordering.ts";

const PAPER_COLORS = { light: "rgb(250, 232, 208)", dark: "rgb(31, 21, 18)" };

/**
 * By route. `testId` appears once the screen has its data. The app launches at the route, or at
 * the result of `getPath`, and then each test id of `taps` is tapped.
 */
const SCREENS = {
  "/": { testId: "task-shortage" },
  "/+not-found": { testId: "not-found", getPath: () => "/no-such-screen" },
  "/account": { testId: "movement-row" },
  "/cart": {
    testId: "cart-note",
    getPath: () => "/search",
    taps: ["product-add", "cart-note-add"],
  },
  "/complaint/[id]": {
    testId: "complaint-evidence",
    getPath: ({ complaint }) => `/complaint/${complaint.id}`,
  },
  "/confirm-order": {
    testId: "order-line",
    getPath: () => "/search",
    taps: ["product-add", "cart-review"],
  },
  "/enter-code": {
    testId: "sign-in-code",
    getPath: () => "/enter-code?email=vendor@example.com",
    isSignedOut: true,
  },
  "/more": { testId: "more-vendor" },
  "/news": { testId: "news-row" },
  "/news/[id]": { testId: "news-article", getPath: ({ news }) => `/news/${news.id}` },
  "/not-sent": { testId: "empty-view" },
  "/order-complaints": { testId: "order-complaint-row" },
  "/order-complaints/[id]": {
    testId: "message-bubble",
    getPath: ({ orderComplaint }) => `/order-complaints/${orderComplaint.id}`,
  },
  "/order-complaints/new": {
    testId: "order-complaint-line",
    getPath: ({ order }) => `/order-complaints/new?order_id=${order.id}&shortage=1`,
  },
  "/order/[id]": { testId: "order-line", getPath: ({ order }) => `/order/${order.id}` },
  "/orders": { testId: "order-row" },
  "/packing-list": { testId: "packing-row" },
  "/points-of-sale": { testId: "pos-row" },
  "/points-of-sale/[id]": {
    testId: "pos-name",
    getPath: ({ pointOfSale }) => `/points-of-sale/${pointOfSale.id}`,
  },
  "/points-of-sale/new": { testId: "pos-name" },
  "/record-day": { testId: "record-row" },
  "/return-form/[id]": {
    testId: "return-item",
    getPath: ({ returnForm }) => `/return-form/${returnForm.id}`,
  },
  "/return/[id]": {
    testId: "return-line",
    getPath: ({ creditedReturn }) => `/return/${creditedReturn.id}`,
  },
  "/returns": { testId: "return-form-row" },
  "/route-map": { testId: "route-map-stop" },
  "/sales": { testId: "sales-chart" },
  "/search": { testId: "product-row" },
  "/settings": { testId: "settings-language" },
  "/settings/passkeys": { testId: "empty-view" },
  "/settings/phones": { testId: "session-row" },
  "/sign-in": { testId: "sign-in-email", isSignedOut: true },
  "/stock": { testId: "stock-row" },
  "/subscribers": { testId: "stop-row" },
  "/suggestions": { testId: "empty-view" },
  "/till": { testId: "till-tile" },
};

function listRoutes() {
  return readdirSync(join(PROJECT_ROOT, "app"), { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => file.replace(/\.tsx$/, "").split("/"))
    .map((segments) =>
      segments.filter((segment) => !segment.startsWith("(") && segment !== "index"),
    )
    .map((segments) => `/${segments.join("/")}`);
}

test.describe.configure({ mode: "parallel" });
test.use({ viewport: { width: 360, height: 640 } });

for (const route of listRoutes()) {
  test(`${route} is accessible in both themes`, async ({ page, app, backOffice }) => {
    expect(SCREENS[route], `SCREENS needs an entry for ${route}`).toBeDefined();
    const { testId, getPath = () => route, taps = [], isSignedOut } = SCREENS[route];

    if (isSignedOut) {
      await page.goto(getPath());
    } else {
      const scenario = await addFullScenario(backOffice);
      await app.signIn(scenario.vendor, getPath(scenario));
    }
    for (const tapTestId of taps) await getVisible(page, tapTestId).first().tap();
    await expect(getVisible(page, testId).first()).toBeVisible();

    for (const [colorScheme, paperColor] of Object.entries(PAPER_COLORS)) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator("body")).toHaveCSS("background-color", paperColor);
      await expectAccessible(page);
    }
  });
}

test("every visited screen paints from storage while no request is answered", async ({
  page,
  app,
  backOffice,
  network,
}) => {
  test.slow();
  const scenario = await addFullScenario(backOffice);
  async function launchAtEveryScreen() {
    for (const route of listRoutes()) {
      const { testId, getPath = () => route, taps, isSignedOut } = SCREENS[route];
      if (taps || isSignedOut) continue;
      await app.restart(getPath(scenario));
      await expect(getVisible(page, testId).first(), route).toBeVisible();
    }
  }
  await app.signIn(scenario.vendor);
  await launchAtEveryScreen();

  await network.hangApi();

  await launchAtEveryScreen();
});
