import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";
import { PROJECT_ROOT } from "./child-processes.ts";

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/**
 * Runs a program from node_modules/.bin and returns its standard output.
 * `directory` is relative to the repository root.
 */
export async function runTool(name: string, args: string[], { directory = ".", env = {} } = {}) {
  try {
    const { stdout } = await promisify(execFile)(
      join(PROJECT_ROOT, "node_modules/.bin", name),
      args,
      {
        cwd: join(PROJECT_ROOT, directory),
        env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
        maxBuffer: MAX_OUTPUT_BYTES,
      },
    );
    return stdout;
  } catch (error) {
    // The message holds the standard error only.
    if (error instanceof Error && "stdout" in error) error.message += String(error.stdout);
    throw error;
  }
}
