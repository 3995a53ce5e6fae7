import { expect, type Page } from "@playwright/test";
import axe from "axe-core";

const FAILING_IMPACTS = ["serious", "critical"];

async function findViolations(page: Page) {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`));
}

/** Asserts that axe-core finds nothing serious. It retries, since a fade lowers the contrast. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  await expect.poll(() => findViolations(page)).toEqual([]);
}
