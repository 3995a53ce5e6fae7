import { useNavigationContainerRef, type ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { useServices } from "@/src/context/ServicesContext";
import { useLocale } from "@/src/hooks/use-locale";
import { i18n } from "@/src/i18n";
import { AppearanceProvider } from "./AppearanceProvider";
import { StandaloneScreen } from "./StandaloneScreen";

/** Replaces the root layout, providers included. The store, and so the outbox, stays mounted. */
export function CrashScreen({ error }: ErrorBoundaryProps) {
  const { logger } = useServices();
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    logger.logError("Failed to render a screen.", error);
  }, [error, logger]);

  // The boundary's `retry` would reopen a linked screen that failed in the app's first render.
  function resetNavigation() {
    const routes = navigation.getRootState().routes.map(({ name }) => ({ name }));
    navigation.resetRoot({ routes });
  }

  // A crash in the first render precedes the effect that applies the language.
  const t = i18n.getFixedT(useLocale().locale);
  return (
    <KeyboardProvider>
      <AppearanceProvider>
        <StandaloneScreen>
          <EmptyView
            icon="bandage-outline"
            title={t("common.crash.title")}
            message={t("common.crash.message")}
            action={{ label: t("common.crash.action"), onPress: resetNavigation }}
            testID="crash-screen"
          />
        </StandaloneScreen>
      </AppearanceProvider>
    </KeyboardProvider>
  );
}
