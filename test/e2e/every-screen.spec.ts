import { readdirSync } from "node:fs";
import { join } from "node:path";
import { PROJECT_ROOT } from "../../dev/child-processes.ts";
import { expect, expectAccessible } from "./support/fixtures.ts";
import { test } from "./support/shared-page.ts";
import { addFullScenario } from "../support/scenarios.ts";
import { SCREENS } from "../support/screens.ts";
import { getVisible } from "./support/ordering.ts";

const PAPER_COLORS = { light: "rgb(250, 232, 208)", dark: "rgb(31, 21, 18)" };

function listRoutes() {
  return readdirSync(join(PROJECT_ROOT, "app"), { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => file.replace(/\.tsx$/, "").split("/"))
    .map((segments) =>
      segments.filter((segment) => !segment.startsWith("(") && segment !== "index"),
    )
    .map((segments) => `/${segments.join("/")}`);
}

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
