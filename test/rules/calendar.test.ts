import {
  addDays,
  countDaysBetween,
  getCalendarDate,
  getMonth,
  getMonthRange,
  getStartOfDay,
  getToday,
} from "@dawnstand/contract";
import fc from "fast-check";
import { expect, test } from "vitest";

test.each([
  ["Pacific/Auckland", "2027-01-08"],
  ["America/Argentina/Buenos_Aires", "2027-01-07"],
])("2027-01-07T23:30Z in %s is on %s", (timeZone, expected) => {
  expect(getCalendarDate("2027-01-07T23:30:00Z", timeZone)).toBe(expected);
});

test.each([
  ["after clocks go back", "Europe/London", "2026-10-26", "2026-10-26T00:00:00.000Z"],
  ["whose midnight is skipped", "America/Santiago", "2024-09-08", "2024-09-08T04:00:00.000Z"],
  ["whose midnight comes twice", "America/Havana", "2024-11-03", "2024-11-03T04:00:00.000Z"],
])("the start of a day %s is its first instant", (_name, timeZone, date, expected) => {
  expect(getStartOfDay(date, timeZone).toISOString()).toBe(expected);
});

test("the millisecond before the start of any day belongs to the previous day", () => {
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
  fc.assert(
    fc.property(timeZones, fc.nat(1500), (timeZone, dayOffset) => {
      const date = addDays("2025-01-01", dayOffset);
      const start = getStartOfDay(date, timeZone);
      expect(getCalendarDate(start, timeZone)).toBe(date);
      expect(getCalendarDate(new Date(start.getTime() - 1), timeZone)).toBe(addDays(date, -1));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("days are counted across a leap day", () => {
  expect(countDaysBetween("2028-02-28", "2028-03-01")).toBe(2);
});

test("the month before 31 March is the whole of February", () => {
  expect(getMonthRange(getMonth("2028-03-31", -1))).toEqual({
    from: "2028-02-01",
    to: "2028-02-29",
  });
});

test("today changes at the zone's midnight, also between two calls a millisecond apart", () => {
  const getTodayAt = (instant) => getToday({ now: new Date(instant), timeZone: "Asia/Kathmandu" });
  expect(getTodayAt("2027-01-09T18:14:59.999Z")).toBe("2027-01-09");
  expect(getTodayAt("2027-01-09T18:15:00.000Z")).toBe("2027-01-10");
});
