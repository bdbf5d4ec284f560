import { daySchema, queries, type Day } from '@tallybay/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { TotalsCard } from '@/components/screens/figures/TotalsCard';
import { NoteRow } from '@/components/screens/receiving/NoteRows';
import { DetailHeader, PagedList, Screen } from '@/components/ui';
import { combineLoadStates } from '@/hooks/queries/loadable';
import { useNoteList } from '@/hooks/queries/useNotes';
import { useRecord } from '@/hooks/queries/useTeamQuery';
import { formatDay } from '@/utils/format';

function DayNotes({ day }: { day: Day }): ReactElement {
  const notes = useNoteList(queries.selectNotesPostedOnDay(day));
  const totals = useRecord('days', day);
  return (
    <Screen header={<DetailHeader title={t('figures.postedNotes')} subtitle={formatDay(day)} />}>
      <PagedList
        source={{ ...notes, ...combineLoadStates(notes, totals) }}
        renderItem={(note) => <NoteRow note={note} />}
        empty={{
          icon: 'document-text-outline',
          title: t('figures.noNotesTitle'),
          text: t('figures.noNotesText'),
        }}
        header={totals.data && <TotalsCard label={t('figures.received')} totals={totals.data} />}
      />
    </Screen>
  );
}

export default function DayRoute(): ReactElement {
  const day = daySchema.safeParse(useLocalSearchParams().day).data;
  return day ? <DayNotes day={day} /> : <Redirect href="/" />;
}
