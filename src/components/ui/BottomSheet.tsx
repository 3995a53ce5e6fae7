import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MaxFontScaleContext } from "@/src/context/MaxFontScaleContext";
import { useSlideIn } from "@/src/hooks/ui/use-slide-in";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import { RoundButton } from "./RoundButton";
import { Typography } from "./Typography";

type Props = {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  testID?: string;
};

export function BottomSheet({ isOpen, title, onClose, children, testID }: Props) {
  const { t } = useTranslation();
  const { maxFontScale, space } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const slideIn = useSlideIn(space.xxxl);
  if (!isOpen) return null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }, slideIn]}
          testID={testID}
        >
          {/* A sheet that a footer opens would otherwise inherit the footer's limit. */}
          <MaxFontScaleContext value={maxFontScale}>
            <View style={styles.header}>
              <Typography role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                {title}
              </Typography>

              <RoundButton
                icon="close"
                label={t("common.close")}
                onPress={onClose}
                testID="sheet-close"
              />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </MaxFontScaleContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ color, corner, space }) => ({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: color.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
    backgroundColor: color.paper,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.xs,
  },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
}));
