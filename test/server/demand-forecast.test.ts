import { addDays } from "@dawnstand/contract";
import { expect, test } from "vitest";
import { forecastDemand } from "../../server/src/suggestions/forecast.ts";

const SATURDAY = "2027-01-09";

/** Returns `count` editions before SATURDAY, newest first, `intervalDays` apart. */
function createHistory(count, intervalDays, getFigures) {
  return Array.from({ length: count }, (_, index) => {
    const ageInDays = (index + 1) * intervalDays;
    return {
      edition_date: addDays(SATURDAY, -ageInDays),
      received: 100,
      delivered: 0,
      ...getFigures(ageInDays),
    };
  });
}

test("a daily is compared with the same weekday only", () => {
  const history = createHistory(28, 1, (ageInDays) => ({ sold: ageInDays % 7 === 0 ? 36 : 9 }));
  expect(forecastDemand(history, SATURDAY)).toEqual({
    basis: "same_weekday",
    edition_count: 4,
    average_sold: 36,
    sell_out_count: 0,
    counter_copies: 39,
    subscriber_copies: 0,
  });
});

test("a monthly is compared with its latest editions, whatever their weekday", () => {
  const history = createHistory(3, 30, () => ({ sold: 16 }));
  expect(forecastDemand(history, SATURDAY)).toMatchObject({
    basis: "latest_editions",
    edition_count: 3,
    counter_copies: 18,
  });
});

test("a sell-out counts as more demand than was seen", () => {
  const history = createHistory(4, 7, () => ({ received: 16, sold: 16 }));
  expect(forecastDemand(history, SATURDAY)).toMatchObject({
    sell_out_count: 4,
    counter_copies: 21,
  });
});

test("sales with no recorded delivery are not a sell-out", () => {
  const history = createHistory(4, 7, () => ({ received: 0, sold: 16 }));
  expect(forecastDemand(history, SATURDAY)).toMatchObject({
    sell_out_count: 0,
    counter_copies: 18,
  });
});

test("one half-recorded round does not lower the subscribers' copies", () => {
  const history = createHistory(4, 7, (ageInDays) => ({
    sold: 0,
    delivered: ageInDays === 7 ? 12 : 31,
  }));
  expect(forecastDemand(history, SATURDAY)).toMatchObject({
    subscriber_copies: 31,
    counter_copies: 0,
  });
});

test("a rise on the other weekdays raises a daily's forecast", () => {
  const steady = createHistory(56, 1, () => ({ sold: 36 }));
  const rising = createHistory(56, 1, (ageInDays) => ({
    sold: ageInDays < 21 && ageInDays % 7 !== 0 ? 54 : 36,
  }));
  expect(forecastDemand(rising, SATURDAY).counter_copies).toBeGreaterThan(
    forecastDemand(steady, SATURDAY).counter_copies,
  );
});

test.each([
  ["no editions", 0, 1],
  ["two weekly editions", 2, 7],
  ["two weeks of a daily", 14, 1],
])("%s give no forecast", (_name, count, intervalDays) => {
  expect(
    forecastDemand(
      createHistory(count, intervalDays, () => ({ sold: 20 })),
      SATURDAY,
    ),
  ).toBeNull();
});
