import { CURRENCIES, LIMITS, removeDuplicates, teamSettingsSchema } from '@tallybay/domain';
import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { z } from 'zod';

import { FormField, SelectField } from '@/components/ui';
import { getLanguage, joinDetails } from '@/utils/format';
import { createDecimalFieldSchema } from '@/utils/number-fields';

export const teamFieldsSchema = teamSettingsSchema.omit({ graceMinutes: true }).extend({
  shiftHours: createDecimalFieldSchema({ maxDecimals: 2, maxValue: LIMITS.shiftHours }).pipe(
    teamSettingsSchema.shape.shiftHours,
  ),
});

/** The fields that creating and editing a team share. Needs a FormProvider. */
export function TeamFields(): ReactElement {
  const { control } = useFormContext<z.input<typeof teamFieldsSchema>>();
  const currency = useController({ control, name: 'currency' }).field;
  const { field: timeZone, fieldState: timeZoneState } = useController({
    control,
    name: 'timeZone',
  });
  // ISO 4217 names exist in English only.
  const currencyOptions = CURRENCIES.map(({ code, name }) => ({
    id: code,
    name: joinDetails(code, getLanguage() === 'en' && name),
  }));
  // The device can report an alias that the list lacks.
  const timeZoneOptions = removeDuplicates([timeZone.value, ...timeZoneNames]).map((id) => ({
    id,
    name: id.replace(/_/g, ' '),
  }));

  return (
    <>
      <FormField control={control} name="name" label={t('setup.teamName')} />
      <SelectField
        label={t('setup.currency')}
        options={currencyOptions}
        value={currency.value}
        onChange={currency.onChange}
      />
      <FormField
        control={control}
        name="shiftHours"
        label={t('setup.shiftHours')}
        hint={t('setup.shiftHoursHint')}
        inputMode="decimal"
      />
      <SelectField
        label={t('setup.timeZone')}
        options={timeZoneOptions}
        value={timeZone.value}
        onChange={timeZone.onChange}
        error={timeZoneState.error?.message}
      />
    </>
  );
}
