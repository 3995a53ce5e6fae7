import type { BarcodeCameraProps } from "@/src/context/barcode-camera";
import { BarcodeCamera } from "@/src/device/BarcodeCamera";

/** Drops each position: expo-camera's browser decoder scales it by the wrong dimensions. */
export function WebcamBarcodeCamera({ onReading, ...props }: BarcodeCameraProps) {
  return (
    <BarcodeCamera {...props} onReading={({ barcode }) => onReading({ barcode, center: null })} />
  );
}
