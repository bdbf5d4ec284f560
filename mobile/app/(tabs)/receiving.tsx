import { NOTE_STATUSES } from '@tallybay/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { CatalogueProgress } from '@/components/screens/catalogue/CatalogueProgress';
import { Shortcuts } from '@/components/screens/dashboard/Shortcuts';
import { ExpectedOrders } from '@/components/screens/receiving/ExpectedOrders';
import { DraftRow, NoteRow } from '@/components/screens/receiving/NoteRows';
import { SyncNotices } from '@/components/screens/system/SyncNotices';
import { Button, FilterChips, PagedList, Screen, SectionTitle, TabHeader } from '@/components/ui';
import { useHasAccess, useMemberAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useReceivingList } from '@/hooks/useReceivingList';

const NOTE_FILTERS = ['all', ...NOTE_STATUSES] as const;

export default function ReceivingRoute(): ReactElement {
  const { team } = useMemberAccount();
  const isManager = useHasAccess('manager');
  const status = useIsOnline() ? undefined : t('common.offline');
  const { filter, setFilter, ownDrafts, notes } = useReceivingList();
  return (
    <Screen header={<TabHeader leadIn={team.name} title={t('tabs.receiving')} status={status} />}>
      <PagedList
        source={notes}
        renderItem={(note) => <NoteRow note={note} />}
        empty={
          ownDrafts.length > 0
            ? null
            : {
                icon: 'document-text-outline',
                title: t('receiving.emptyTitle'),
                text: t('receiving.emptyText'),
              }
        }
        header={
          <>
            <SyncNotices />
            <CatalogueProgress />
            <Button
              isLarge
              icon="add"
              label={t('receiving.newNote')}
              onPress={() => router.navigate('/notes/new')}
            />
            <ExpectedOrders />
            {isManager && <Shortcuts />}
            <SectionTitle title={t('receiving.notes')} />
            <FilterChips
              options={NOTE_FILTERS}
              getOptionLabel={(option) => t(`receiving.filters.${option}`)}
              selected={filter}
              onPress={setFilter}
            />
            {ownDrafts.map((draft) => (
              <DraftRow key={draft.id} draft={draft} />
            ))}
          </>
        }
      />
    </Screen>
  );
}
