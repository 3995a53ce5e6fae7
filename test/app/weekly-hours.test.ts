import { createWeeklyHours } from "@dawnstand/contract";
import { expect, test } from "vitest";
import {
  groupWeeklyHours,
  hasSameHoursEveryDay,
} from "@/src/utils/points-of-sale/group-weekly-hours";

const MORNING = { open: "05:00", close: "14:00" };
const SHORT_MORNING = { open: "05:00", close: "12:00" };

test("groups consecutive days with equal hours", () => {
  const hours = { ...createWeeklyHours(MORNING), sat: SHORT_MORNING, sun: null };

  expect(groupWeeklyHours(hours)).toEqual([
    { firstDay: "mon", lastDay: "fri", hours: MORNING },
    { firstDay: "sat", lastDay: "sat", hours: SHORT_MORNING },
    { firstDay: "sun", lastDay: "sun", hours: null },
  ]);
});

test("does not group equal days across a closed day", () => {
  const ranges = groupWeeklyHours({ ...createWeeklyHours(MORNING), wed: null });

  expect(ranges.map((range) => range.firstDay)).toEqual(["mon", "wed", "thu"]);
});

test.each([
  ["seven equal days", createWeeklyHours(MORNING), true],
  ["one shorter day", { ...createWeeklyHours(MORNING), sun: SHORT_MORNING }, false],
  ["seven closed days", createWeeklyHours(null), false],
])("hasSameHoursEveryDay with %s", (_name, hours, expected) => {
  expect(hasSameHoursEveryDay(hours)).toBe(expected);
});
