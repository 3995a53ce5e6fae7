import { getDeliveryEffect } from "@dawnstand/contract";
import { describe, expect, test } from "vitest";
import { createStop } from "../support/create-stop.ts";

const getInstant = (time) => `2027-01-07T${time}:00.000Z`;
const NOW = new Date(getInstant("08:00"));
const STOP = createStop({ product_ids: ["courier", "sports"] });

const createTap = (time, fields) => ({ pos_id: "kiosk", at: getInstant(time), ...fields });
const createMark = (time, fields = {}) => createTap(time, { delivered: true, ...fields });
const createUnmark = (time, fields = {}) => createTap(time, { delivered: false, ...fields });

const applyTaps = (taps, firstStop = STOP) =>
  taps.reduce(
    (stop, tap) => ({ ...stop, ...getDeliveryEffect(stop, tap, NOW)?.delivery }),
    firstStop,
  );

test("repeating the current state changes no figure", () => {
  const stop = applyTaps([createMark("05:00")]);
  expect(getDeliveryEffect(stop, createMark("05:10"), NOW).logChanges).toEqual([]);
});

test.each([
  ["2027-01-07T06:30:00+01:00", "05:30"],
  ["2027-01-07T09:00:00Z", "08:00"],
  [undefined, "08:00"],
])("a tap at %s is recorded at %s", (at, expectedTime) => {
  const stop = applyTaps([{ delivered: true, pos_id: "kiosk", at }]);
  expect(stop.delivered_at).toBe(getInstant(expectedTime));
});

test("a second trip keeps the time of the first one's copies", () => {
  const taps = [createMark("05:00", { product_ids: ["courier"] }), createMark("07:00")];
  expect(applyTaps(taps)).toMatchObject({
    delivered_at: getInstant("07:00"),
    earlier_times: { courier: getInstant("05:00") },
  });
});

test("a note without a reason has the reason other", () => {
  expect(applyTaps([createUnmark("05:00", { note: "Flooded" })]).reason).toBe("other");
});

test("a stop without products can be marked", () => {
  expect(applyTaps([createMark("05:00")], createStop({ product_ids: [] })).delivered).toBe(true);
});

describe("whichever of two taps arrives first", () => {
  const partial = { product_ids: ["courier"], reason: "no_copy" };

  test.each([
    ["a later mark wins", createUnmark("05:00"), createMark("05:10"), { delivered: true }],
    ["a later unmark wins", createMark("05:00"), createUnmark("05:10"), { delivered: false }],
    [
      "a later reason keeps a mark's copies",
      createMark("05:00"),
      createUnmark("05:10", { reason: "no_access" }),
      { delivered: true },
    ],
    [
      "a later partial delivery outlives an unmark",
      createUnmark("05:00"),
      createMark("05:10", partial),
      { counted_product_ids: ["courier"], reason: "no_copy" },
    ],
    [
      "a later unmark clears a partial delivery",
      createMark("05:00", partial),
      createUnmark("05:10"),
      { counted_product_ids: [], reason: null },
    ],
    [
      "a later reason replaces an earlier one",
      createMark("05:00", partial),
      createUnmark("05:10", { reason: "away" }),
      { counted_product_ids: ["courier"], reason: "away" },
    ],
  ])("%s", (_title, earlierTap, laterTap, expected) => {
    expect(applyTaps([earlierTap, laterTap])).toMatchObject(expected);
    expect(applyTaps([laterTap, earlierTap])).toMatchObject(expected);
  });
});
