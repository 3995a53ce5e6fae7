// Lets this file require the root's TypeScript configuration.
require("tsx/cjs");
const path = require("node:path");
const { createAppConfig } = require("../../app.config.ts");

const config = createAppConfig("../..");
const notifeeDirectory = path.dirname(require.resolve("@notifee/react-native/package.json"));

module.exports = {
  ...config,
  name: "Dawnstand Dev",
  experiments: {},
  plugins: [
    ...config.plugins,
    // Notifee's Android core is in a Maven repository inside its package.
    [
      "expo-build-properties",
      { android: { extraMavenRepos: [path.join(notifeeDirectory, "android/libs")] } },
    ],
  ],
};
