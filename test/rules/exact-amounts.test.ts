import { multiplyAmount, parseCents, sumAmounts, sumLineAmounts } from "@dawnstand/contract";
import { expect, test } from "vitest";

test("3 copies at 0.10 are 0.30", () => {
  expect(multiplyAmount("0.10", 3)).toBe("0.30");
});

test("lines that share a price all count toward the sum", () => {
  const lines = [
    { price: "0.10", qty: 3 },
    { price: "2.50", qty: 5 },
    { price: "0.10", qty: 4 },
  ];
  expect(
    sumLineAmounts(
      lines,
      (line) => line.price,
      (line) => line.qty,
    ),
  ).toBe("13.20");
});

test("a sum beyond a float's precision keeps its cents", () => {
  expect(sumAmounts(["9007199254740993.01", "0.01"])).toBe("9007199254740993.02");
});

test("a negative sum below one unit keeps its sign", () => {
  expect(sumAmounts(["0.20", "-0.25"])).toBe("-0.05");
});

test.each(["1,50", "1.505", ""])("the amount %j is refused", (amount) => {
  expect(() => parseCents(amount)).toThrow(RangeError);
});
