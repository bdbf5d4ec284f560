import type { Member } from './records';
import type { MemberAccessLevel } from '../common/contract';

type MemberRights = Pick<Member, 'role' | 'canReceive'>;

export function isManager(member: Pick<Member, 'role'>): boolean {
  return member.role === 'manager' || member.role === 'owner';
}

export function hasAccess(member: MemberRights, level: MemberAccessLevel): boolean {
  switch (level) {
    case 'member':
      return true;
    case 'receiver':
      return member.canReceive || isManager(member);
    case 'manager':
      return isManager(member);
    case 'owner':
      return member.role === 'owner';
  }
}

/** Covers saving, posting and discarding. */
export function canEditDraft(
  member: MemberRights & { id: string },
  draft: { createdBy: string },
): boolean {
  return isManager(member) || (member.canReceive && draft.createdBy === member.id);
}
