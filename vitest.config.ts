import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  // The `source` condition resolves the contract to its TypeScript, so tests need no build.
  ssr: { resolve: { conditions: ["source", "node", "development|production"] } },
  test: {
    include: ["test/{rules,server,app}/**/*.test.ts"],
    globalSetup: "test/support/global-setup.ts",
    // Worker threads of the server load their TypeScript outside Vitest.
    execArgv: ["--conditions=source", "--import", "./test/support/register-worker-typescript.js"],
    // Each worker holds about ten PostgreSQL connections.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
