import { execSync } from "node:child_process";
import path from "node:path";
import { runNode, spawnNode, stopProcess, waitUntilServing } from "./child-processes.ts";
import { findFreePort } from "./free-port.ts";

/** Local defaults for two of the required settings. */
export const LOCAL_SETTINGS = {
  MAIL_FROM: "Dawnstand <no-reply@dawnstand.example>",
  PUBLIC_URL: "https://api.dawnstand.example",
};

/** `E2E_REUSE` lists the builds that are up to date: `server`, `app` or `server,app`. */
export function isBuildReused(name: "server" | "app"): boolean {
  return process.env.E2E_REUSE?.split(",").includes(name) ?? false;
}

/** Builds the server for a test stage that runs alone. `npm test` builds it once for all. */
export function buildServer(): void {
  if (isBuildReused("server")) return;
  execSync("npm run --silent build", { stdio: "inherit" });
}

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runNode(["server/dist/migrate.js"], { DATABASE_URL: databaseUrl }, "ignore");
}

/** Starts the built server as `npm start` does, on a free port unless `settings` has `PORT`. */
export async function startServerProcess(
  settings: NodeJS.ProcessEnv,
  stdout?: "inherit" | "ignore",
  checkoutDirectory = ".",
  heapMb = 1536,
) {
  const port = settings.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawnNode(
    [`--max-old-space-size=${heapMb}`, path.join(checkoutDirectory, "server/dist/main.js")],
    { ...LOCAL_SETTINGS, ...settings, PORT: port },
    stdout,
  );
  await waitUntilServing(child, `${url}/health`);
  return { child, url, stop: () => stopProcess(child) };
}
