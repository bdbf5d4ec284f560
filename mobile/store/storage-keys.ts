/** The user and team to which local data belongs. */
export interface AccountScope {
  userId: string;
  teamId: string;
  memberId: string;
}

/** Keys under `data/` hold users' work: a change of their format needs a migration. */
export const ACCOUNT_KEY = 'data/v1/account';
/** Keys under `cache/` can be fetched again. They are removed at sign-out and when space runs out. */
export const CACHE_KEY_PREFIX = 'cache/';

export function getUserDataKeyPrefix(userId: string): string {
  return `data/v1/${userId}/`;
}

export function getDataKey({ userId, teamId }: AccountScope, name: string): string {
  return `${getUserDataKeyPrefix(userId)}${teamId}/${name}`;
}

export function getCacheKey({ userId, teamId }: AccountScope, name: string): string {
  return `${CACHE_KEY_PREFIX}v1/${userId}/${teamId}/${name}`;
}
