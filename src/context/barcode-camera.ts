import type { Point } from "@/src/utils/scanner/is-inside-frame";

export interface BarcodeReading {
  barcode: string;
  /** Relative to the camera's view. Null when the decoder reports no position. */
  center: Point | null;
}

/** The camera fills its parent, and reports a barcode for as long as it is anywhere in the image. */
export interface BarcodeCameraProps {
  isTorchOn: boolean;
  onReading: (reading: BarcodeReading) => void;
  onFailure: () => void;
}
