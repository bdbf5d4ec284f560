import { hasAccess, type Member, type Membership, type Team } from '@tallybay/domain';

import { watchRecord } from '@/services/firestore.service';
import { watchUserId } from '@/services/sign-in.service';
import { readStoredValue } from '@/services/storage.service';
import { combineUnsubscribes, createSerialQueue, type Unsubscribe } from '@/utils/async';
import { logBackgroundError } from '@/utils/errors';

import { useAccountStore, type Account, type MemberAccount } from './account.store';
import { ACCOUNT_KEY } from './storage-keys';
import { clearCaches, saveData } from './storage.store';
import { openTeamSession, type TeamSession } from './team-session';

const enqueueTransition = createSerialQueue();
let teamSession: TeamSession | null = null;

async function applyAccount(account: Account): Promise<void> {
  const isSameMember = account.status === 'member' && account.member.id === teamSession?.memberId;
  if (teamSession && !isSameMember) {
    teamSession.close();
    teamSession = null;
    void clearCaches();
  }
  if (account.status === 'member') {
    const { userId, team, member } = account;
    teamSession ??= await openTeamSession({ userId, teamId: team.id, memberId: member.id });
    teamSession.applyRights({
      canReceive: hasAccess(member, 'receiver'),
      canManage: hasAccess(member, 'manager'),
    });
  }
  useAccountStore.setState({ account });
  void saveData(ACCOUNT_KEY, account.status === 'member' ? account : null);
}

function publishAccount(account: Account): void {
  enqueueTransition(() => applyAccount(account)).catch(logBackgroundError);
}

function watchTeamAndMember(
  userId: string,
  { teamId, memberId }: Membership,
  onDenied: () => void,
): Unsubscribe {
  let team: Team | null = null;
  let member: Member | null = null;
  // Removal is reported by the membership listener.
  const publishIfLoaded = (): void => {
    if (team && member?.active) publishAccount({ status: 'member', userId, team, member });
  };
  return combineUnsubscribes(
    watchRecord(
      teamId,
      'teams',
      teamId,
      (record) => {
        team = record;
        publishIfLoaded();
      },
      onDenied,
    ),
    watchRecord(
      teamId,
      'members',
      memberId,
      (record) => {
        member = record;
        publishIfLoaded();
      },
      onDenied,
    ),
  );
}

function watchMembership(userId: string): Unsubscribe {
  let watchedMemberId: string | undefined;
  let unsubscribeFromTeam: Unsubscribe | undefined;
  let unsubscribeFromMembership: Unsubscribe | undefined;

  function applyMembership(membership: Membership | null): void {
    if (!membership) publishAccount({ status: 'noTeam', userId });
    if (membership?.memberId === watchedMemberId) return;
    watchedMemberId = membership?.memberId;
    unsubscribeFromTeam?.();
    // A denied listener usually means removal, and can delay the stream's next snapshot.
    unsubscribeFromTeam = membership
      ? watchTeamAndMember(userId, membership, resubscribeToMembership)
      : undefined;
  }

  function resubscribeToMembership(): void {
    unsubscribeFromMembership?.();
    unsubscribeFromMembership = watchRecord('', 'memberships', userId, applyMembership);
  }

  resubscribeToMembership();
  return () => {
    unsubscribeFromMembership?.();
    unsubscribeFromTeam?.();
  };
}

/** Starts from the stored account, because Firebase Auth can wait 60 s on a stalled network. */
export async function startAccountSync(): Promise<void> {
  const storedAccount = await readStoredValue<MemberAccount>(ACCOUNT_KEY);
  if (storedAccount) publishAccount(storedAccount);

  let currentUserId = storedAccount?.userId ?? null;
  let unsubscribe: Unsubscribe | undefined;
  watchUserId((userId) => {
    unsubscribe?.();
    if (userId === null) publishAccount({ status: 'signedOut' });
    else if (userId !== currentUserId) publishAccount({ status: 'loading', userId });
    currentUserId = userId;
    unsubscribe = userId === null ? undefined : watchMembership(userId);
  });
}
