import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";

// Each worker's server takes connections from one PostgreSQL.
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/support/global-setup.ts",
  fullyParallel: true,
  // Each worker runs a server and a Chromium of its own, so it needs two cores.
  workers: Math.min(Math.ceil(availableParallelism() / 2), MAX_WORKER_COUNT),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
