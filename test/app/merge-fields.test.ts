import { expect, test } from "vitest";
import { planMerge } from "@/src/utils/requests/merge-fields";

const NO_CHANGE = { incomingKeys: [], conflictKeys: [] };
const INCOMING = { ...NO_CHANGE, incomingKeys: ["line"] };
const CONFLICT = { ...NO_CHANGE, conflictKeys: ["line"] };

/** A `qty` of 0 leaves the line out. */
const buildFields = (qty) => (qty ? { line: { qty } } : {});

test.each([
  ["changed here", [1, 2, 1], NO_CHANGE],
  ["added here", [0, 2, 0], NO_CHANGE],
  ["removed here", [1, 0, 1], NO_CHANGE],
  ["changed alike on both sides", [1, 2, 2], NO_CHANGE],
  ["changed elsewhere", [1, 1, 3], INCOMING],
  ["added elsewhere", [0, 0, 3], INCOMING],
  ["removed elsewhere", [1, 1, 0], INCOMING],
  ["changed differently on both sides", [1, 2, 3], CONFLICT],
  ["added differently on both sides", [0, 2, 3], CONFLICT],
  ["removed here and changed elsewhere", [1, 0, 3], CONFLICT],
  ["changed here and removed elsewhere", [1, 2, 0], CONFLICT],
])("a line that was %s", (_description, quantities, expectedPlan) => {
  const [base, fields, stored] = quantities.map(buildFields);
  expect(planMerge({ base, fields }, stored)).toEqual(expectedPlan);
});

test("without a base, any difference is a conflict", () => {
  expect(planMerge({ base: null, fields: {} }, buildFields(3))).toEqual(CONFLICT);
});
