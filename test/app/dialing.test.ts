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
  ])("dials %s as %s", (phone, expected) => {
    expect(getDialableNumber(phone)).toBe(expected);
  });

  it.each([null, "", "   ", "n/a", "-"])("treats %j as a missing number", (phone) => {
    expect(getDialableNumber(phone)).toBeNull();
  });
});
