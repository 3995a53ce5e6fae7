import { execFile } from "node:child_process";
import { promisify } from "node:util";

/** Runs a TypeScript command of dev/ against `databaseUrl`, and rejects with its error output. */
export function runDevScript(args, databaseUrl) {
  return promisify(execFile)(process.execPath, ["--import=tsx", "--conditions=source", ...args], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}
