import { configure, render } from "@testing-library/react-native";
import { AppRegistry } from "react-native";

configure({ asyncUtilTimeout: 30_000 });

jest.mock("@/src/launch/route-modules", () => require("./route-modules"));

/** Runs an entry through `importEntry`, and renders the root component that it registers. */
export function renderEntry(importEntry: () => unknown) {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  importEntry();
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === "main");
  const Root = getRootComponent();
  return render(<Root />);
}
