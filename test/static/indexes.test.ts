import { queries } from '@tallybay/domain';

import indexFile from '../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];
const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

/** Returns the composite index that a query needs, or null if single-field indexes serve it. */
function getRequiredIndex({ collection, filters, orders }) {
  const fields = [
    ...filters
      .filter(([, operator]) => EQUALITY_OPERATORS.includes(operator))
      .map(([fieldPath, operator]) =>
        operator === 'array-contains'
          ? { fieldPath, arrayConfig: 'CONTAINS' }
          : { fieldPath, order: ORDERS.asc },
      ),
    ...orders.map(([fieldPath, direction]) => ({ fieldPath, order: ORDERS[direction] })),
  ];
  if (orders.length === 0 || fields.length === 1) return null;
  return { collectionGroup: collection, queryScope: 'COLLECTION', fields };
}

const namedSpecs = Object.entries(queries).map(([name, buildSpec]) => [name, buildSpec()]);
const compoundSpecs = namedSpecs.filter(([, spec]) => getRequiredIndex(spec));

test.each(compoundSpecs)('%s has its composite index', (_name, spec) => {
  expect(indexFile.indexes).toContainEqual(getRequiredIndex(spec));
});

test('every range filter is on an explicit sort field, so the derived index is complete', () => {
  const unsortedRangeFilters = namedSpecs.flatMap(([, { filters, orders }]) =>
    filters.filter(
      ([field, operator]) => !EQUALITY_OPERATORS.includes(operator) && field !== orders[0]?.[0],
    ),
  );
  expect(unsortedRangeFilters).toEqual([]);
});

test('every composite index is used by a query', () => {
  const requiredIndexes = compoundSpecs.map(([, spec]) => getRequiredIndex(spec));
  expect(requiredIndexes).toEqual(expect.arrayContaining(indexFile.indexes));
});

test('no query uses a field that is exempt from indexing', () => {
  const exemptFields = indexFile.fieldOverrides.map(
    ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
  );
  const queriedFields = namedSpecs.flatMap(([, spec]) =>
    [...spec.filters, ...spec.orders].map(([field]) => `${spec.collection}.${field}`),
  );
  expect(queriedFields.filter((field) => exemptFields.includes(field))).toEqual([]);
});
