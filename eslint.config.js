import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const TOOLING_IMPORTS = {
  regex: "^(@/|(\\.\\.?/)+)(dev|test|bench)/",
  message: "Shipped code must not import dev/, test/ or bench/.",
};
const SERVER_IMPORTS = {
  regex: "^(@dawnstand/server|(@/|(\\.\\.?/)+)server/)",
  message: "The app must not import the server. Share code through @dawnstand/contract.",
};
const APP_IMPORTS = {
  regex: "^(@/|(\\.\\./)+(app|src)/)",
  message: "The server must not import the app. Share code through @dawnstand/contract.",
};
const DEVICE_IMPORTS = {
  regex: "^(@/src/|(\\.\\.?/)+(src/)?)device(/|$)",
  message: "Only an entry imports src/device/. Read the service from the services context.",
};
const NON_CONTRACT_IMPORTS = {
  regex: "^(?!zod$|dayjs(/|$)|\\./|\\.\\./(?!\\.\\./))",
  message: "The contract imports only zod, dayjs and its own files.",
};

// Node and Chromium have these, so no test would show that a phone lacks them.
const MISSING_IN_HERMES = [
  ...[
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "RelativeTimeFormat",
    "Segmenter",
    "supportedValuesOf",
  ].map((property) => ({ object: "Intl", property })),
  { object: "Array", property: "fromAsync" },
  ...["formatRange", "groupBy", "isWellFormed", "toSorted"].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));
const BROWSER_GLOBALS = ["crypto", "document", "localStorage", "location", "navigator", "window"];

function restrictImports(...patterns) {
  return { "no-restricted-imports": ["error", { patterns }] };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/.cache/", "**/android/", "**/ios/", "test-results/"]),
  js.configs.recommended,
  tseslint.configs.recommended,
  { files: ["**/*.{js,cjs,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**", "vitest.config.ts", "playwright.config.ts"],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
  },
  {
    // Metro's configuration files and Jest's module factories are CommonJS.
    files: ["**/*.cjs", "dev/{browser,phone}/*.js", "test/native/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    // Playwright reads a fixture's dependencies from its first parameter's object pattern.
    files: ["test/e2e/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ["{app,src,dev/browser,dev/phone}/**/*.{ts,tsx}"],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ["{app,src}/**/*.{ts,tsx}"],
    rules: restrictImports(TOOLING_IMPORTS, SERVER_IMPORTS, DEVICE_IMPORTS),
  },
  {
    files: ["index.ts", "src/device/**/*.{ts,tsx}"],
    rules: restrictImports(TOOLING_IMPORTS, SERVER_IMPORTS),
  },
  {
    files: ["{app,src,contract/src}/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "no-restricted-globals": ["error", ...BROWSER_GLOBALS],
    },
  },
  { files: ["server/src/**/*.ts"], rules: restrictImports(TOOLING_IMPORTS, APP_IMPORTS) },
  {
    files: ["contract/src/**/*.ts"],
    rules: {
      ...restrictImports(NON_CONTRACT_IMPORTS),
      "no-restricted-syntax": [
        "error",
        {
          selector:
            ":matches(NewExpression[callee.name='Date'], CallExpression[callee.name='dayjs'])[arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "The contract takes the current time as an argument.",
        },
      ],
    },
  },
);
