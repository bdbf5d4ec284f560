import type { Team } from '@tallybay/domain';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { DetailGroup } from '@/components/ui';

import { DeleteTeamSheet } from './DeleteTeamSheet';
import { TeamSettingsSheet } from './TeamSettingsSheet';
import { TransferOwnershipSheet } from './TransferOwnershipSheet';

export function OwnerSection({ team }: { team: Team }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'settings' | 'transfer' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <DetailGroup
        details={[
          {
            icon: 'settings-outline',
            label: t('profile.teamSettings'),
            onPress: () => setOpenSheet('settings'),
          },
          {
            icon: 'swap-horizontal',
            label: t('profile.transferOwnership'),
            onPress: () => setOpenSheet('transfer'),
          },
          {
            icon: 'trash-outline',
            label: t('profile.deleteTeam'),
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      {openSheet === 'settings' && <TeamSettingsSheet team={team} onClose={closeSheet} />}
      {openSheet === 'transfer' && <TransferOwnershipSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteTeamSheet team={team} onClose={closeSheet} />}
    </>
  );
}
