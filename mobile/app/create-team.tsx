import { zodResolver } from '@hookform/resolvers/zod';
import { TEAM_DEFAULTS, nameSchema } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { TeamFields, teamFieldsSchema } from '@/components/screens/setup/TeamFields';
import { Button, DetailHeader, FormField, Screen, ScrollBody } from '@/components/ui';
import { useCallable } from '@/hooks/queries/useCallable';
import { getDeviceTimeZone } from '@/utils/device';

export default function CreateTeamRoute(): ReactElement {
  const creation = useCallable('createTeam');
  const form = useForm({
    resolver: zodResolver(teamFieldsSchema.extend({ memberName: nameSchema })),
    defaultValues: {
      memberName: '',
      name: '',
      currency: TEAM_DEFAULTS.currency,
      shiftHours: String(TEAM_DEFAULTS.shiftHours),
      timeZone: getDeviceTimeZone(),
    },
  });
  return (
    <Screen header={<DetailHeader title={t('setup.newTeam')} />}>
      <ScrollBody>
        <FormField
          control={form.control}
          name="memberName"
          label={t('setup.yourName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormProvider {...form}>
          <TeamFields />
        </FormProvider>
        <Button
          label={t('setup.createTeam')}
          isLoading={creation.isPending || creation.isSuccess}
          onPress={form.handleSubmit((values) => creation.mutate(values))}
        />
      </ScrollBody>
    </Screen>
  );
}
