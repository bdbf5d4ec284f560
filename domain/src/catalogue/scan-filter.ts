export const DUPLICATE_SCAN_WINDOW_MS = 1500;

export type ScanSource = 'camera' | 'keyboard';
export type ScanFilter = (barcodeKey: string, source: ScanSource, nowMs: number) => boolean;

/**
 * Creates a predicate that tells whether a scan counts. A camera reports a visible code
 * continuously, so each detection restarts its window; a keyboard scan restarts it only if counted.
 */
export function createScanFilter(): ScanFilter {
  const windowStartByKey = new Map<string, number>();

  return (barcodeKey, source, nowMs) => {
    for (const [key, windowStartMs] of windowStartByKey) {
      if (nowMs - windowStartMs >= DUPLICATE_SCAN_WINDOW_MS) windowStartByKey.delete(key);
    }
    const isCounted = !windowStartByKey.has(barcodeKey);
    if (isCounted || source === 'camera') windowStartByKey.set(barcodeKey, nowMs);
    return isCounted;
  };
}
