import { hasAccess, type MemberAccessLevel } from '@tallybay/domain';

import { useAccountStore, type Account, type MemberAccount } from '@/store/account.store';

export function useAccount(): Account {
  return useAccountStore((state) => state.account);
}

/** For screens that the router shows only to a member. */
export function useMemberAccount(): MemberAccount {
  const account = useAccount();
  if (account.status !== 'member')
    throw new Error(`Expected account status "member", received "${account.status}"`);
  return account;
}

export function useHasAccess(level: MemberAccessLevel): boolean {
  return useAccountStore(
    ({ account }) =>
      account.status === 'member' && !account.team.isDeleting && hasAccess(account.member, level),
  );
}
