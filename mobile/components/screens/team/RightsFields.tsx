import { ASSIGNABLE_ROLES, type AssignableRole } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Chips, Field, SwitchRow } from '@/components/ui';

export interface Rights {
  role: AssignableRole;
  canReceive: boolean;
}

export function RightsFields({
  rights,
  onChange,
}: {
  rights: Rights;
  onChange: (rights: Rights) => void;
}): ReactElement {
  const isManager = rights.role === 'manager';
  return (
    <>
      <Field label={t('team.role')} hint={t(`team.roleHints.${rights.role}`)}>
        <Chips
          label={t('team.role')}
          options={ASSIGNABLE_ROLES}
          getOptionLabel={(role) => t(`team.roles.${role}`)}
          selected={rights.role}
          onPress={(role) => onChange({ ...rights, role })}
        />
      </Field>
      <SwitchRow
        label={t('team.canReceive')}
        value={isManager || rights.canReceive}
        isDisabled={isManager}
        onChange={(canReceive) => onChange({ ...rights, canReceive })}
      />
    </>
  );
}
