import { zodResolver } from '@hookform/resolvers/zod';
import { dayOffFieldsSchema, getMonthRange, queries, type Month } from '@tallybay/domain';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import {
  Button,
  Column,
  FormDateTimeField,
  FormField,
  IconButton,
  ListRow,
  SectionTitle,
  Sheet,
  SheetBody,
  Text,
} from '@/components/ui';
import { useCallable } from '@/hooks/queries/useCallable';
import { useAllRecords } from '@/hooks/queries/useTeamQuery';
import { useToday } from '@/hooks/useClock';
import { formatDay, formatDayWithWeekday } from '@/utils/format';

function DayOffSheet({
  memberId,
  onClose,
}: {
  memberId: string;
  onClose: () => void;
}): ReactElement {
  const saving = useCallable('saveDayOff', onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(dayOffFieldsSchema),
    defaultValues: { date: useToday(), note: '' },
  });
  const submitForm = handleSubmit((values) => saving.mutate({ memberId, ...values }));
  return (
    <Sheet title={t('member.addDayOff')} onClose={onClose}>
      <SheetBody
        isDirty={formState.isDirty}
        actions={
          <Button fill label={t('common.save')} isLoading={saving.isPending} onPress={submitForm} />
        }
      >
        <FormDateTimeField control={control} name="date" mode="date" label={t('common.date')} />
        <FormField control={control} name="note" label={t('member.dayOffNote')} />
      </SheetBody>
    </Sheet>
  );
}

/** Lists the days off of the shown month and all later ones. */
export function DaysOff({
  memberId,
  fromMonth,
}: {
  memberId: string;
  fromMonth: Month;
}): ReactElement {
  const [firstDay] = getMonthRange(fromMonth);
  const { data: daysOff, error } = useAllRecords(queries.selectDaysOffSince(memberId, firstDay));
  const deletion = useCallable('deleteDayOff');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Column gap="xs">
      <SectionTitle
        title={t('member.daysOff')}
        action={{ label: t('member.addDayOff'), onPress: () => setIsAdding(true) }}
      />
      {!daysOff && <Text color="muted">{t(error ? 'errors.loadFailed' : 'common.loading')}</Text>}
      {daysOff?.length === 0 && (
        <Text color="muted">{t('member.noDaysOff', { date: formatDay(firstDay) })}</Text>
      )}
      {daysOff?.map(({ date, note }) => (
        <ListRow
          key={date}
          title={formatDayWithWeekday(date)}
          detail={note ?? undefined}
          trailing={
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('member.deleteDayOff', { date: formatDay(date) })}
              isDisabled={deletion.isPending}
              onPress={() => deletion.mutate({ memberId, date })}
            />
          }
        />
      ))}
      {isAdding && <DayOffSheet memberId={memberId} onClose={() => setIsAdding(false)} />}
    </Column>
  );
}
