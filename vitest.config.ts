import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  // The `source` condition resolves the contract to its TypeScript, so tests need no build.
  ssr: { resolve: { conditions: ["source", "node", "development|production"] } },
  test: {
    include: ["test/{rules,server,app}/**/*.test.ts"],
    globalSetup: "test/support/global-setup.ts",
    // Each worker holds about ten PostgreSQL connections.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
