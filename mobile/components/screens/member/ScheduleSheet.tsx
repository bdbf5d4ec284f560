import { zodResolver } from '@hookform/resolvers/zod';
import { clockTimeSchema, type Member } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  Chips,
  Field,
  FormDateTimeField,
  Sheet,
  SheetBody,
  SwitchRow,
} from '@/components/ui';
import { useCallable } from '@/hooks/queries/useCallable';
import { DEFAULT_START_TIME } from '@/hooks/useShiftCorrection';
import { WEEKDAYS_FROM_MONDAY, formatWeekday } from '@/utils/format';

const scheduleFormSchema = z.object({
  workDays: z.array(z.literal(WEEKDAYS_FROM_MONDAY)),
  hasStartTime: z.boolean(),
  startTime: clockTimeSchema,
});

export function ScheduleSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactElement {
  const update = useCallable('updateMember', onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(scheduleFormSchema),
    defaultValues: {
      workDays: WEEKDAYS_FROM_MONDAY.filter((weekday) => member.workDays.includes(weekday)),
      hasStartTime: member.startTime !== null || member.scheduleHistory.length === 0,
      startTime: member.startTime ?? DEFAULT_START_TIME,
    },
  });
  const { value: workDays, onChange: setWorkDays } = useController({
    control,
    name: 'workDays',
  }).field;
  const { value: hasStartTime, onChange: setHasStartTime } = useController({
    control,
    name: 'hasStartTime',
  }).field;
  const submitForm = handleSubmit(({ startTime }) =>
    update.mutate({ memberId: member.id, workDays, startTime: hasStartTime ? startTime : null }),
  );

  return (
    <Sheet title={t('member.schedule')} onClose={onClose}>
      <SheetBody
        isDirty={formState.isDirty}
        actions={
          <Button fill label={t('common.save')} isLoading={update.isPending} onPress={submitForm} />
        }
      >
        <Field label={t('member.workDays')} hint={t('member.appliesFromToday')}>
          <Chips
            label={t('member.workDays')}
            options={WEEKDAYS_FROM_MONDAY}
            getOptionLabel={formatWeekday}
            selected={workDays}
            onPress={(weekday) =>
              setWorkDays(
                workDays.includes(weekday)
                  ? workDays.filter((other) => other !== weekday)
                  : [...workDays, weekday],
              )
            }
          />
        </Field>
        <SwitchRow
          label={t('member.hasStartTime')}
          value={hasStartTime}
          onChange={setHasStartTime}
        />
        {hasStartTime && (
          <FormDateTimeField
            control={control}
            name="startTime"
            mode="time"
            label={t('member.startTime')}
          />
        )}
      </SheetBody>
    </Sheet>
  );
}
