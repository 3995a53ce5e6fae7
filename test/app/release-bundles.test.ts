import { beforeAll, describe, expect, test } from "vitest";
import {
  exportRelease,
  HAS_HERMES_COMPILER,
  PLATFORMS,
  readReleaseBundle,
} from "../../dev/release-export.ts";

const EXPORT_TIMEOUT_MS = 900_000;
const TOOLING_PATH =
  /^\/(dev|test|bench)\/|\/node_modules\/(@notifee|react-native-web|zxing-wasm)\//;

beforeAll(exportRelease, EXPORT_TIMEOUT_MS);

describe.each(PLATFORMS)("the %s release bundle", (platform) => {
  let bundle;

  beforeAll(async () => {
    bundle = await readReleaseBundle(platform);
  });

  test.runIf(HAS_HERMES_COMPILER)("compiles to Hermes bytecode", () => {
    expect(bundle.path).toMatch(/\.hbc$/);
  });

  test("holds the routes and the phone's adapters", () => {
    expect(bundle.sources).toEqual(
      expect.arrayContaining(["/app/_layout.tsx", "/src/device/create-phone-services.ts"]),
    );
  });

  test("holds nothing from dev/ or test/, nor their packages", () => {
    expect(bundle.sources.filter((source) => TOOLING_PATH.test(source))).toEqual([]);
  });

  test("holds one icon font and only the text weights in use", () => {
    expect(bundle.fonts.map((font) => font.name).sort()).toEqual([
      "Ionicons",
      "NunitoSans_400Regular",
      "NunitoSans_700Bold",
      "NunitoSans_800ExtraBold",
    ]);
  });
});
