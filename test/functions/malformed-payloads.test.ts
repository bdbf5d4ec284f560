import { CALLABLE_NAMES, RefusalError } from '@tallybay/domain';
import * as fc from 'fast-check';

import { createCallablePayload } from '../support/callable-fixture';
import { createWarehouse } from '../support/factories';

const BOUNDARY_VALUES = [
  ...[undefined, null, true, [], {}, [null], [[1]], 0, -1, 1e-9, 1e308, NaN],
  ...[
    '',
    ' ',
    'a/b',
    '..',
    '__id__',
    '__proto__',
    'constructor',
    '\ud800',
    '\0',
    ']C1',
    'x'.repeat(5000),
  ],
  ...['0000-01-01T00:00:00Z', '2999-12-31T23:59:59-23:59', '2026-02-30', '2999-12-31', 'Mars+03'],
  '00000000-0000-4000-8000-000000000000',
];

/** Lists copies of `value` in which one field, at any depth, is replaced. */
function listMutations(value, replacements) {
  if (typeof value !== 'object' || value === null) return replacements;
  const fieldMutations = Object.keys(value).flatMap((key) =>
    listMutations(value[key], replacements).map((mutation) =>
      Object.assign(structuredClone(value), { [key]: mutation }),
    ),
  );
  return [...replacements, ...fieldMutations];
}

test.each(CALLABLE_NAMES)('%s answers malformed payloads with refusals only', async (name) => {
  const team = await createWarehouse();
  const validPayload = await createCallablePayload(team, name);
  const randomValues = fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 42, numRuns: 10 });
  const errors = [];
  for (const payload of listMutations(validPayload, [...BOUNDARY_VALUES, ...randomValues])) {
    await team.owner.call(name, payload).catch((error) => errors.push({ payload, error }));
  }
  expect(errors.length).toBeGreaterThan(0);
  expect(errors.filter(({ error }) => !(error instanceof RefusalError))).toEqual([]);
});
