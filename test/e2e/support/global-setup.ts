import { join } from "node:path";
import { PROJECT_ROOT } from "../../../dev/child-processes.ts";
import { runTool } from "../../support/run-tool.ts";

export const EXPORT_DIRECTORY = join(PROJECT_ROOT, "dev/browser/dist");

export async function buildServer() {
  // `npm run typecheck` checks the types.
  await runTool("tsc", ["--noCheck", "-p", "contract/tsconfig.build.json"]);
  await runTool("tsc", ["--noCheck", "-p", "server/tsconfig.build.json"]);
}

async function exportApp() {
  await runTool("expo", ["export", "--platform", "web", "--no-minify", "--max-workers", "2"], {
    directory: "dev/browser",
  });
}

/** `E2E_REUSE` lists the builds to keep from the last run: `server`, `app` or `server,app`. */
export default async function buildServerAndApp() {
  const reusedBuilds = process.env.E2E_REUSE?.split(",") ?? [];
  if (!reusedBuilds.includes("server")) await buildServer();
  if (!reusedBuilds.includes("app")) await exportApp();
}
