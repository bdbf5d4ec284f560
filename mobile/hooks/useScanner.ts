import {
  LIMITS,
  createScanFilter,
  extractBarcode,
  getBarcodeKey,
  listLookupKeys,
  type ProductSummary,
  type ScanSource,
} from '@tallybay/domain';
import { useState } from 'react';

import { findLocalProduct, findRemoteProduct } from '@/store/catalogue/product-lookup';

import { useLatestCallback } from './useLatestCallback';

export type ScanEvent =
  | { kind: 'found'; product: ProductSummary }
  | { kind: 'unknown'; barcode: string }
  | { kind: 'repeated'; source: ScanSource }
  | { kind: 'tooLong' };

export type ScanHandler = (scannedText: string, source: ScanSource) => void;

/**
 * Returns the one handler for the camera and the keyboard. Its identity is stable, because the
 * browser's camera keeps the first handler that it is given.
 */
export function useScanner(onEvent: (event: ScanEvent) => void): ScanHandler {
  const [isCounted] = useState(createScanFilter);
  const emitEvent = useLatestCallback(onEvent);

  return useLatestCallback(async (scannedText, source) => {
    const barcode = extractBarcode(scannedText);
    if (barcode === '') return;
    if (!isCounted(getBarcodeKey(scannedText), source, performance.now()))
      return emitEvent({ kind: 'repeated', source });
    if (barcode.length > LIMITS.barcodeLength) return emitEvent({ kind: 'tooLong' });

    const lookupKeys = listLookupKeys(scannedText);
    const product = findLocalProduct(lookupKeys) ?? (await findRemoteProduct(lookupKeys));
    emitEvent(product ? { kind: 'found', product } : { kind: 'unknown', barcode });
  });
}
