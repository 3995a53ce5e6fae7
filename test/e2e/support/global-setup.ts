import { join } from "node:path";
import { PROJECT_ROOT } from "../../../dev/child-processes.ts";
import { runTool } from "../../../dev/run-tool.ts";
import { buildServer, isBuildReused } from "../../../dev/server-process.ts";

export const EXPORT_DIRECTORY = join(PROJECT_ROOT, "dev/browser/dist");

async function exportApp() {
  await runTool("expo", ["export", "--platform", "web", "--no-minify", "--max-workers", "2"], {
    directory: "dev/browser",
  });
}

export default async function buildServerAndApp() {
  buildServer();
  if (!isBuildReused("app")) await exportApp();
}
