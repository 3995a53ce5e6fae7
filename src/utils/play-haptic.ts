import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

const IOS_TAP_PLAYERS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
};

// On Android the calls above run the motor for 50 ms. These two effects exist on every API level.
const ANDROID_TAP_PLAYERS = {
  light: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key),
  selection: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick),
};

const HAPTIC_PLAYERS = {
  ...(Platform.OS === "android" ? ANDROID_TAP_PLAYERS : IOS_TAP_PLAYERS),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticKind = keyof typeof HAPTIC_PLAYERS;

export function playHaptic(kind: HapticKind): void {
  void HAPTIC_PLAYERS[kind]();
}
