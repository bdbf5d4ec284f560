import {
  RefusalError,
  hasAccess,
  type AccessLevel,
  type CallableAccess,
  type CallableName,
  type CallablePayload,
  type CallableReply,
  type Instant,
  type Member,
  type Membership,
  type Team,
} from '@tallybay/domain';

import { getRef, getRootRef, readRecord, readRecords, type TeamScope } from './database';
import type { Services } from './services';

export interface PublicContext extends Omit<Services, 'now'> {
  /** The time at which the request was received. */
  now: Instant;
}

export interface UserContext extends PublicContext {
  userId: string;
}

export interface MemberContext extends UserContext, TeamScope {
  team: Team;
  caller: Member;
}

type ContextFor<Level extends AccessLevel> = Level extends 'public'
  ? PublicContext
  : Level extends 'signedIn'
    ? UserContext
    : MemberContext;

export type Handler<Name extends CallableName> = (
  payload: CallablePayload<Name>,
  context: ContextFor<CallableAccess<Name>>,
) => Promise<CallableReply<Name>>;

/** Saves a round trip. It only locates the member document, which is always read and checked. */
const lastMembershipByUser = new Map<string, Membership>();

async function loadMemberContext(
  context: UserContext,
  { teamId, memberId }: Membership,
): Promise<MemberContext | undefined> {
  const { db, userId } = context;
  const [team, caller] = await readRecords(db, [
    getRootRef(db, 'teams', teamId),
    getRef({ db, teamId }, 'members', memberId),
  ]);
  return team && caller?.active && caller.userId === userId
    ? { ...context, teamId, team, caller }
    : undefined;
}

/** Returns `undefined` if the user is not an active member of any team. */
export async function findMemberContext(context: UserContext): Promise<MemberContext | undefined> {
  const { db, userId } = context;
  const lastMembership = lastMembershipByUser.get(userId);
  const memberContext = lastMembership && (await loadMemberContext(context, lastMembership));
  if (memberContext) return memberContext;

  const membership = await readRecord(db, getRootRef(db, 'memberships', userId));
  if (!membership) return undefined;
  lastMembershipByUser.set(userId, membership);
  return loadMemberContext(context, membership);
}

export async function authorizeRequest(
  services: Services,
  level: AccessLevel,
  userId: string | undefined,
): Promise<PublicContext | UserContext | MemberContext> {
  const publicContext = { ...services, now: services.now() };
  if (level === 'public') return publicContext;
  if (userId === undefined)
    throw new RefusalError('signed_out', 'The request has no valid ID token');
  if (level === 'signedIn') return { ...publicContext, userId };

  const context = await findMemberContext({ ...publicContext, userId });
  if (!context) throw new RefusalError('no_team', 'The caller is not an active member of a team');
  if (context.team.isDeleting) throw new RefusalError('team_deleting', 'The team is being deleted');
  if (!hasAccess(context.caller, level)) {
    throw new RefusalError('permission_denied', `The callable requires ${level} access`);
  }
  return context;
}
