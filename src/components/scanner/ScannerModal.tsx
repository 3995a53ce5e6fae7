import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FixedRegion } from "@/src/components/ui/FixedRegion";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { Typography } from "@/src/components/ui/Typography";
import { ThemeContext } from "@/src/context/ThemeContext";
import type { ScanOptions } from "@/src/hooks/scanner/use-scan-handler";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { nightTheme } from "@/src/theme";
import { ScannerView } from "./ScannerView";

type Props = ScanOptions & {
  visible: boolean;
  title?: string;
  /** Shown under the camera, such as the result of the last scan. */
  children?: ReactNode;
};

/** A full-screen barcode scanner, always in the night theme. */
export function ScannerModal({ visible, title, children, ...scanOptions }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  const { onClose } = scanOptions;
  return (
    <FixedRegion>
      <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
        <StatusBar style="light" />
        <ThemeContext value={nightTheme}>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
          >
            <View style={styles.content}>
              <View style={styles.header}>
                <Typography role="heading" variant="heading" numberOfLines={2} style={styles.fill}>
                  {title ?? t("scanner.title")}
                </Typography>
                <RoundButton
                  icon="close"
                  label={t("common.close")}
                  onPress={onClose}
                  testID="scanner-close"
                />
              </View>
              <View style={styles.fill}>
                <ScannerView {...scanOptions} />
              </View>
              {children}
            </View>
          </View>
        </ThemeContext>
      </Modal>
    </FixedRegion>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  screen: { flex: 1, backgroundColor: nightTheme.color.paper },
  content: { flex: 1, gap: space.md, padding: space.lg },
  header: { flexDirection: "row", alignItems: "center", gap: space.md },
  fill: { flex: 1 },
}));
