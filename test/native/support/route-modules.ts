import { readdirSync } from "node:fs";
import { resolve } from "node:path";

const routeFiles = readdirSync("app", { recursive: true })
  .filter((file) => file.endsWith(".tsx"))
  .map((file) => `./${file}`);

/** What Metro's `require.context` returns for app/. */
export const routeModules = Object.assign((file) => require(resolve("app", file)), {
  keys: () => routeFiles.sort(),
});
