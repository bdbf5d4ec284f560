import { createTeamFormat, type TeamFormat } from '@/utils/team-format';

import { useMemberAccount } from './useAccount';

export function useTeamFormat(): TeamFormat {
  return createTeamFormat(useMemberAccount().team);
}
