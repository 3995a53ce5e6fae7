import {
  applyLogChange,
  calculateSalesTotal,
  checkLogDate,
  getLogLockInstant,
} from "@dawnstand/contract";
import { describe, expect, test } from "vitest";

describe("cutoff", () => {
  test("the London log of 2026-10-24 locks at midnight after the clocks go back", () => {
    expect(getLogLockInstant("2026-10-24", "Europe/London")).toEqual(new Date("2026-10-26T00:00Z"));
  });

  test.each([
    ["Europe/London", "2026-10-24", "2026-10-25T23:00:00.000Z", null],
    ["Europe/London", "2026-10-24", "2026-10-25T23:59:59.999Z", null],
    ["Europe/London", "2026-10-24", "2026-10-26T00:00:00.000Z", "day_locked"],
    ["Europe/London", "2026-03-28", "2026-03-29T22:59:59.999Z", null],
    ["Europe/London", "2026-03-28", "2026-03-29T23:00:00.000Z", "day_locked"],
    ["Pacific/Auckland", "2027-01-08", "2027-01-07T10:59:59.999Z", "day_in_future"],
    ["Pacific/Auckland", "2027-01-08", "2027-01-07T11:00:00.000Z", null],
  ])("in %s, a write to %s at %s gives %s", (timeZone, date, now, expected) => {
    expect(checkLogDate(date, { now: new Date(now), timeZone })).toBe(expected);
  });
});

describe("figures", () => {
  const figures = { counter_sold: 4, subscription_delivered: 7 };

  test.each([
    ["setting one figure keeps the other", { operation: "set", counter_sold: 0 }, 0],
    ["a sale adds to the counter", { operation: "add", counter_sold: 2 }, 6],
    ["an undo stops at 0", { operation: "add", counter_sold: -5 }, 0],
  ])("%s", (_title, change, expectedSold) => {
    expect(applyLogChange(figures, change)).toEqual({ ...figures, counter_sold: expectedSold });
  });

  test("3 copies at 0.10 total exactly 0.30", () => {
    expect(calculateSalesTotal([{ counter_sold: 3, price: "0.10" }])).toBe("0.30");
  });
});
