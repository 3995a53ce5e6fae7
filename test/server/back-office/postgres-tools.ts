import { execFile } from "node:child_process";
import { promisify } from "node:util";

const execFileAsync = promisify(execFile);

/** Runs `script` in psql and rejects, with psql's message, at its first error. */
export function runPsql(databaseUrl, script, workingDirectory?) {
  const execution = execFileAsync(
    "psql",
    ["-X", "-q", "--csv", "-v", "ON_ERROR_STOP=1", "-d", databaseUrl],
    { cwd: workingDirectory },
  );
  execution.child.stdin.end(script);
  return execution;
}

export async function dumpDatabase(databaseUrl) {
  const { stdout } = await execFileAsync("pg_dump", ["-d", databaseUrl], { maxBuffer: Infinity });
  return stdout;
}
