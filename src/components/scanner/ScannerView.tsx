import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { PillButton } from "@/src/components/ui/PillButton";
import { useServices } from "@/src/context/ServicesContext";
import { useCameraPermission } from "@/src/hooks/scanner/use-camera-permission";
import { useScanHandler, type ScanOptions } from "@/src/hooks/scanner/use-scan-handler";
import { ScannerCamera } from "./ScannerCamera";

/** The camera, or the reason why it cannot be shown. */
export function ScannerView(options: ScanOptions) {
  const { t } = useTranslation();
  const { links } = useServices();
  const permission = useCameraPermission();
  const handleReading = useScanHandler(options);

  if (permission === "pending") return null;
  if (permission === "denied") {
    return (
      <ScrollView contentContainerStyle={styles.refusal}>
        <EmptyView
          icon="camera-outline"
          title={t("scanner.denied.title")}
          message={t("scanner.denied.message")}
          testID="scanner-denied"
        />
        <PillButton
          label={t("common.openSettings")}
          icon="settings-outline"
          onPress={() => void links.openAppSettings()}
          testID="scanner-settings"
        />
      </ScrollView>
    );
  }
  const hint = t(options.continuous ? "scanner.continuousHint" : "scanner.hint");
  return <ScannerCamera hint={hint} onReading={handleReading} />;
}

const styles = StyleSheet.create({ refusal: { flexGrow: 1 } });
