import { expect, test } from "vitest";
import { createCountResolver } from "@/src/utils/returns/return-counts";
import {
  removeSavedEdits,
  returnDraftSchema,
  setDraftFigure,
} from "@/src/utils/returns/return-draft";

const EMPTY_DRAFT = { isPrefilled: false, edits: {} };
const STANDS = [
  { pos_id: "x", unsold: 6 },
  { pos_id: "y", unsold: 4 },
];

const createCount = (pos_id, qty, source) => ({ product_id: "daily", pos_id, qty, source });

function typeCount(draft, posId, qty) {
  return setDraftFigure(draft, {}, [createCount(posId)], { qty, source: "typed" });
}

function resolveCounts(draft, { cap = 10, lines = [], counts = [] } = {}) {
  const items = [{ product: { id: "daily" }, cap, unsold: 10, stands: STANDS }];
  return createCountResolver({ items, return_lines: lines, return_counts: counts }, true)(draft)
    .daily;
}

test("filling covers each stand that has no manual count", () => {
  const draft = { ...typeCount(EMPTY_DRAFT, "x", 0), isPrefilled: true };
  expect(resolveCounts(draft)).toEqual([
    createCount("x", 0, "typed"),
    createCount("y", 4, "filled"),
  ]);
});

test("filling stops at the cap", () => {
  const counts = resolveCounts({ ...EMPTY_DRAFT, isPrefilled: true }, { cap: 7 });
  expect(counts.map((count) => count.qty)).toEqual([6, 1]);
});

test("a draft in the first release's format keeps its quantity, and no stand is filled on top", () => {
  const draft = returnDraftSchema.parse({ isPrefilled: true, edits: { daily: 3 } });
  expect(resolveCounts(draft)).toEqual([createCount(null, 3, null)]);
});

test("a line that the back office changed replaces its counts", () => {
  const saved = {
    lines: [{ product_id: "daily", qty: 2 }],
    counts: [createCount("x", 5, "typed")],
  };
  expect(resolveCounts(EMPTY_DRAFT, saved)).toEqual([createCount(null, 2, null)]);
});

test("an edit made during a save remains, based on what was saved", () => {
  const draft = typeCount(typeCount(EMPTY_DRAFT, "x", 5), "y", 3);
  const saved = [createCount("x", 5, "typed"), createCount("y", 2, "typed")];
  expect(removeSavedEdits(draft, saved).edits).toEqual({
    daily: [{ posId: "y", figure: { qty: 3, source: "typed" }, baseQty: 2 }],
  });
});
