import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

// The headless shell comes first, because it starts no browser interface for each context.
const PROGRAM_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

/** Returns `CHROMIUM_PATH`, or else the first Chromium on `PATH`. */
export function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = PROGRAM_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH || candidates.find((candidate) => existsSync(candidate));
  if (!path) {
    throw new Error(`None of ${PROGRAM_NAMES.join(", ")} is on PATH. Set CHROMIUM_PATH.`);
  }
  return path;
}
