import { test as base } from "./fixtures.ts";

/**
 * Runs a worker's tests in one page, where Chromium keeps the compiled app. Use the `test` of
 * fixtures.ts for what cannot be undone here: `page.clock`, init scripts and DevTools sessions.
 */
export const test = base.extend({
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
    await page.unrouteAll({ behavior: "ignoreErrors" });
    // Another document of the same origin ends the app, which could still write to storage.
    await page.goto("/api/health");
    await page.evaluate(() => localStorage.clear());
  },
});
