import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

// npm runs every script in the root. Jest loads this module, so it cannot use `import.meta`.
export const PROJECT_ROOT = process.cwd();

const START_TIMEOUT_MS = 180_000;
const RETRY_INTERVAL_MS = 100;

/** Runs Node with `args` in the project root. The child never outlives this process's exit. */
export function spawnNode(
  args: string[],
  env: NodeJS.ProcessEnv,
  stdout: "inherit" | "ignore" = "inherit",
): ChildProcess {
  const child = spawn(process.execPath, args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...env },
    stdio: ["ignore", stdout, "inherit"],
  });
  const killChild = () => child.kill();
  process.once("exit", killChild);
  child.once("exit", () => process.off("exit", killChild));
  return child;
}

export async function runNode(
  args: string[],
  env: NodeJS.ProcessEnv,
  stdout: "inherit" | "ignore" = "inherit",
): Promise<void> {
  const child = spawnNode(args, env, stdout);
  await once(child, "exit");
  if (child.exitCode !== 0)
    throw new Error(`node ${args.join(" ")} exited with code ${child.exitCode}`);
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill()) await once(child, "exit");
}

/** Resolves once `url`, which `child` serves, answers with a success status. */
export async function waitUntilServing(child: ChildProcess, url: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (child.exitCode !== null)
      throw new Error(`The process for ${url} exited with code ${child.exitCode}`);
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await sleep(RETRY_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms`);
}
