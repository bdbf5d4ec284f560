import { HOUR_MS, MINUTE_MS, normalizePhone } from '@tallybay/domain';

import { expectRefusal } from '../support/expect-refusal';
import { createEmail, createUser } from '../support/factories';
import { auth, createCaller, db, sentMessages } from '../support/server';

const callSignedOut = createCaller(undefined);
const verifyCode = (request, now?) => callSignedOut('verifySignInCode', request, now);
const createWrongRequest = (request) => ({
  ...request,
  code: request.code === '000000' ? '000001' : '000000',
});
const decodeUserId = ({ token }) =>
  JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;

async function requestCode(recipient = { channel: 'email', to: createEmail() }, now?) {
  await callSignedOut('requestSignInCode', recipient, now);
  return { ...recipient, code: sentMessages.at(-1).text.match(/\d{6}/)[0] };
}

test('an emailed code creates a verified account', async () => {
  const request = await requestCode();
  expect(await auth.getUser(decodeUserId(await verifyCode(request)))).toMatchObject({
    email: request.to,
    emailVerified: true,
  });
});

test('two spellings of a phone number are one account', async () => {
  const first = await verifyCode(
    await requestCode({ channel: 'sms', to: normalizePhone('8 (912) 345-67-89', 'RU') }),
  );
  const second = await verifyCode(await requestCode({ channel: 'sms', to: '+7 912 3456789' }));
  expect(decodeUserId(second)).toBe(decodeUserId(first));
});

test('neither the code nor the address is stored', async () => {
  const { code, to } = await requestCode();
  const { docs } = await db.collection('signInCodes').get();
  const storedValues = docs.flatMap((document) => [document.id, ...Object.values(document.data())]);
  expect(storedValues.length).toBeGreaterThan(0);
  expect(storedValues).not.toContain(code);
  expect(storedValues).not.toContain(to);
});

test('a code works once', async () => {
  const request = await requestCode();
  await verifyCode(request);
  await expectRefusal(verifyCode(request), 'sign_in_code_invalid');
});

test('a code expires after 10 minutes', async () => {
  await expectRefusal(
    verifyCode(await requestCode(), Date.now() + 10 * MINUTE_MS),
    'sign_in_code_invalid',
  );
});

test('a code survives 4 wrong attempts', async () => {
  const request = await requestCode();
  for (let attempt = 0; attempt < 4; attempt++)
    await expectRefusal(verifyCode(createWrongRequest(request)), 'sign_in_code_invalid');
  expect(await verifyCode(request)).toHaveProperty('token');
});

test('5 parallel wrong attempts invalidate a code', async () => {
  const request = await requestCode();
  await Promise.allSettled(
    Array.from({ length: 5 }, () => verifyCode(createWrongRequest(request))),
  );
  await expectRefusal(verifyCode(request), 'sign_in_code_invalid');
});

test('an address gets at most 5 codes an hour', async () => {
  const recipient = { channel: 'email', to: createEmail() };
  for (let index = 0; index < 5; index++) await requestCode(recipient);
  await expectRefusal(requestCode(recipient), 'rate_limited');
});

test('the reply does not reveal whether an account exists', async () => {
  const { email } = await createUser();
  expect(await callSignedOut('requestSignInCode', { channel: 'email', to: email })).toEqual(
    await callSignedOut('requestSignInCode', { channel: 'email', to: createEmail() }),
  );
});

test('a right code does not sign in to an unverified password account', async () => {
  const { email } = await createUser();
  await expectRefusal(
    verifyCode(await requestCode({ channel: 'email', to: email })),
    'password_sign_in_required',
  );
});

// Runs last because it exhausts the limit that the other tests share.
test('at most 300 codes an hour are sent overall', async () => {
  const nextWindow = Date.now() + 2 * HOUR_MS;
  for (let index = 0; index < 300; index++) await requestCode(undefined, nextWindow);
  await expectRefusal(requestCode(undefined, nextWindow), 'rate_limited');
});
