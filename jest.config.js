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

/** The parts of those packages that run as they are. */
const COMMONJS_PATHS = [
  "@react-native/babel-preset/",
  "expo-router/build/",
  "expo/virtual/streams",
  "react-native-reanimated/plugin/",
  "react-native/Libraries/Renderer/implementations/",
];

function createProject(platform, directory) {
  return {
    preset: `jest-expo/${platform}`,
    clearMocks: true,
    roots: [`<rootDir>/${directory}`],
    // screens-*.test.ts run these.
    testPathIgnorePatterns: ["<rootDir>/test/native/screens/"],
    setupFiles: [
      "<rootDir>/test/native/support/restrict-to-hermes.ts",
      "<rootDir>/test/native/support/reduce-render-overhead.ts",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/native/support/mock-native-modules.ts"],
    // Reading a global is slow in Jest's sandbox, so each module receives these as arguments.
    sandboxInjectedGlobals: ["Array", "JSON", "Math", "Number", "Object", "String", "Symbol"],
    // With `engine`, Babel leaves classes and async functions as they are, as in the release.
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, engine: "hermes" } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      `/node_modules/(${COMMONJS_PATHS.join("|")})`,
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
