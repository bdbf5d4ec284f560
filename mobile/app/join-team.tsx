import { zodResolver } from '@hookform/resolvers/zod';
import { callableContracts } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, DetailHeader, FormField, Screen, ScrollBody } from '@/components/ui';
import { useCallable } from '@/hooks/queries/useCallable';

export default function JoinTeamRoute(): ReactElement {
  const joining = useCallable('joinWithCode');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(callableContracts.joinWithCode.payload),
    defaultValues: { code: '', memberName: '' },
  });
  return (
    <Screen header={<DetailHeader title={t('setup.joinTeam')} />}>
      <ScrollBody>
        <FormField
          control={control}
          name="code"
          label={t('setup.inviteCode')}
          hint={t('setup.joinTeamText')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField
          control={control}
          name="memberName"
          label={t('setup.yourName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <Button
          label={t('setup.join')}
          isLoading={joining.isPending || joining.isSuccess}
          onPress={handleSubmit((values) => joining.mutate(values))}
        />
      </ScrollBody>
    </Screen>
  );
}
