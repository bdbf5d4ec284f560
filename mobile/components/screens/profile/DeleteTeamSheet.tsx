import { normalizeSearchText, type Team } from '@tallybay/domain';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { Button, Sheet, SheetBody, Text, TextField } from '@/components/ui';
import { useDeparture } from '@/hooks/useAccountActions';

export function DeleteTeamSheet({
  team,
  onClose,
}: {
  team: Team;
  onClose: () => void;
}): ReactElement {
  const [typedName, setTypedName] = useState('');
  const deletion = useDeparture('deleteTeam');
  const isConfirmed = normalizeSearchText(typedName) === normalizeSearchText(team.name);
  return (
    <Sheet title={t('profile.deleteTeam')} onClose={onClose}>
      <SheetBody
        actions={
          <Button
            fill
            tone="danger"
            label={t('profile.deleteForever')}
            isDisabled={!isConfirmed}
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate({ teamId: team.id })}
          />
        }
      >
        <Text color="secondaryText">{t('profile.deleteTeamText', { name: team.name })}</Text>
        <TextField
          label={t('setup.teamName')}
          value={typedName}
          onChangeText={setTypedName}
          autoCorrect={false}
        />
      </SheetBody>
    </Sheet>
  );
}
