import { RefusalError } from '@tallybay/domain';

import type { PublicContext } from './context';
import { hashText } from './crypto';
import { getRootRef, readRecord, runTransaction } from './database';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one request by `subject` in a fixed window, and refuses it once the limit is reached. */
export async function consumeRateLimit(
  { db, now }: PublicContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const counterRef = getRootRef(db, 'rateLimits', hashText(`${limit.name}:${subject}`));
  await runTransaction(db, async (transaction) => {
    const stored = await readRecord(transaction, counterRef);
    const counter =
      stored && stored.expiresAt > now ? stored : { count: 0, expiresAt: now + limit.windowMs };
    if (counter.count >= limit.maxCount) {
      throw new RefusalError('rate_limited', `${limit.name} exceeds ${limit.maxCount} requests`);
    }
    transaction.set(counterRef, { ...counter, count: counter.count + 1 });
  });
}
