import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

const BUILT_SERVER_TESTS = "test/server/production/{built-server,process-faults}.test.ts";
// Each worker holds up to about ten PostgreSQL connections, of 100 by default.
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  // The `source` condition resolves the contract to its TypeScript, so most tests need no build.
  ssr: { resolve: { conditions: ["source", "node", "development|production"] } },
  test: {
    globalSetup: "test/support/global-setup.ts",
    // Worker threads of the server load their TypeScript outside Vitest.
    execArgv: ["--conditions=source", "--import", "./test/support/register-worker-typescript.js"],
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: "source",
          include: ["test/{rules,server,app}/**/*.test.ts"],
          exclude: [BUILT_SERVER_TESTS],
        },
      },
      {
        extends: true,
        test: {
          name: "built",
          include: [BUILT_SERVER_TESTS],
          globalSetup: "test/support/build-setup.ts",
        },
      },
    ],
  },
});
