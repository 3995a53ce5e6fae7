import { describe, expect, it } from "vitest";
import { getDialableNumber } from "@/src/utils/complaints/get-dialable-number";

describe("getDialableNumber", () => {
  it.each([
    ["(418) 555-0100", "4185550100"],
    ["\u202D+1 555 0100 123\u202C", "+15550100123"],
    ["Tel. 418 555 0100 ext. 12", "4185550100"],
    ["418 555 0100 / 418 555 0199", "4185550100"],
    ["555-0100 - 555-0199", "5550100"],
    ["+49 30/23125000", "+493023125000"],
    ["+44 (0)20 7946 0000", "+442079460000"],
    ["0049 (0)30 5550100", "+49305550100"],
    ["(+34) 612 345 678", "+34612345678"],
    ["612345678 (2º B)", "612345678"],
    ["612345678 2º B", "612345678"],
    ["555-0123 (8-10am)", "5550123"],
    ["555-0123 8-10am", "5550123"],
    ["Apt 101: 202-555-0123", "2025550123"],
    ["202-555-0123 202-555-0199", "2025550123"],
    ["612 345 678 698 765 432", "612345678"],
    ["+34 612 345 678 698 765 432", "+34612345678"],
  ])("dials %s as %s", (phone, expected) => {
    expect(getDialableNumber(phone)).toBe(expected);
  });

  it("tells two numbers of different lengths apart by the country's numbering plan", () => {
    expect(getDialableNumber("1 202 555 0123 555 0199", "US")).toBe("12025550123");
  });

  it.each([null, "", "   ", "n/a", "-"])("treats %j as a missing number", (phone) => {
    expect(getDialableNumber(phone)).toBeNull();
  });
});
