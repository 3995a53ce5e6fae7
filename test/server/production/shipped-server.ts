import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { cp, mkdir, mkdtemp, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, onTestFinished, vi } from "vitest";
import { PROJECT_ROOT } from "../../../dev/child-processes.ts";
import type { Environment } from "../../../server/src/settings.ts";

const SHIPPED_PATHS = [
  "contract/package.json",
  "contract/dist",
  "server/package.json",
  "server/dist",
];
const START_TIMEOUT_MS = 50_000;

/** Copies the build to a directory that has no sources, no dev/ and no test/. */
async function copyBuild(temporaryDirectory: string) {
  const buildDirectory = join(temporaryDirectory, "dawnstand");
  for (const path of SHIPPED_PATHS) {
    await cp(join(PROJECT_ROOT, path), join(buildDirectory, path), { recursive: true });
  }
  // The copied contract resolves first; every other package comes from the repository's install.
  await symlink(join(PROJECT_ROOT, "node_modules"), join(temporaryDirectory, "node_modules"));
  await mkdir(join(buildDirectory, "node_modules/@dawnstand"), { recursive: true });
  await symlink("../../contract", join(buildDirectory, "node_modules/@dawnstand/contract"));
  return buildDirectory;
}

function captureOutput(child: ChildProcess) {
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  child.stderr.on("data", (chunk) => (output += chunk));
  return () => output;
}

/** Installs the built server for one test file. Await it at the top level of the file. */
export async function setUpServerBuild() {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), "dawnstand-build-"));
  afterAll(() => rm(temporaryDirectory, { recursive: true }));
  const buildDirectory = await copyBuild(temporaryDirectory);

  /** Runs a built entry point. The process is killed when the current test finishes. */
  function spawnEntry(
    entry: "main" | "migrate" | "import-catalog",
    env: Environment,
    args: string[] = [],
  ) {
    const child = spawn(process.execPath, [`server/dist/${entry}.js`, ...args], {
      cwd: buildDirectory,
      env,
    });
    const getOutput = captureOutput(child);
    const exit = once(child, "close").then(([exitCode]) => ({ exitCode, output: getOutput() }));
    onTestFinished(async () => {
      child.kill("SIGKILL");
      await exit;
    });
    return { child, exit, getOutput };
  }

  async function startProcess(environment: Environment) {
    const server = spawnEntry("main", { ...environment, LOG_LEVEL: "debug" });
    const url = await vi.waitUntil(
      () => {
        if (server.child.exitCode !== null) throw new Error(server.getOutput());
        return /Server listening at (http[^"]+)"/.exec(server.getOutput())?.[1];
      },
      { timeout: START_TIMEOUT_MS },
    );
    return { ...server, url };
  }

  return { buildDirectory, spawnEntry, startProcess };
}
