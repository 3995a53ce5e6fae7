import type { Page } from "@playwright/test";
import { test as base } from "./fixtures.ts";

/**
 * Runs a worker's tests in one page, where Chromium keeps the compiled app. Use the `test` of
 * fixtures.ts for what cannot be undone here: `page.clock`, init scripts and DevTools sessions.
 */
export const test = base.extend<object, { sharedPage: Page }>({
  sharedPage: [
    async ({ browser, backend }, use, { project }) => {
      const { hasTouch, locale } = project.use;
      const page = await browser.newPage({ baseURL: backend.appUrl, hasTouch, locale });
      await use(page);
      await page.close();
    },
    { scope: "worker" },
  ],

  async context({ sharedPage }, use) {
    const context = sharedPage.context();
    await use(context);
    await context.clearPermissions();
  },

  async page({ context, viewport }, use) {
    const [page] = context.pages();
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme: "light" });
    await use(page);
    // Another document of the same origin ends the app, which could still write to storage.
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await page.goto("/api/health");
    await page.evaluate(() => localStorage.clear());
  },
});
