import type { CollectionName } from '../collections';

export type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';
export type QueryFilter = readonly [field: string, operator: FilterOperator, value: unknown];
export type QueryOrder = readonly [field: string, direction: 'asc' | 'desc'];

/**
 * A Firestore query as data. Its fields and operators must not depend on the builder's arguments,
 * because the index test derives the required composite indexes from them.
 */
export interface QuerySpec<Name extends CollectionName = CollectionName> {
  collection: Name;
  filters: readonly QueryFilter[];
  orders: readonly QueryOrder[];
}

export function defineQuery<Name extends CollectionName>(
  collection: Name,
  filters: readonly QueryFilter[],
  ...orders: QueryOrder[]
): QuerySpec<Name> {
  return { collection, filters, orders };
}
