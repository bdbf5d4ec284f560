import type { Member, Team } from '@tallybay/domain';
import { create } from 'zustand';

export interface MemberAccount {
  status: 'member';
  userId: string;
  team: Team;
  member: Member;
}

export type Account =
  | { status: 'restoring' | 'signedOut' }
  /** `loading` means that the server has not yet said whether the user has a team. */
  | { status: 'loading' | 'noTeam'; userId: string }
  | MemberAccount;

export const useAccountStore = create<{ account: Account }>(() => ({
  account: { status: 'restoring' },
}));
