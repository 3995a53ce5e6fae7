jest.mock("@/src/launch/launch-app", () => ({ launchApp: jest.fn() }));

test("the release entry refuses an HTTP address", () => {
  process.env.EXPO_PUBLIC_API_URL = "http://api.dawnstand.example";

  expect(() => require("@/index")).toThrow("must be an https:// URL");
});
