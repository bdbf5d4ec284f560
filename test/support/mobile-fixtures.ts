import { useAccountStore } from '../../mobile/store/account.store';

export const SCOPE = { userId: 'user', teamId: 'team', memberId: 'member' };
export const TEAM = {
  id: 'team',
  name: 'Sklad A',
  currency: 'RUB',
  timeZone: 'Europe/Moscow',
  shiftHours: 8,
  graceMinutes: 15,
  policyHistory: [],
};

export function setSignedInMember() {
  const member = {
    id: 'member',
    teamId: 'team',
    name: 'Receiver 1',
    role: 'employee',
    canReceive: true,
    scheduleHistory: [],
  };
  useAccountStore.setState({ account: { status: 'member', userId: 'user', team: TEAM, member } });
}
