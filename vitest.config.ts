import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";
import { BaseSequencer } from "vitest/node";

const BUILD_TESTS = [
  "test/app/release-bundles.test.ts",
  "test/server/production/{built-server,process-faults}.test.ts",
];
const SLOW_TEST_PATTERN = /all-routes|native-configuration|prebuild|property|release-bundles/;
// A worker holds about ten PostgreSQL connections. The stages of `npm test` share 100 by default.
const MAX_WORKER_COUNT = 4;

/** With no timings of an earlier run, Vitest would start short files last, however slow they are. */
class SlowFirstSequencer extends BaseSequencer {
  async sort(files) {
    const getRank = ({ moduleId }) => (SLOW_TEST_PATTERN.test(moduleId) ? 0 : 1);
    return (await super.sort(files)).sort(
      (first, second) =>
        first.project.name.localeCompare(second.project.name) || getRank(first) - getRank(second),
    );
  }
}

function defineProject(options) {
  return {
    resolve: { alias: { "@": import.meta.dirname } },
    // The `source` condition resolves the contract to its TypeScript, so it needs no build.
    ssr: { resolve: { conditions: ["source", "node", "development|production"] } },
    test: {
      // Worker threads of the server load their TypeScript outside Vitest.
      execArgv: ["--conditions=source", "--import", "./test/support/register-worker-typescript.js"],
      // A worker loads Nest and TypeORM once for all its files, so a file must restore what it fakes.
      isolate: false,
      unstubEnvs: true,
      testTimeout: 60_000,
      hookTimeout: 120_000,
      ...options,
    },
  };
}

export default defineConfig({
  test: {
    globalSetup: "test/support/global-setup.ts",
    // The added worker spends most of the run waiting for the release export.
    maxWorkers: Math.min(Math.ceil(availableParallelism() / 2) + 1, MAX_WORKER_COUNT),
    sequence: { sequencer: SlowFirstSequencer },
    silent: "passed-only",
    // Projects start in the order of their names, so the long release export does not come last.
    projects: [
      defineProject({
        name: "build",
        include: BUILD_TESTS,
        globalSetup: "test/support/build-setup.ts",
      }),
      defineProject({
        name: "source",
        include: ["test/{rules,server,app,upgrade}/**/*.test.ts"],
        exclude: BUILD_TESTS,
      }),
    ],
  },
});
