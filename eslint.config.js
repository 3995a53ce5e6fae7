import js from "@eslint/js";
import { createNodeResolver, importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";
import { IMPORT_ZONES } from "./eslint.import-zones.js";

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

const DROPPED_ERROR = {
  selector:
    "CatchClause[param=null], CallExpression[callee.property.name='catch'] > :function[params.length=0]",
  message: "Bind the error, then handle, show or log it.",
};
const MISPLACED_CONTEXT = {
  selector:
    "ImportSpecifier[imported.name='createContext'], MemberExpression[property.name='createContext']",
  message: "Create React contexts in src/context/.",
};

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/.cache/", "**/android/", "**/ios/", "test-results/"]),
  js.configs.recommended,
  // .oxlintrc.json has the rules that need types.
  tseslint.configs.recommended,
  { files: ["**/*.{js,cjs,mjs}"], languageOptions: { globals: globals.node } },
  {
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx", ".js"],
      // Cheaper than no-cycle's `ignoreExternal`, which classifies each import again for each file.
      "import-x/ignore": ["/node_modules/", "/dist/"],
      "import-x/resolver-next": [
        createNodeResolver({
          alias: { "@": [import.meta.dirname] },
          extensions: [".ts", ".tsx", ".js"],
        }),
      ],
    },
    rules: {
      "import-x/no-cycle": "error",
      "import-x/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    // Nothing imports these files, and each would cost a walk of most of the import graph.
    files: ["test/**/*.{test,spec}.{ts,tsx}"],
    rules: { "import-x/no-cycle": "off" },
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
    files: ["index.ts", "{app,src,server/src}/**/*.{ts,tsx}"],
    rules: { "no-restricted-syntax": ["error", DROPPED_ERROR, MISPLACED_CONTEXT] },
  },
  { files: ["src/context/**"], rules: { "no-restricted-syntax": ["error", DROPPED_ERROR] } },
  {
    files: ["{app,src,contract/src}/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "no-restricted-globals": ["error", ...BROWSER_GLOBALS],
    },
  },
  {
    files: ["contract/src/**/*.ts"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [NON_CONTRACT_IMPORTS] }],
      "no-restricted-syntax": [
        "error",
        DROPPED_ERROR,
        {
          selector:
            ":matches(NewExpression[callee.name='Date'], CallExpression[callee.name='dayjs'])[arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "The contract takes the current time as an argument.",
        },
      ],
    },
  },
);
