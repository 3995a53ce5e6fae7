import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyView } from "@/src/components/EmptyView";
import { AppearanceProvider } from "./AppearanceProvider";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { StandaloneScreen } from "./StandaloneScreen";

/** Replaces the root layout, providers included. The store, and so the outbox, stays mounted. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <KeyboardProvider>
      <AppearanceProvider>
        <StandaloneScreen>
          <EmptyView
            icon="bandage-outline"
            title={t("common.crash.title")}
            message={t("common.crash.message")}
            action={{ label: t("common.crash.action"), onPress: () => void retry() }}
            testID="crash-screen"
          />
        </StandaloneScreen>
      </AppearanceProvider>
    </KeyboardProvider>
  );
}
