import { randomUUID } from 'node:crypto';

import { createTeam } from '../support/factories';
import { callOverHttp, fetchIdToken } from '../support/server';

const createTap = (kind) => ({ clientId: randomUUID(), kind, at: new Date().toISOString() });

let idToken;
beforeEach(async () => {
  idToken = await fetchIdToken((await createTeam()).owner);
});

test('a success is { ok: true }', async () => {
  expect(await callOverHttp('syncShiftTap', createTap('start'), idToken)).toEqual({
    result: { ok: true },
  });
});

test('a refusal carries its code in details', async () => {
  const { error } = await callOverHttp('syncShiftTap', createTap('end'), idToken);
  expect(error).toMatchObject({
    status: 'FAILED_PRECONDITION',
    details: { code: 'no_open_shift' },
  });
});

test('an invalid payload is refused with the name of the field', async () => {
  const { error } = await callOverHttp('syncShiftTap', createTap('pause'), idToken);
  expect(error).toMatchObject({
    status: 'INVALID_ARGUMENT',
    details: { code: 'invalid_input', field: 'kind' },
  });
});

test('a request without a token is refused as signed out', async () => {
  const { error } = await callOverHttp('syncShiftTap', createTap('start'));
  expect(error).toMatchObject({ status: 'UNAUTHENTICATED', details: { code: 'signed_out' } });
});
