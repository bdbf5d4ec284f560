import type { Note } from '@tallybay/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Banner, DetailGroup } from '@/components/ui';
import { useMemberName } from '@/hooks/queries/useMemberName';
import { useHasAccess } from '@/hooks/useAccount';
import { useTeamFormat } from '@/hooks/useTeamFormat';

import { DifferenceSummary } from '../reconciliation/DifferenceSummary';

export function NoteFacts({ note }: { note: Note }): ReactElement {
  const { formatDateTime } = useTeamFormat();
  const isManager = useHasAccess('manager');
  const postedNote = note.status === 'draft' ? undefined : note;
  const { cancellation = null, orderNumber = null, reconciliation = [] } = postedNote ?? {};
  const authorName = useMemberName(note.createdBy);
  const createManagerLink = (path: string): (() => void) | undefined =>
    isManager ? () => router.push(path) : undefined;

  return (
    <>
      {!postedNote && <Banner tone="primary" text={t('note.colleagueDraft')} />}
      {cancellation && (
        <Banner
          tone="danger"
          text={t('note.cancelledAt', { time: formatDateTime(cancellation.at) })}
        />
      )}
      <DetailGroup
        details={[
          cancellation?.reason
            ? { label: t('note.cancelReason'), value: cancellation.reason }
            : null,
          {
            label: t('suppliers.supplier'),
            value: note.supplierName,
            onPress: createManagerLink(`/suppliers/${note.supplierId}`),
          },
          orderNumber !== null && {
            label: t('orders.order'),
            value: orderNumber,
            onPress: createManagerLink(`/orders/${note.orderId}`),
          },
          note.supplierDocumentNumber !== null && {
            label: t('note.supplierDocument'),
            value: note.supplierDocumentNumber,
          },
          { label: t('common.date'), value: formatDateTime(note.listedAt) },
          { label: t('note.receivedBy'), value: authorName },
          note.comment !== null && { label: t('note.comment'), value: note.comment },
        ]}
      />
      {reconciliation.length > 0 && <DifferenceSummary rows={reconciliation} />}
    </>
  );
}
