import { getBarcodeKey, queries, type ProductSummary } from '@tallybay/domain';
import { onlineManager } from '@tanstack/react-query';

import { applyTimeout } from '@/utils/async';
import { logBackgroundError } from '@/utils/errors';

import { productReplica } from './replicas';
import { filterEntries, type OutboxEntry } from '../outbox/outbox-entry';
import { getOutboxEntries } from '../outbox/outbox.store';

const SERVER_LOOKUP_TIMEOUT_MS = 1000;

/** Returns the products as they will be once the outbox's creations and barcodes are sent. */
export function selectPendingProducts(
  entries: readonly OutboxEntry[],
  replicatedProducts: ReadonlyMap<string, ProductSummary>,
): Map<string, ProductSummary> {
  const products = new Map<string, ProductSummary>();
  for (const entry of filterEntries(entries, 'saveProduct', 'assignBarcode')) {
    const { productId: id, barcode = null } = entry.payload;
    const knownProduct = products.get(id) ?? replicatedProducts.get(id);
    if (entry.name === 'assignBarcode') {
      if (knownProduct && !entry.refusal) products.set(id, { ...knownProduct, barcode });
    } else if (!knownProduct && entry.refusal?.code !== 'barcode_taken') {
      const { name, unit, price } = entry.payload;
      products.set(id, {
        id,
        name,
        barcode,
        unit,
        price,
        stock: 0,
        archived: false,
        wasReceived: false,
      });
    }
  }
  return products;
}

export function findLocalProduct(lookupKeys: string[]): ProductSummary | undefined {
  const findPendingProduct = (key: string): ProductSummary | undefined =>
    [
      ...selectPendingProducts(
        getOutboxEntries(),
        productReplica.useStore.getState().records,
      ).values(),
    ].find(({ barcode }) => barcode && getBarcodeKey(barcode) === key);
  return lookupKeys
    .map((key) => productReplica.findByLookupKey(key) ?? findPendingProduct(key))
    .find(Boolean);
}

/** For a code that the local copy lacks, because the copy is still loading or is out of date. */
export async function findRemoteProduct(lookupKeys: string[]): Promise<ProductSummary | undefined> {
  await productReplica.waitUntilRestored();
  if (onlineManager.isOnline() && !findLocalProduct(lookupKeys)) {
    const lookup = productReplica.fetchByQuery(queries.selectProductsByBarcodeKeys(lookupKeys));
    await applyTimeout(lookup, SERVER_LOOKUP_TIMEOUT_MS).catch(logBackgroundError);
  }
  return findLocalProduct(lookupKeys);
}
