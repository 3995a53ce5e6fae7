import { useCallback, useEffect, useRef, useState } from "react";
import { playHaptic } from "@/src/utils/play-haptic";
import { createScanFilter, SCAN_TICK_MS } from "@/src/utils/scanner/create-scan-filter";

export interface ScanOptions {
  /** Keeps scanning after the first barcode. */
  continuous?: boolean;
  /** Receives the digits as read. Returns false for a barcode that matches nothing. */
  onScan: (barcode: string) => boolean | void;
  onClose: () => void;
}

/** Returns a stable handler that turns the camera's stream of readings into single scans. */
export function useScanHandler(options: ScanOptions): (barcode: string) => void {
  const [{ isNewScan, recordTick }] = useState(createScanFilter);
  const isFinished = useRef(false);
  const latestOptions = useRef(options);
  useEffect(() => {
    latestOptions.current = options;
  });

  // Not setInterval: React Native queues its missed calls, which then all run after a stall.
  useEffect(() => {
    let timer = setTimeout(function handleTick() {
      recordTick();
      timer = setTimeout(handleTick, SCAN_TICK_MS);
    }, SCAN_TICK_MS);
    return () => clearTimeout(timer);
  }, [recordTick]);

  return useCallback(
    (barcode) => {
      if (isFinished.current || !isNewScan(barcode)) return;
      const { continuous, onScan, onClose } = latestOptions.current;
      playHaptic(onScan(barcode) === false ? "error" : "success");
      if (continuous) return;
      // More readings may arrive before the camera unmounts.
      isFinished.current = true;
      onClose();
    },
    [isNewScan],
  );
}
