import { expect, test } from "vitest";
import { getDisplayedKind } from "../../server/src/database/displayed-kind.ts";

const TODAY = "2027-01-07";

test.each([
  ["future", "2027-01-08", "future"],
  ["future", TODAY, "current"],
  ["replacement", TODAY, "replacement"],
])("a %s edition dated %s is shown as %s", (kind, date, expectedKind) => {
  expect(getDisplayedKind({ kind, edition_date: date }, TODAY)).toBe(expectedKind);
});
