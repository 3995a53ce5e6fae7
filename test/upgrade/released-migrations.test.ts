import { hash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { migrationHashes } from "./released-data.ts";
import { MIGRATIONS_URL } from "./upgrade-harness.ts";

// An installed database has run these and will not run them again. Add a migration instead.
test.each(Object.entries(migrationHashes))("%s is unchanged", async (fileName, expectedHash) => {
  const text = await readFile(new URL(fileName, MIGRATIONS_URL), "utf8");
  expect(hash("sha256", text.replaceAll("\r\n", "\n"))).toBe(expectedHash);
});

test("every new migration comes after the released ones", async () => {
  const releasedNames = Object.keys(migrationHashes);
  const fileNames = (await readdir(MIGRATIONS_URL)).sort();
  expect(fileNames.slice(0, releasedNames.length)).toEqual(releasedNames);
});
