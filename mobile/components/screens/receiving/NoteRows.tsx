import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { useSupplier } from '@/hooks/queries/useCatalogue';
import type { NoteSummary } from '@/hooks/queries/useNotes';
import type { OwnDraft } from '@/hooks/useDrafts';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { joinDetails } from '@/utils/format';

const STATUS_TONES = { draft: 'primary', posted: 'success', cancelled: 'danger' } as const;

export function NoteRow({ note }: { note: NoteSummary }): ReactElement {
  const { formatMoney, formatRecentTime } = useTeamFormat();
  const { id, status, number, supplierName, listedAt, lineCount, total, hasDiscrepancy } = note;
  return (
    <ListRow
      title={supplierName}
      value={formatMoney(total)}
      detail={joinDetails(
        number && t('note.number', { number }),
        formatRecentTime(listedAt),
        t('lines.count', { count: lineCount }),
      )}
      badges={[
        { label: t(`note.statuses.${status}`), tone: STATUS_TONES[status] },
        hasDiscrepancy && { label: t('note.discrepancy'), tone: 'warning' },
      ]}
      onPress={() => router.navigate(`/notes/${id}`)}
    />
  );
}

export function DraftRow({ draft }: { draft: OwnDraft }): ReactElement {
  const { formatMoney, formatRecentTime } = useTeamFormat();
  const { id, supplierId, createdAt, lines, total, syncState, forkedFrom } = draft;
  return (
    <ListRow
      title={useSupplier(supplierId)?.name ?? t('note.title')}
      value={formatMoney(total)}
      detail={joinDetails(formatRecentTime(createdAt), t('lines.count', { count: lines.length }))}
      badges={[
        { label: t('note.statuses.draft'), tone: STATUS_TONES.draft },
        {
          label: t(`note.syncStates.${syncState}`),
          tone: syncState === 'synced' ? 'muted' : 'warning',
        },
        forkedFrom !== null && { label: t('note.separateCopy'), tone: 'danger' },
      ]}
      onPress={() => router.navigate(`/notes/${id}`)}
    />
  );
}
