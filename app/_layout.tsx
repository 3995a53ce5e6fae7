import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SyncAlerts } from "@/src/components/outbox/SyncAlerts";
import { WriteAlerts } from "@/src/components/requests/WriteAlerts";
import { AppearanceProvider } from "@/src/components/shell/AppearanceProvider";
import { ClockProvider } from "@/src/components/shell/ClockProvider";
import { LocalizationProvider } from "@/src/components/shell/LocalizationProvider";
import { UpdateScreen } from "@/src/components/shell/UpdateScreen";
import { ToastProvider } from "@/src/components/ui/ToastProvider";
import { useAppFonts } from "@/src/hooks/shell/use-app-fonts";
import { useStackOptions } from "@/src/hooks/shell/use-stack-options";
import { selectIsUpdateRequired } from "@/src/store/app-update";
import { useAppSelector } from "@/src/store/hooks";
import { selectSessionStatus } from "@/src/store/session/slice";

export { CrashScreen as ErrorBoundary } from "@/src/components/shell/CrashScreen";

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const areFontsReady = useAppFonts();
  const sessionStatus = useAppSelector(selectSessionStatus);
  const isUpdateRequired = useAppSelector(selectIsUpdateRequired);
  const stackOptions = useStackOptions();
  const isReady = areFontsReady && sessionStatus !== "restoring";
  const isSignedIn = sessionStatus === "signed_in";

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppearanceProvider>
          <ClockProvider>
            <LocalizationProvider>
              <ToastProvider resetKey={sessionStatus}>
                {/* Subscribes before the screens, so that a screen's own toast replaces its one. */}
                <WriteAlerts />
                {/* An outdated app can still sign in, since its outbox needs a session. */}
                {isSignedIn && isUpdateRequired ? (
                  <UpdateScreen />
                ) : (
                  <Stack screenOptions={stackOptions}>
                    <Stack.Protected guard={isSignedIn}>
                      <Stack.Screen name="(tabs)" />
                    </Stack.Protected>
                    <Stack.Protected guard={!isSignedIn}>
                      <Stack.Screen name="(auth)" />
                    </Stack.Protected>
                  </Stack>
                )}
                <SyncAlerts />
              </ToastProvider>
            </LocalizationProvider>
          </ClockProvider>
        </AppearanceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
