import {
  checkReturnDeadline,
  checkReturnEditable,
  checkReturnLines,
  checkReturnSubmission,
  getReturnCap,
  getReturnTotals,
  getUnsoldCopies,
  normalizeReturnLines,
} from "@dawnstand/contract";
import { describe, expect, it } from "vitest";

const DEADLINE = "2027-01-08T18:00:00.000Z";
const createClock = (now) => ({ now: new Date(now), timeZone: "Europe/Madrid" });
const createLine = (productId, qty) => ({ product_id: productId, qty });

describe("return caps", () => {
  it("subtracts returned copies from received copies", () => {
    expect(getReturnCap({ received: 10, returned: 4 })).toBe(6);
  });

  it("is zero when a delivery was corrected to less than was returned", () => {
    expect(getReturnCap({ received: 3, returned: 4 })).toBe(0);
  });

  it("counts negative stock as no unsold copies", () => {
    expect(getUnsoldCopies({ on_hand: -2 })).toBe(0);
  });
});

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

describe("return submission", () => {
  it("is open one millisecond before the deadline", () => {
    expect(checkReturnDeadline(DEADLINE, createClock("2027-01-08T17:59:59.999Z"))).toBeNull();
  });

  it("is closed at the deadline", () => {
    expect(checkReturnDeadline(DEADLINE, createClock(DEADLINE))).toBe("deadline_passed");
  });

  it("needs at least one copy", () => {
    const clock = createClock("2027-01-01T00:00:00Z");
    expect(checkReturnSubmission({ deadline: DEADLINE, copyCount: 0 }, clock)).toBe("no_copies");
  });

  it.each(["submitted", "checked", "credited"])("locks a %s return", (state) => {
    expect(checkReturnEditable(state)).toBe("return_locked");
  });
});

describe("return lines", () => {
  it("merges repeated products and drops zero quantities", () => {
    const lines = [createLine("daily", 2), createLine("weekly", 0), createLine("daily", 3)];
    expect(normalizeReturnLines(lines)).toEqual([createLine("daily", 5)]);
  });

  it("values 3 copies at 0.10 as 0.30", () => {
    expect(getReturnTotals([{ product: { price: "0.10" }, qty: 3 }])).toEqual({
      copyCount: 3,
      editionCount: 1,
      coverValue: "0.30",
    });
  });
});
