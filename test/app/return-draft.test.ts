import { describe, expect, it } from "vitest";
import { getFormQuantities, removeSavedEdits } from "@/src/utils/returns/return-draft";

const items = [{ product: { id: "daily" }, cap: 10, unsold: 4 }];
const savedLines = [{ product_id: "daily", qty: 2 }];

describe("getFormQuantities", () => {
  it.each([
    ["is zero by default", [], { isPrefilled: false, edits: {} }, 0],
    ["is the unsold count when prefilled", [], { isPrefilled: true, edits: {} }, 4],
    [
      "prefers the saved draft to the unsold count",
      savedLines,
      { isPrefilled: true, edits: {} },
      2,
    ],
    ["prefers an edit of zero to both", savedLines, { isPrefilled: true, edits: { daily: 0 } }, 0],
    ["omits a product removed from the form", [], { isPrefilled: false, edits: { weekly: 3 } }, 0],
  ])("%s", (_description, lines, draft, expected) => {
    expect(getFormQuantities({ items, return_lines: lines }, draft)).toEqual({ daily: expected });
  });
});

describe("removeSavedEdits", () => {
  it("removes what the server saved", () => {
    const draft = { isPrefilled: true, edits: { daily: 2, weekly: 0 } };
    expect(removeSavedEdits(draft, savedLines)).toEqual({ isPrefilled: false, edits: {} });
  });

  it("keeps an edit made while the save was in flight", () => {
    const draft = { isPrefilled: false, edits: { daily: 3 } };
    expect(removeSavedEdits(draft, savedLines)).toEqual(draft);
  });
});
