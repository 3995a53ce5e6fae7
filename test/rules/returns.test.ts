import {
  checkReturnDeadline,
  checkReturnEditable,
  checkReturnSubmission,
  getReturnTotals,
} from "@dawnstand/contract";
import { describe, expect, it } from "vitest";

const DEADLINE = "2027-01-08T18:00:00.000Z";
const createClock = (now) => ({ now: new Date(now), timeZone: "Europe/Madrid" });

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
  it("values 3 copies at 0.10 as 0.30", () => {
    expect(getReturnTotals([{ product: { price: "0.10" }, qty: 3 }])).toEqual({
      copyCount: 3,
      editionCount: 1,
      coverValue: "0.30",
    });
  });
});
