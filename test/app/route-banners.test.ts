import { describe, expect, it } from "vitest";
import { isRouteBanner } from "@/src/utils/route/is-route-banner";

const clock = { now: new Date("2027-01-07T05:00:00Z"), timeZone: "Europe/Madrid" };

describe("isRouteBanner", () => {
  it.each([
    ["delivery", "2027-01-07T04:00:00Z", true],
    ["delivery", "2027-01-04T05:00:00Z", true],
    ["delivery", "2027-01-04T04:59:59Z", false],
    ["product", "2027-01-07T04:00:00Z", false],
  ])("for %s news published at %s is %s", (topic, publishedAt, expected) => {
    expect(isRouteBanner({ topic, published_at: publishedAt }, clock)).toBe(expected);
  });
});
