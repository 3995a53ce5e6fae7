import { describe, expect, it } from "vitest";
import { checkReturnLines, normalizeReturnLines } from "../../server/src/returns/return-rules.ts";

const createLine = (productId, qty) => ({ product_id: productId, qty });

describe("checkReturnLines", () => {
  const caps = new Map([
    ["daily", 10],
    ["bulk", 200_000],
  ]);

  it("accepts a quantity equal to the cap", () => {
    expect(checkReturnLines([createLine("daily", 10)], caps)).toEqual({});
  });

  it("refuses a quantity above the cap, by line index", () => {
    expect(checkReturnLines([createLine("bulk", 1), createLine("daily", 11)], caps)).toEqual({
      "lines.1.qty": "over_delivered_copies",
    });
  });

  it("counts repeated products together against the cap", () => {
    expect(checkReturnLines([createLine("daily", 6), createLine("daily", 5)], caps)).toEqual({
      "lines.0.qty": "over_delivered_copies",
      "lines.1.qty": "over_delivered_copies",
    });
  });

  it("counts repeated products together against the quantity limit", () => {
    const errors = checkReturnLines([createLine("bulk", 99_999), createLine("bulk", 1)], caps);
    expect(errors["lines.1.qty"]).toBe("max_99999_copies");
  });

  it("refuses a product that the form does not list", () => {
    expect(checkReturnLines([createLine("weekly", 1)], caps)).toEqual({
      "lines.0.product_id": "not_on_form",
    });
  });
});

describe("normalizeReturnLines", () => {
  it("merges repeated products and drops zero quantities", () => {
    const lines = [createLine("daily", 2), createLine("weekly", 0), createLine("daily", 3)];
    expect(normalizeReturnLines(lines)).toEqual([createLine("daily", 5)]);
  });
});
