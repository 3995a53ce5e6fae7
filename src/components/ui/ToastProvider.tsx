import { useCallback, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastContext, type ToastOptions } from "@/src/context/ToastContext";
import { useAnnouncement } from "@/src/hooks/ui/use-announcement";
import { useSlideIn } from "@/src/hooks/ui/use-slide-in";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import type { Tone } from "@/src/theme";
import { playHaptic, type HapticKind } from "@/src/utils/play-haptic";
import { FixedRegion } from "./FixedRegion";
import { Notice } from "./Notice";
import { RoundButton } from "./RoundButton";

const DURATION_MS = 3500;
const PRESSABLE_DURATION_MS = 8000;
const HAPTICS_BY_TONE: Record<Tone, HapticKind> = {
  amber: "warning",
  blue: "light",
  green: "success",
  red: "error",
  grey: "light",
};

type Props = {
  /** A change of this value dismisses the toast. */
  resetKey?: string;
  children: ReactNode;
};

/** Shows one toast at a time, below the header: clear of Back, a footer and the keyboard. */
export function ToastProvider({ resetKey, children }: Props) {
  const { t } = useTranslation();
  const { space } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const slideIn = useSlideIn(-space.xl);
  const [toast, setToast] = useState<(ToastOptions & { tone: Tone }) | null>(null);
  const [previousResetKey, setPreviousResetKey] = useState(resetKey);
  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey);
    setToast(null);
  }
  // A red Notice announces itself.
  useAnnouncement(toast?.tone === "red" ? null : toast?.message);

  const showToast = useCallback(({ tone = "green", ...options }: ToastOptions) => {
    playHaptic(HAPTICS_BY_TONE[tone]);
    setToast({ ...options, tone });
  }, []);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.onPress ? PRESSABLE_DURATION_MS : DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function handlePress() {
    setToast(null);
    toast?.onPress?.();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          style={[styles.toast, { top: insets.top }, !toast.onPress && styles.inert, slideIn]}
        >
          <FixedRegion>
            <Notice
              tone={toast.tone}
              text={toast.message}
              onPress={toast.onPress && handlePress}
              style={styles.notice}
              testID="toast"
            />
          </FixedRegion>
          {toast.onPress && (
            <RoundButton icon="close" label={t("common.dismiss")} onPress={() => setToast(null)} />
          )}
        </Animated.View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ shadow, size, space }) => ({
  toast: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    marginTop: size.header,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
  },
  inert: { pointerEvents: "none" },
  notice: { flex: 1, minHeight: size.toggle, boxShadow: shadow.raised },
}));
