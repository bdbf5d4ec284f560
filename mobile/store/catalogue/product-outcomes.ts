import { replaceLineProduct } from '@tallybay/domain';

import { filterEntries, type OutboxEntry, type Refusal } from '../outbox/outbox-entry';
import { getOutboxEntries, putEntry, removeEntry } from '../outbox/outbox.store';

const mergedProductIds = new Map<string, string>();

/** Follows a merge, for a line that was outside any draft when it happened. */
export function resolveProductId(productId: string): string {
  return mergedProductIds.get(productId) ?? productId;
}

/** If another phone created the same barcode first, moves this phone's lines to that product. */
export function settleProductRefusal(entry: OutboxEntry<'saveProduct'>, refusal: Refusal): void {
  const { productId: existingProductId, unit: existingUnit } = refusal.details;
  if (refusal.code === 'barcode_taken' && existingProductId) {
    mergedProductIds.set(entry.payload.productId, existingProductId);
    // A save waits for its new products, so any save with this product is still unattempted.
    for (const save of filterEntries(getOutboxEntries(), 'saveDraft').filter(
      ({ isAttempted }) => !isAttempted,
    )) {
      const lines = replaceLineProduct(
        save.payload.lines,
        entry.payload.productId,
        existingProductId,
      );
      void putEntry({ ...save, payload: { ...save.payload, lines } });
    }
  }
  // With another unit the quantities may be wrong, so the entry stays as a notice.
  if (existingUnit === entry.payload.unit) removeEntry(entry);
  else void putEntry({ ...entry, refusal });
}
