import { getBarcodeKey, queries } from '@tallybay/domain';

import { combineUnsubscribes, type Unsubscribe } from '@/utils/async';

import type { AccountScope } from '../storage-keys';
import { createReplica } from './replica';

export const productReplica = createReplica({
  collection: 'products',
  fields: ['id', 'name', 'barcode', 'unit', 'price', 'stock', 'archived', 'wasReceived'],
  pageSize: 500,
  getLookupKey: ({ barcode }) => barcode && getBarcodeKey(barcode),
});

export const supplierReplica = createReplica({
  collection: 'suppliers',
  fields: ['id', 'teamId', 'name', 'taxId', 'phone'],
  pageSize: 500,
});

export const openOrderReplica = createReplica({
  collection: 'orders',
  fields: [
    'id',
    'supplierId',
    'number',
    'date',
    'status',
    'lines',
    'total',
    'received',
    'wasDelivered',
    'isClosedShort',
  ],
  // 15 orders of 500 lines stay below Android's limit of about 2 MB per stored value.
  pageSize: 15,
  subset: {
    query: queries.selectOrdersByStatus(['open', 'partial']),
    includes: ({ status }) => status !== 'closed',
  },
});

export function startReplicas(scope: AccountScope): Unsubscribe {
  return combineUnsubscribes(
    ...[supplierReplica, openOrderReplica, productReplica].map((replica) =>
      replica.startSync(scope),
    ),
  );
}
