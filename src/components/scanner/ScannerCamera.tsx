import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { Typography } from "@/src/components/ui/Typography";
import type { BarcodeReading } from "@/src/context/barcode-camera";
import { useServices } from "@/src/context/ServicesContext";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { isInsideFrame } from "@/src/utils/scanner/is-inside-frame";

type Props = { hint: string; onReading: (barcode: string) => void };

export function ScannerCamera({ hint, onReading }: Props) {
  const { t } = useTranslation();
  const { BarcodeCamera } = useServices();
  const styles = useStyles();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 0, height: 0 });

  // The camera also reads the titles that lie next to the one in the frame.
  function handleReading({ barcode, center }: BarcodeReading) {
    if (center === null || isInsideFrame(center, frame)) onReading(barcode);
  }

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
      <BarcodeCamera
        isTorchOn={isTorchOn}
        onReading={handleReading}
        onFailure={() => setHasFailed(true)}
      />
      <Typography variant="label" align="center" style={styles.hint}>
        {hint}
      </Typography>
      <View
        onLayout={(event) => setFrame(event.nativeEvent.layout)}
        style={styles.frame}
        testID="scanner-frame"
      />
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
