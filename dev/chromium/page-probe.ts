/// <reference lib="dom" />
import type { Page } from "@playwright/test";

/** The fields of a React fiber that the probe reads. */
interface Fiber {
  alternate: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
  memoizedProps: unknown;
  stateNode: unknown;
}

declare global {
  interface Window {
    __REACT_DEVTOOLS_GLOBAL_HOOK__: object;
    pageActivity: { commitCount: number; storageWriteCount: number };
    /** Undefined while no rows are being counted. */
    renderedElements?: Element[];
  }
}

/** Runs in the page. React reports each commit to this hook, which is the one its DevTools use. */
function recordActivity(): void {
  window.pageActivity = { commitCount: 0, storageWriteCount: 0 };

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject() {},
    onCommitFiberRoot(_rendererId: number, root: { current: Fiber }) {
      window.pageActivity.commitCount += 1;
      if (!window.renderedElements) return;
      const fibers = [root.current];
      for (const fiber of fibers) {
        const hasNewProps = fiber.memoizedProps !== fiber.alternate?.memoizedProps;
        if (hasNewProps && fiber.stateNode instanceof Element) {
          window.renderedElements.push(fiber.stateNode);
        }
        // A subtree that React skipped is shared with the previous commit.
        if (fiber.child === fiber.alternate?.child) continue;
        for (let child = fiber.child; child; child = child.sibling) fibers.push(child);
      }
    },
  };

  const setItem = localStorage.setItem.bind(localStorage);
  Storage.prototype.setItem = (key, value) => {
    window.pageActivity.storageWriteCount += 1;
    setItem(key, value);
  };
}

/** Must be called before the app loads. */
export async function installProbe(page: Page): Promise<void> {
  await page.addInitScript(recordActivity);
}

/** Counts React's commits and the storage writes during `action`. */
export async function countActivity(page: Page, action: () => Promise<unknown>) {
  const before = await page.evaluate(() => window.pageActivity);
  await action();
  const after = await page.evaluate(() => window.pageActivity);
  return {
    commitCount: after.commitCount - before.commitCount,
    storageWriteCount: after.storageWriteCount - before.storageWriteCount,
  };
}

/** Resolves once React has committed nothing for `periodMs`. */
export async function waitUntilIdle(page: Page, periodMs: number): Promise<void> {
  const { commitCount } = await countActivity(page, () => page.waitForTimeout(periodMs));
  if (commitCount > 0) await waitUntilIdle(page, periodMs);
}

/** Counts the rows in which React rendered anything during `action`, even with the same result. */
export async function countRedrawnRows(
  page: Page,
  rowTestId: string,
  action: () => Promise<unknown>,
): Promise<number> {
  await page.evaluate(() => (window.renderedElements = []));
  await action();
  return page.evaluate((selector) => {
    const rows = window.renderedElements?.flatMap((element) => element.closest(selector) ?? []);
    delete window.renderedElements;
    return new Set(rows).size;
  }, `[data-testid="${rowTestId}"]`);
}
