import { expect, test } from "vitest";
import { parseReleaseApiUrl } from "@/src/launch/api-url";

test.each([
  ["https://api.dawnstand.example", "https://api.dawnstand.example"],
  ["https://dawnstand.example:8443/api/", "https://dawnstand.example:8443/api"],
])("accepts %s", (setting, expected) => {
  expect(parseReleaseApiUrl(setting)).toBe(expected);
});

test.each([undefined, "", "https://", "api.dawnstand.example", "http://localhost:3000"])(
  "refuses %j and names the setting",
  (setting) => {
    expect(() => parseReleaseApiUrl(setting)).toThrow("EXPO_PUBLIC_API_URL");
  },
);
