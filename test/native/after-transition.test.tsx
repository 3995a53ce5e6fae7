import { act, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { AfterTransition, TRANSITION_TIMEOUT_MS } from "@/src/components/ui/AfterTransition";

const mockNavigation = { addListener: jest.fn(() => () => {}) };

jest.mock("expo-router", () => ({
  useNavigation: () => mockNavigation,
  useFocusEffect: (effect) => require("react").useEffect(effect, [effect]),
}));
jest.useFakeTimers();

beforeEach(() => {
  render(
    <AfterTransition>
      <View testID="modal" />
    </AfterTransition>,
  );
});

test("renders nothing during the transition", () => {
  expect(screen.queryByTestId("modal")).toBeNull();
});

test("renders its children when the transition ends", () => {
  const [, handleTransitionEnd] = mockNavigation.addListener.mock.lastCall;

  act(() => handleTransitionEnd({ data: { closing: false } }));

  expect(screen.getByTestId("modal")).toBeOnTheScreen();
});

test("renders its children when it was mounted too late for the event", () => {
  act(() => jest.advanceTimersByTime(TRANSITION_TIMEOUT_MS));

  expect(screen.getByTestId("modal")).toBeOnTheScreen();
});
