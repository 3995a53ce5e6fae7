import { CameraView, type BarcodeSettings } from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";
import { Platform, StyleSheet } from "react-native";
import type { BarcodeCameraProps } from "@/src/context/barcode-camera";
import type { Point } from "@/src/utils/scanner/is-inside-frame";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["ean13", "upc_a", "upc_e"] };

/**
 * A Pro iPhone cannot focus under about 20 cm, and a magnified image makes the vendor hold it
 * farther away. iOS raises the lens's maximum factor to this power: 1.4 for 16, and 1.8 for 128.
 */
const IOS_ZOOM = 0.12;

function getCenter(corners: Point[]): Point | null {
  if (corners.length === 0) return null;
  const getMean = (axis: keyof Point) =>
    corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length;
  return { x: getMean("x"), y: getMean("y") };
}

export function BarcodeCamera({ isTorchOn, onReading, onFailure }: BarcodeCameraProps) {
  // Releasing the lock rejects on Android once the activity is destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <CameraView
      facing="back"
      zoom={Platform.select({ ios: IOS_ZOOM })}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data, cornerPoints }) =>
        onReading({ barcode: data, center: getCenter(cornerPoints) })
      }
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
