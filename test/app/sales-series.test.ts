import { describe, expect, test } from "vitest";
import { buildSalesSeries, getDailyAverage, sumLogRows } from "@/src/utils/sales/sales-series";

const createDay = (posId, date, soldCount) => ({
  pos_id: posId,
  date,
  ...sumLogRows([{ counter_sold: soldCount, subscription_delivered: 0, price: "0.10" }]),
});

describe("buildSalesSeries", () => {
  test("days without a log are zero", () => {
    const series = buildSalesSeries([createDay("station", "2026-12-31", 3)], [], "2027-01-01", 3);

    expect(series.map((point) => [point.date, point.counter_total])).toEqual([
      ["2026-12-30", "0.00"],
      ["2026-12-31", "0.30"],
      ["2027-01-01", "0.00"],
    ]);
  });

  test("a live log replaces only its own point of sale's day", () => {
    const fetchedDays = [
      createDay("station", "2027-01-07", 3),
      createDay("harbour", "2027-01-07", 1),
    ];
    const liveDays = [createDay("station", "2027-01-07", 5)];

    expect(buildSalesSeries(fetchedDays, liveDays, "2027-01-07", 1)).toMatchObject([
      { counter_sold: 6, counter_total: "0.60" },
    ]);
  });
});

test.each([
  ["1878.58", 7, "268.37"],
  ["0.15", 30, "0.01"],
  ["0.14", 30, "0.00"],
])("%s over %d days averages %s", (total, dayCount, expectedAverage) => {
  expect(getDailyAverage(total, dayCount)).toBe(expectedAverage);
});
