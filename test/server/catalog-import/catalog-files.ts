import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";

/** Writes `content` to a file that is deleted when the current test finishes, and returns its path. */
export async function writeCatalogFile(content) {
  const directory = await mkdtemp(join(tmpdir(), "dawnstand-catalog-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, "catalog.csv");
  await writeFile(filePath, content);
  return filePath;
}
