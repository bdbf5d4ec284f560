import {
  searchRecords,
  sortByName,
  type Order,
  type ProductSummary,
  type Supplier,
} from '@tallybay/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import { selectPendingProducts } from '@/store/catalogue/product-lookup';
import type { Replica } from '@/store/catalogue/replica';
import { openOrderReplica, productReplica, supplierReplica } from '@/store/catalogue/replicas';
import { filterEntries } from '@/store/outbox/outbox-entry';
import { useOutboxStore } from '@/store/outbox/outbox.store';

import { useDebouncedValue } from '../useDebouncedValue';
import { useLoadError, type Loadable } from './loadable';
import { useRecord } from './useTeamQuery';

function useReplicaSource<Stored, Item>(replica: Replica<Stored>, items: Item[]): Loadable<Item[]> {
  const { updatedAt, error } = replica.useStore();
  const hasLoaded = updatedAt !== null || items.length > 0;
  return {
    data: hasLoaded ? items : undefined,
    updatedAt,
    error: useLoadError(error),
    refresh: replica.retrySync,
  };
}

function usePendingProducts(): ReadonlyMap<string, ProductSummary> {
  const records = productReplica.useStore((state) => state.records);
  const productEntries = useOutboxStore(
    useShallow(({ entries }) => filterEntries(entries, 'saveProduct', 'assignBarcode')),
  );
  return useMemo(() => selectPendingProducts(productEntries, records), [productEntries, records]);
}

export function useProduct(productId: string): ProductSummary | undefined {
  const replicatedProduct = productReplica.useStore(({ records }) => records.get(productId));
  return usePendingProducts().get(productId) ?? replicatedProduct;
}

const PRODUCT_FILTERS = {
  active: (product: ProductSummary) => !product.archived,
  archived: (product: ProductSummary) => product.archived,
  withoutBarcode: (product: ProductSummary) => !product.archived && product.barcode === null,
};

export type ProductFilter = keyof typeof PRODUCT_FILTERS;

// Sorting dominates the cost of opening a product list, so it is done once per catalogue version.
const sortedProductsCache = new WeakMap<object, ProductSummary[]>();

function getSortedProducts(records: ReadonlyMap<string, ProductSummary>): ProductSummary[] {
  const sortedProducts = sortedProductsCache.get(records) ?? sortByName(records.values());
  sortedProductsCache.set(records, sortedProducts);
  return sortedProducts;
}

/** Products that are not sent yet come first. */
export function useProductSearch(
  searchText: string,
  filter: ProductFilter,
): Loadable<ProductSummary[]> {
  const records = productReplica.useStore((state) => state.records);
  const pendingProducts = usePendingProducts();
  const debouncedSearchText = useDebouncedValue(searchText);
  const sortedProducts = useMemo(
    () =>
      [
        ...pendingProducts.values(),
        ...getSortedProducts(records).filter(({ id }) => !pendingProducts.has(id)),
      ].filter(PRODUCT_FILTERS[filter]),
    [records, pendingProducts, filter],
  );
  const matches = useMemo(
    () => searchRecords(sortedProducts, debouncedSearchText),
    [sortedProducts, debouncedSearchText],
  );
  return useReplicaSource(productReplica, matches);
}

export function useCatalogueDownload(): { loadedCount: number; totalCount: number } | null {
  const { records, downloadTotal } = productReplica.useStore();
  return downloadTotal === null ? null : { loadedCount: records.size, totalCount: downloadTotal };
}

export function useSuppliers(searchText = ''): Loadable<Supplier[]> {
  const records = supplierReplica.useStore((state) => state.records);
  const matches = useMemo(
    () => searchRecords(sortByName(records.values()), searchText),
    [records, searchText],
  );
  return useReplicaSource(supplierReplica, matches);
}

export function useSupplier(supplierId: string): Supplier | undefined {
  return supplierReplica.useStore(({ records }) => records.get(supplierId));
}

/** Open and partly received orders, newest first. */
export function useOpenOrders(): Order[] {
  const records = openOrderReplica.useStore((state) => state.records);
  return useMemo(
    () =>
      [...records.values()].sort((left, right) => Date.parse(right.date) - Date.parse(left.date)),
    [records],
  );
}

/** A closed order is not replicated, so it comes from the server. */
export function useOrder(orderId: string | null): Loadable<Order | null> {
  const openOrder = openOrderReplica.useStore(({ records }) => records.get(orderId ?? ''));
  const serverOrder = useRecord('orders', orderId ?? '', {
    enabled: orderId !== null && !openOrder,
  });
  if (orderId === null) return { data: null };
  return openOrder ? { data: openOrder } : serverOrder;
}
