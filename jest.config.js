/** Packages that publish untranspiled or ES module code, by the start of their name. */
const TRANSFORMED_PACKAGES = [
  "@expo",
  "@notifee",
  "@react-native",
  "@reduxjs",
  "@rnmapbox",
  "@shopify/flash-list",
  "expo",
  "immer",
  "react-native",
  "react-redux",
  "standard-navigation",
  "uuid",
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    clearMocks: true,
    roots: ["<rootDir>/test/native"],
    setupFiles: ["<rootDir>/test/native/support/restrict-to-hermes.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/native/support/mock-native-modules.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
  };
}

export default {
  projects: ["ios", "android"].map(createProject),
  maxWorkers: 2,
  // The first render of the app transforms every module.
  testTimeout: 300_000,
};
