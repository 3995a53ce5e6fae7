import { screen } from "@testing-library/react-native";
import { renderEntry } from "./support/render-entry";

test("the release entry renders sign-in with the phone's adapters", async () => {
  process.env.EXPO_PUBLIC_API_URL = "https://api.dawnstand.example";

  renderEntry(() => require("@/index"));

  expect(await screen.findByTestId("sign-in-email")).toBeOnTheScreen();
  expect(screen.getByTestId("sign-in-passkey")).toBeOnTheScreen();
});

test("the release entry refuses an HTTP address", () => {
  process.env.EXPO_PUBLIC_API_URL = "http://api.dawnstand.example";

  expect(() => jest.isolateModules(() => require("@/index"))).toThrow("must be an https:// URL");
});
