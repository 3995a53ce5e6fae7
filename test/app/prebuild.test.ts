import { copyFile, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { version } from "@/package.json";
import { PROJECT_ROOT } from "../../dev/child-processes.ts";
import { runTool } from "../../dev/run-tool.ts";

const PREBUILD_TIMEOUT_MS = 600_000;
const SETTINGS = {
  EXPO_PUBLIC_API_URL: "https://api.dawnstand.example",
  BUILD_NUMBER: "42",
  APPLE_TEAM_ID: "ABCDE12345",
  ANDROID_KEYSTORE_FILE: "/keys/ana's upload.jks",
  ANDROID_KEYSTORE_PASSWORD: "keystore-secret",
};

// A copy of the project, since `expo prebuild` writes into it and edits its package.json.
const projectDirectory = await mkdtemp(join(tmpdir(), "dawnstand-prebuild-"));
for (const name of ["app.config.ts", "package.json"]) {
  await copyFile(join(PROJECT_ROOT, name), join(projectDirectory, name));
}
for (const name of ["assets", "node_modules"]) {
  await symlink(join(PROJECT_ROOT, name), join(projectDirectory, name));
}
afterAll(() => rm(projectDirectory, { recursive: true }));

const runPrebuild = (settings = {}) =>
  runTool("expo", ["prebuild", projectDirectory, "--no-install"], {
    env: { ...SETTINGS, ...settings },
  });
const readOutput = (path: string) => readFile(join(projectDirectory, path), "utf8");

describe("the generated projects", () => {
  beforeAll(() => runPrebuild(), PREBUILD_TIMEOUT_MS);

  test.each([
    ["UISceneDelegateClassName", "EXExpoAppSceneDelegate"],
    ["CFBundleShortVersionString", version],
    ["CFBundleVersion", "42"],
    ["NSMotionUsageDescription", "Dawnstand.+"],
  ])("set %s to %s in Info.plist", async (key, pattern) => {
    expect(await readOutput("ios/Dawnstand/Info.plist")).toMatch(
      new RegExp(`<key>${key}</key>\\s*<string>${pattern}</string>`),
    );
  });

  test("leave the start of React Native to the scene delegate", async () => {
    const appDelegate = await readOutput("ios/Dawnstand/AppDelegate.swift");

    expect(appDelegate).toContain("ExpoReactNativeFactoryProvider");
    expect(appDelegate).not.toContain("startReactNative");
  });

  test("sign for the Apple team", async () => {
    expect(await readOutput("ios/Dawnstand.xcodeproj/project.pbxproj")).toMatch(
      /DEVELOPMENT_TEAM = "?ABCDE12345/,
    );
  });

  test.each([
    "versionCode 42",
    `versionName "${version}"`,
    String.raw`resolve('/keys/ana\'s upload.jks')`,
    "buildTypes.release.signingConfig = signingConfigs.release",
  ])("have %s in build.gradle", async (line) => {
    expect(await readOutput("android/app/build.gradle")).toContain(line);
  });

  test("keep the keystore's password out of build.gradle", async () => {
    expect(await readOutput("android/app/build.gradle")).not.toContain("keystore-secret");
  });
});

test.each([
  ["EXPO_PUBLIC_API_URL", "", "is required"],
  ["BUILD_NUMBER", "1.5", "must be a positive integer"],
])("prebuild fails when %s is %j", async (name, value, message) => {
  await expect(runPrebuild({ [name]: value })).rejects.toThrow(`${name} ${message}.`);
});

test("the bundling step of Gradle and Xcode fails without an HTTPS address", async () => {
  const output = join(projectDirectory, "index.bundle");
  const args = ["export:embed", "--platform=android", "--dev=false", `--bundle-output=${output}`];
  const env = { NODE_ENV: undefined, EXPO_PUBLIC_API_URL: "http://api.dawnstand.example" };

  await expect(runTool("expo", args, { env })).rejects.toThrow(
    "EXPO_PUBLIC_API_URL must be an https:// URL.",
  );
});
