import { ESLint } from "eslint";
import { expect, test } from "vitest";

const RULE_IDS = ["import-x/no-cycle", "import-x/no-restricted-paths", "no-restricted-syntax"];

const eslint = new ESLint({ ruleFilter: ({ ruleId }) => RULE_IDS.includes(ruleId) });

async function listViolatedRules(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

test.each([
  ["src/components/cart/New.tsx", "@/app/_layout"],
  ["src/hooks/new.ts", "@/src/components/ui/ConfirmSheet"],
  ["src/store/new.ts", "@/src/hooks/use-theme"],
  ["src/api/new.ts", "../store/types"],
  ["src/utils/new.ts", "@/src/api/base-api"],
  ["src/utils/new.ts", "@/src/context/services"],
  ["src/components/ui/New.tsx", "../route/StopCard"],
  ["src/components/ui/New.tsx", "@/src/hooks/till/use-till"],
  ["src/components/ui/New.tsx", "@/src/store/hooks"],
  ["src/hooks/new.ts", "@/src/device/files"],
  ["src/hooks/new.ts", "@/dev/start"],
  ["src/hooks/new.ts", "@/server/src/settings"],
  ["bench/new.ts", "../test/doubles/in-memory-storage.ts"],
  ["test/new.ts", "../bench/run.ts"],
  ["server/src/orders/new.ts", "../../../src/theme.ts"],
  ["server/src/orders/new.ts", "../news/news.controller.ts"],
])("%s cannot import even a type from %s", async (filePath, specifier) => {
  const code = `import type { Name } from "${specifier}";`;
  expect(await listViolatedRules(filePath, code)).toEqual(["import-x/no-restricted-paths"]);
});

test.each([
  "./orders.controller.ts",
  "../news/news.module.ts",
  "../news/news.service.ts",
  "../database/index.ts",
  "../http/index.ts",
])("a Nest module can import %s", async (specifier) => {
  expect(await listViolatedRules("server/src/orders/new.ts", `import "${specifier}";`)).toEqual([]);
});

test.each([
  ["src/api/base-api.ts", "@/src/api/orders"],
  ["server/src/news/news.service.ts", "./news.module.ts"],
])("%s cannot close a cycle through %s", async (filePath, specifier) => {
  const code = `import { name } from "${specifier}";`;
  expect(await listViolatedRules(filePath, code)).toEqual(["import-x/no-cycle"]);
});

test.each([
  ["src/hooks/new.ts", 'import { createContext } from "react";'],
  ["app/new.tsx", "React.createContext(0);"],
  ["src/store/new.ts", "try { save(); } catch { retry(); }"],
  ["server/src/orders/new.ts", "save().catch(() => null);"],
])("%s cannot contain %s", async (filePath, code) => {
  expect(await listViolatedRules(filePath, code)).toEqual(["no-restricted-syntax"]);
});
