import { prepareZXingModule } from "barcode-detector";
import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm";

/**
 * Points expo-camera's browser decoder at a local file instead of a CDN. The file is fetched at
 * launch, so that scanning works offline as it does on a phone.
 */
export async function loadBarcodeDecoder(): Promise<void> {
  await prepareZXingModule({ overrides: { locateFile: () => decoderUrl }, fireImmediately: true });
}
