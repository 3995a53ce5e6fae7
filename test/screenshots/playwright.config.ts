import { defineConfig } from "@playwright/test";
import e2eConfig from "../../playwright.config.ts";

export default defineConfig(e2eConfig, {
  testDir: ".",
  globalSetup: "../e2e/support/global-setup.ts",
  use: { deviceScaleFactor: 1.5 },
});
