import { randomBytes } from "node:crypto";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll } from "vitest";
import { readManual } from "../../../dev/back-office/manual.ts";
import { TEST_TIME_ZONE } from "../../support/back-office.ts";
import { getTableChecksums } from "../../support/table-checksums.ts";
import { runPsql } from "./postgres-tools.ts";

export const RELEASED_MANUAL_URL = new URL("fixtures/manual-1.0.0.md", import.meta.url);

/** Creates a manual's role, and runs its recipes in psql under it. Await it at a file's top level. */
export async function setUpManualRunner({ databaseUrl, backOffice }, manualPath?) {
  const manual = readManual(manualPath);
  const unusedHeadings = new Set(manual.headings);
  const history = [];
  const workingDirectory = await mkdtemp(path.join(tmpdir(), "dawnstand-recipes-"));
  // Roles are shared by all databases of a PostgreSQL server.
  const roleName = `back_office_${randomBytes(6).toString("hex")}`;
  const password = randomBytes(12).toString("hex");
  const roleUrl = Object.assign(new URL(databaseUrl), { username: roleName, password }).href;

  function takeRecipe(heading) {
    unusedHeadings.delete(heading);
    return manual.getRecipe(heading);
  }

  const runAsOwner = (sql) => runPsql(databaseUrl, sql.replaceAll("back_office", roleName));
  const runSql = async (sql) => (await runPsql(roleUrl, sql, workingDirectory)).stdout;

  /** Returns what the recipe prints. `csv` is the file that it reads; the default is its example. */
  async function runFile(heading, csv?, precedingSql = "") {
    const recipe = takeRecipe(heading);
    history.push({ heading, csv });
    const fileName = /^\\copy \w+ FROM '(.+?)'/m.exec(recipe.sql)?.[1];
    if (fileName) await writeFile(path.join(workingDirectory, fileName), csv ?? recipe.csv);
    return runSql(precedingSql + recipe.sql.replace("Europe/Madrid", TEST_TIME_ZONE));
  }

  /** Returns `rows` under the header of the recipe's example. */
  const createFile = (heading, rows) =>
    [manual.getRecipe(heading).csv.split("\n")[0], ...rows, ""].join("\n");

  await runAsOwner(`${takeRecipe("The role").sql} ALTER ROLE back_office PASSWORD '${password}';`);
  afterAll(async () => {
    await runAsOwner("DROP OWNED BY back_office; DROP ROLE back_office;");
    await rm(workingDirectory, { recursive: true });
  });

  return {
    roleName,
    unusedHeadings,
    history,
    runAsOwner,
    runSql,
    runFile,
    createFile,
    runRows: (heading, rows) => runFile(heading, createFile(heading, rows)),
    readOutputFile: (fileName) => readFile(path.join(workingDirectory, fileName), "utf8"),
    readDatabaseState: async () => ({
      tables: await getTableChecksums(backOffice),
      orderNumbers: await backOffice.query("SELECT last_value FROM order_numbers"),
    }),
  };
}
