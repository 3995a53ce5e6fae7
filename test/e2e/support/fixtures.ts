import { test as base, expect, type Page } from "@playwright/test";
import { findChromium } from "../../../dev/chromium/find-chromium.ts";
import { createAppDriver, type AppDriver } from "./app-driver.ts";
import { startBackend, type Backend } from "./backend.ts";
import { createCameraFeed, type CameraFeed } from "./camera.ts";
import { createNetwork, type Network } from "../../../dev/chromium/network.ts";
import { monitorPages, type PageMonitor } from "./page-monitor.ts";

export { expect };
export { expectAccessible } from "./accessibility.ts";

const BACKEND_TIMEOUT_MS = 240_000;
const LOCALHOST_ONLY_ARG = "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost";

interface TestFixtures {
  app: AppDriver;
  backOffice: Backend["backOffice"];
  /** Using it grants the camera permission. */
  camera: Pick<CameraFeed, "showBarcode" | "hideBarcode">;
  network: Network;
  pageMonitor: PageMonitor;
}

interface WorkerFixtures {
  backend: Backend;
  cameraFeed: CameraFeed;
  /** For shared-page.ts. Declared there, it would make Playwright restart each worker. */
  sharedPage: Page;
}

// Playwright requires a destructuring pattern as each fixture's first parameter.
export const test = base.extend<TestFixtures, WorkerFixtures>({
  backend: [
    async ({}, use) => {
      const backend = await startBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: "worker", timeout: BACKEND_TIMEOUT_MS },
  ],

  cameraFeed: [
    async ({}, use) => {
      const cameraFeed = await createCameraFeed();
      await use(cameraFeed);
      await cameraFeed.remove();
    },
    { scope: "worker" },
  ],

  sharedPage: [
    async ({ browser, backend }, use, { project }) => {
      const { hasTouch, locale } = project.use;
      const page = await browser.newPage({ baseURL: backend.appUrl, hasTouch, locale });
      await use(page);
      await page.close();
    },
    { scope: "worker" },
  ],

  launchOptions: ({ cameraFeed }, use) =>
    use({ executablePath: findChromium(), args: [LOCALHOST_ONLY_ARG, ...cameraFeed.chromiumArgs] }),

  baseURL: ({ backend }, use) => use(backend.appUrl),

  backOffice: ({ backend }, use) => use(backend.backOffice),

  async app({ page, backend }, use) {
    // All tests share one client address, whose hourly limit would stop a long run.
    await backend.backOffice.query("DELETE FROM sign_in_codes");
    await use(createAppDriver(page, backend));
  },

  async camera({ context, cameraFeed }, use) {
    await context.grantPermissions(["camera"]);
    await use(cameraFeed);
    await cameraFeed.hideBarcode();
  },

  async network({ context }, use) {
    await use(createNetwork(context));
    await context.unrouteAll({ behavior: "ignoreErrors" });
  },

  pageMonitor: [
    async ({ context, backend }, use) => {
      const monitor = monitorPages(context, backend.appUrl);
      await use(monitor);
      monitor.stop();
      expect(monitor.getUnexpectedErrors(), "console errors").toEqual([]);
      expect(monitor.externalUrls, "requests to another origin").toEqual([]);
    },
    { auto: true },
  ],
});
