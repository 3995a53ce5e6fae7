import { availableParallelism } from "node:os";

/** Packages that publish untranspiled or ES module code, by the start of their name. */
const TRANSFORMED_PACKAGES = [
  "@expo",
  "@notifee",
  "@react-native",
  "@reduxjs",
  "@rnmapbox",
  "expo",
  "immer",
  "react-native",
  "react-redux",
  "standard-navigation",
  "uuid",
];

function createProject(platform, directory) {
  return {
    preset: `jest-expo/${platform}`,
    clearMocks: true,
    roots: [`<rootDir>/${directory}`],
    setupFiles: ["<rootDir>/test/native/support/restrict-to-hermes.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/native/support/mock-native-modules.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/(expo-router/build|react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
  };
}

export default {
  // Only test/native/device holds what differs by platform.
  projects: [createProject("ios", "test/native"), createProject("android", "test/native/device")],
  globalSetup: "<rootDir>/test/native/support/global-setup.mjs",
  globalTeardown: "<rootDir>/test/native/support/global-teardown.mjs",
  maxWorkers: Math.min(4, Math.ceil(availableParallelism() / 2)),
  // With an empty cache, the first render of the app transforms every module.
  testTimeout: 300_000,
};
