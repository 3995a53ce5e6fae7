import { expect, test } from "vitest";
import { listRoundAmounts } from "@/src/utils/till/cash";

test.each([
  ["0.00", []],
  ["0.40", ["1.00", "5.00"]],
  ["4.50", ["5.00", "10.00"]],
  ["5.00", ["10.00", "20.00"]],
  ["6.30", ["7.00", "10.00"]],
  ["19.99", ["20.00", "50.00"]],
  ["100.00", ["200.00", "500.00"]],
  ["3500.00", ["3600.00", "4000.00"]],
])("the round amounts above %s are %j", (total, expected) => {
  expect(listRoundAmounts(total)).toEqual(expected);
});
