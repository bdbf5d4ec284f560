import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, type Team } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button, FormField, Sheet, SheetBody, Text } from '@/components/ui';
import { useCallable } from '@/hooks/queries/useCallable';
import { createDecimalFieldSchema, formatNumberField } from '@/utils/number-fields';

import { TeamFields, teamFieldsSchema } from '../setup/TeamFields';

const settingsFormSchema = teamFieldsSchema.extend({
  graceMinutes: createDecimalFieldSchema({ maxDecimals: 0, maxValue: LIMITS.graceMinutes }),
});

export function TeamSettingsSheet({
  team,
  onClose,
}: {
  team: Team;
  onClose: () => void;
}): ReactElement {
  const { name, currency, timeZone, shiftHours, graceMinutes } = team;
  const update = useCallable('updateTeam', onClose);
  const form = useForm({
    resolver: zodResolver(settingsFormSchema),
    defaultValues: {
      name,
      currency,
      timeZone,
      shiftHours: formatNumberField(shiftHours),
      graceMinutes: formatNumberField(graceMinutes),
    },
  });
  const submitForm = form.handleSubmit((values) => update.mutate(values));
  return (
    <Sheet title={t('profile.teamSettings')} onClose={onClose}>
      <SheetBody
        isDirty={form.formState.isDirty}
        actions={
          <Button fill label={t('common.save')} isLoading={update.isPending} onPress={submitForm} />
        }
      >
        <FormProvider {...form}>
          <TeamFields />
        </FormProvider>
        <FormField
          control={form.control}
          name="graceMinutes"
          label={t('profile.graceMinutes')}
          inputMode="numeric"
        />
        <Text size="caption" color="muted">
          {t('member.appliesFromToday')}
        </Text>
      </SheetBody>
    </Sheet>
  );
}
