import { expect, type Page } from "@playwright/test";
import axe from "axe-core";

const FAILING_IMPACTS = ["serious", "critical"];
const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "switch", "tab"];
const CONTROL_SELECTOR = [
  "input",
  "textarea",
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

const AXE_OPTIONS = {
  resultTypes: ["violations"],
  // These need `aria-label` on a Modal and `tabIndex` on a ScrollView, which a phone ignores.
  rules: {
    "aria-dialog-name": { enabled: false },
    "scrollable-region-focusable": { enabled: false },
  },
};

async function findAxeViolations(page: Page) {
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`));
}

/** Runs in the page. Skips the controls of covered screens, which stay in the DOM. */
function measureControls(elements) {
  const { dom, text } = window.axe.commons;
  window.axe.setup();
  const controls = elements
    .filter((element) => dom.isVisibleToScreenReaders(element))
    .map((element) => ({
      name: text.accessibleText(element),
      size: Math.min(element.offsetWidth, element.offsetHeight),
      html: element.cloneNode().outerHTML,
    }));
  window.axe.teardown();
  return controls;
}

async function findControlViolations(page: Page) {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll(measureControls);
  return controls.filter(({ name, size }) => name === "" || size < MIN_TARGET_SIZE);
}

/**
 * Asserts that axe-core finds nothing serious, and that every control has a name and a 44-point
 * target. It retries, since a fade lowers the contrast.
 */
export async function expectAccessible(page: Page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  await expect.poll(() => findAxeViolations(page)).toEqual([]);
  await expect.poll(() => findControlViolations(page)).toEqual([]);
}
