import { CameraView, type BarcodeSettings } from "expo-camera";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { Typography } from "@/src/components/ui/Typography";
import { createThemedStyles } from "@/src/hooks/use-theme";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["ean13", "upc_a", "upc_e"] };

type Props = { hint: string; onReading: (barcode: string) => void };

export function ScannerCamera({ hint, onReading }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyView
        icon="camera-outline"
        title={t("scanner.failed.title")}
        message={t("scanner.failed.message")}
        action={{ label: t("common.retry"), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View style={styles.preview} testID="scanner-camera">
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={BARCODE_SETTINGS}
        onBarcodeScanned={({ data }) => onReading(data)}
        onMountError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      <Typography variant="label" align="center" style={styles.hint}>
        {hint}
      </Typography>
      <View style={styles.frame} />
      <Touchable
        aria-label={t(isTorchOn ? "scanner.torchOff" : "scanner.torchOn")}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torch, isTorchOn && styles.torchOn]}
        testID="scanner-torch"
      >
        <Icon
          name={isTorchOn ? "flashlight" : "flashlight-outline"}
          color={isTorchOn ? "onAccent" : "ink"}
          size="large"
        />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ color, corner, size, space }) => ({
  preview: {
    flex: 1,
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.lg,
    overflow: "hidden",
    backgroundColor: color.well,
  },
  hint: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.md,
    backgroundColor: color.paper,
  },
  frame: {
    alignSelf: "stretch",
    height: size.chart,
    flexShrink: 1,
    marginHorizontal: space.lg,
    borderRadius: corner.md,
    borderWidth: space.xs,
    borderColor: color.accent,
  },
  torch: {
    width: size.toggle,
    height: size.toggle,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    backgroundColor: color.paper,
  },
  torchOn: { backgroundColor: color.accent },
}));
