import { MINUTE_MS, isManager } from '@tallybay/domain';
import { t } from 'i18next';

import { fetchRecord } from '@/services/firestore.service';
import { formatMemberName } from '@/utils/format';

import { useMemberAccount } from '../useAccount';
import { useTeamQuery } from './useTeamQuery';

const NAME_STALE_TIME_MS = 5 * MINUTE_MS;
export const FORMER_MEMBER_NAME = { name: '', active: false };

/** Only a manager can read another member's name. Anyone else gets `fallback`. */
export function useMemberName(memberId: string, fallback: string = t('team.colleague')): string {
  const { member: viewer } = useMemberAccount();
  const isViewer = memberId === viewer.id;
  const { data } = useTeamQuery(
    ['memberName', memberId],
    async (teamId) => {
      const { name, active } =
        (await fetchRecord(teamId, 'members', memberId)) ?? FORMER_MEMBER_NAME;
      return { name, active };
    },
    { enabled: isManager(viewer) && !isViewer, staleTime: NAME_STALE_TIME_MS },
  );
  if (isViewer) return viewer.name;
  return data ? formatMemberName(data) : fallback;
}
