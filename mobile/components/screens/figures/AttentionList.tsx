import type { Shift } from '@tallybay/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Avatar, DetailHeader, ListRow, PagedList, Screen, Text } from '@/components/ui';
import { useMemberName } from '@/hooks/queries/useMemberName';
import {
  useAttentionList,
  type AttentionKind,
  type AttentionRecord,
} from '@/hooks/useAttentionList';
import { useTeamFormat } from '@/hooks/useTeamFormat';

import { StockRow } from './StockRow';
import { OrderRow } from '../orders/OrderRow';
import { NoteRow } from '../receiving/NoteRows';

function UnendedShiftRow({ shift: { memberId, startAt, day } }: { shift: Shift }): ReactElement {
  const name = useMemberName(memberId);
  const time = useTeamFormat().formatRecentTime(startAt);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      detail={t('shift.taps.start', { time })}
      onPress={() => router.navigate(`/members/${memberId}?day=${day}`)}
    />
  );
}

function renderRecord(record: AttentionRecord): ReactElement {
  if ('lineCount' in record) return <NoteRow note={record} />;
  if ('received' in record) return <OrderRow order={record} />;
  return 'stock' in record ? <StockRow product={record} /> : <UnendedShiftRow shift={record} />;
}

export function AttentionList({ kind }: { kind: AttentionKind }): ReactElement {
  const records = useAttentionList(kind);
  return (
    <Screen header={<DetailHeader title={t(`attention.kinds.${kind}`)} />}>
      <PagedList
        source={records}
        renderItem={renderRecord}
        empty={{
          icon: 'checkmark-done',
          title: t('attention.emptyTitle'),
          text: t('attention.emptyText'),
        }}
        header={<Text color="secondaryText">{t(`attention.hints.${kind}`)}</Text>}
      />
    </Screen>
  );
}
