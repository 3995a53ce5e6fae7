import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { beforeAll, describe, expect, test } from "vitest";
import { PROJECT_ROOT } from "../../dev/child-processes.ts";
import { runTool } from "../support/run-tool.ts";

const OUTPUT_DIRECTORY = join(PROJECT_ROOT, ".cache/release");
const EXPORT_TIMEOUT_MS = 900_000;
const TOOLING_PATH =
  /^\/(dev|test|bench)\/|\/node_modules\/(@notifee|react-native-web|zxing-wasm)\//;

// The Hermes compiler is not published for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

async function readOutput(path: string) {
  return JSON.parse(await readFile(join(OUTPUT_DIRECTORY, path), "utf8"));
}

beforeAll(async () => {
  await runTool("expo", [
    "export",
    "--platform=android",
    "--platform=ios",
    "--source-maps",
    "--dump-assetmap",
    "--max-workers=2",
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
  ]);
}, EXPORT_TIMEOUT_MS);

describe.each(["android", "ios"])("the %s release bundle", (platform) => {
  const readMetadata = async () => (await readOutput("metadata.json")).fileMetadata[platform];

  async function listSources() {
    const { bundle } = await readMetadata();
    return (await readOutput(`${bundle}.map`)).sources;
  }

  test.runIf(HAS_HERMES_COMPILER)("compiles to Hermes bytecode", async () => {
    expect((await readMetadata()).bundle).toMatch(/\.hbc$/);
  });

  test("holds the routes and the phone's adapters", async () => {
    expect(await listSources()).toEqual(
      expect.arrayContaining(["/app/_layout.tsx", "/src/device/create-phone-services.ts"]),
    );
  });

  test("holds nothing from dev/ or test/, nor their packages", async () => {
    const sources = await listSources();

    expect(sources.filter((source) => TOOLING_PATH.test(source))).toEqual([]);
  });

  test("holds one icon font and only the text weights in use", async () => {
    const assetsByHash = await readOutput("assetmap.json");
    const { assets } = await readMetadata();

    const fontNames = assets
      .filter(({ ext }) => ext === "ttf")
      .map(({ path }) => assetsByHash[path.replace("assets/", "")].name);

    expect(fontNames.sort()).toEqual([
      "Ionicons",
      "NunitoSans_400Regular",
      "NunitoSans_700Bold",
      "NunitoSans_800ExtraBold",
    ]);
  });
});
