import * as Haptics from "expo-haptics";
import { Platform } from "react-native";
import { playHaptic } from "@/src/utils/play-haptic";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

test("a tap plays the platform's own effect only", () => {
  playHaptic("light");

  expect([Haptics.impactAsync.mock.calls, Haptics.performAndroidHapticsAsync.mock.calls]).toEqual(
    Platform.select({ ios: [[["light"]], []], android: [[], [["virtual-key"]]] }),
  );
});
