import { CALLABLE_NAMES, RefusalError } from '@tallybay/domain';
import * as fc from 'fast-check';

import { createCallablePayload } from '../support/callable-fixture';
import { createUser, createWarehouse } from '../support/factories';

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
  const randomValues = fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 42, numRuns: 10 });
  const errors = [];
  async function createAttempts() {
    const team = await createWarehouse();
    const validPayload = await createCallablePayload(team, name);
    const user = ['createTeam', 'joinWithCode'].includes(name) ? await createUser() : team.owner;
    return [user, listMutations(validPayload, [...BOUNDARY_VALUES, ...randomValues])];
  }

  let [caller, payloads] = await createAttempts();
  for (const index of payloads.keys()) {
    const payload = payloads[index];
    try {
      await caller.call(name, payload);
      // After a success, the next payload would be answered as a repeat and not reach a write.
      [caller, payloads] = await createAttempts();
    } catch (error) {
      errors.push({ payload, error });
    }
  }
  expect(errors.length).toBeGreaterThan(0);
  expect(errors.filter(({ error }) => !(error instanceof RefusalError))).toEqual([]);
});
