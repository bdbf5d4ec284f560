import { randomUUID } from 'node:crypto';

import {
  HOUR_MS,
  MINUTE_MS,
  RefusalError,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type CodeRecipient,
  type Language,
} from '@tallybay/domain';
import type { Auth, UserRecord } from 'firebase-admin/auth';

import type { Handler, PublicContext } from '../core/context';
import { generateCode, hashText } from '../core/crypto';
import { getRootRef, readRecord, runTransaction } from '../core/database';
import { ignoreMissingUser } from '../core/errors';
import { consumeRateLimit, type RateLimit } from '../core/rate-limit';

const MAX_FAILED_ATTEMPTS = 5;
const ADDRESS_LIMIT: RateLimit = { name: 'codesPerAddress', maxCount: 5, windowMs: HOUR_MS };
const OVERALL_LIMIT: RateLimit = { name: 'codesOverall', maxCount: 300, windowMs: HOUR_MS };

const MESSAGE_TEMPLATES: Record<Language, (code: string) => string> = {
  en: (code) =>
    `${code} is your Tallybay code. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
  ru: (code) =>
    `${code} — код для входа в Tallybay. Действует ${SIGN_IN_CODE_LIFETIME_MINUTES} минут.`,
};

export const requestSignInCode: Handler<'requestSignInCode'> = async (
  { channel, to, language },
  context,
) => {
  await consumeRateLimit(context, ADDRESS_LIMIT, to);
  await consumeRateLimit(context, OVERALL_LIMIT, 'all');

  const code = generateCode('0123456789', SIGN_IN_CODE_LENGTH);
  // Sent before it is stored, so that a failed delivery leaves the previous code valid.
  await context.delivery.send({ channel, to, text: MESSAGE_TEMPLATES[language ?? 'en'](code) });
  const salt = randomUUID();
  await getRootRef(context.db, 'signInCodes', hashText(to)).set({
    salt,
    codeHash: hashText(salt + code),
    failedAttemptCount: 0,
    expiresAt: context.now + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS,
  });
};

/** Returns false instead of throwing, so that the failed attempt is committed. */
function redeemCode({ db, now }: PublicContext, address: string, code: string): Promise<boolean> {
  const codeRef = getRootRef(db, 'signInCodes', hashText(address));
  return runTransaction(db, async (transaction) => {
    const stored = await readRecord(transaction, codeRef);
    if (!stored || stored.expiresAt <= now || stored.failedAttemptCount >= MAX_FAILED_ATTEMPTS)
      return false;
    if (stored.codeHash !== hashText(stored.salt + code)) {
      transaction.set(codeRef, { ...stored, failedAttemptCount: stored.failedAttemptCount + 1 });
      return false;
    }
    transaction.delete(codeRef);
    return true;
  });
}

async function findOrCreateUser(auth: Auth, { channel, to }: CodeRecipient): Promise<UserRecord> {
  if (channel === 'sms') {
    return (
      (await ignoreMissingUser(auth.getUserByPhoneNumber(to))) ??
      auth.createUser({ phoneNumber: to })
    );
  }
  const user = await ignoreMissingUser(auth.getUserByEmail(to));
  if (user && !user.emailVerified) {
    // Someone else may have registered this address and would keep access through the password.
    throw new RefusalError(
      'password_sign_in_required',
      'The address has an unverified password account',
    );
  }
  return user ?? auth.createUser({ email: to, emailVerified: true });
}

export const verifySignInCode: Handler<'verifySignInCode'> = async (payload, context) => {
  if (!(await redeemCode(context, payload.to, payload.code))) {
    throw new RefusalError(
      'sign_in_code_invalid',
      'The code is incorrect, expired or already used',
    );
  }
  const user = await findOrCreateUser(context.auth, payload);
  return { token: await context.auth.createCustomToken(user.uid) };
};
