import { describe, expect, test } from "vitest";
import { runTool } from "../../dev/run-tool.ts";

/** Returns the names of the native packages that a build of the project in `directory` links. */
async function listLinkedPackages(directory: string, platform: string) {
  const runAutolinking = async (command: string) =>
    JSON.parse(
      await runTool("expo-modules-autolinking", [command, "--platform", platform, "--json"], {
        directory,
      }),
    );
  const { dependencies } = await runAutolinking("react-native-config");
  const { modules } = await runAutolinking("resolve");
  return new Set([...Object.keys(dependencies), ...modules.map((module) => module.packageName)]);
}

const config = JSON.parse(
  await runTool("expo", ["config", "--type", "introspect", "--json"], {
    env: { EXPO_PUBLIC_API_URL: "https://api.dawnstand.example" },
  }),
);
const { android, ios } = config._internal.modResults;

describe("the Android manifest", () => {
  const { manifest } = android.manifest;

  test("asks only for the permissions in use", () => {
    const permissions = manifest["uses-permission"]
      .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
      .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));

    expect(permissions.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "INTERNET",
      "VIBRATE",
    ]);
  });

  test("turns backup off", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });
});

test("Android's AsyncStorage holds 50 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "50",
  });
});

describe("the iOS project", () => {
  test("explains only the permissions that its libraries link", () => {
    const prompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(prompts.sort()).toEqual([
      "NSCameraUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
    ]);
  });

  test("shares passkeys with the API's host", () => {
    expect(ios.entitlements["com.apple.developer.associated-domains"]).toEqual([
      "webcredentials:api.dawnstand.example",
    ]);
  });
});

test.each(["android", "ios"])(
  "on %s, dev/phone links the release's packages plus notifee",
  async (platform) => {
    const releasePackages = await listLinkedPackages(".", platform);

    expect(releasePackages).not.toContain("@notifee/react-native");
    expect(await listLinkedPackages("dev/phone", platform)).toEqual(
      new Set([...releasePackages, "@notifee/react-native"]),
    );
  },
);
