import {
  listOutstandingLines,
  sumQuantitiesByProduct,
  type DraftFork,
  type Order,
} from '@tallybay/domain';
import { t } from 'i18next';
import { useMemo } from 'react';

import { formatNumber } from '@/utils/format';

import { useRecord } from './queries/useTeamQuery';

export type GetLineRemark = (productId: string) => { text: string; isWarning: boolean } | null;

/** Describes a product against the order, and against the posted note that a draft was split from. */
export function useLineRemarks(order: Order | null, fork: DraftFork | null): GetLineRemark {
  const originalNote = useRecord('notes', fork?.noteId ?? '', { enabled: fork !== null }).data;
  return useMemo(() => {
    const posted = sumQuantitiesByProduct(
      originalNote?.status === 'posted' ? originalNote.lines : [],
    );
    const ordered = sumQuantitiesByProduct(order?.lines ?? []);
    const outstanding = sumQuantitiesByProduct(
      order ? listOutstandingLines(order.lines, order.received) : [],
    );
    return (productId) => {
      const postedQuantity = posted.get(productId);
      if (postedQuantity)
        return {
          text: t('lines.alreadyPosted', { quantity: formatNumber(postedQuantity) }),
          isWarning: true,
        };
      if (!order) return null;
      if (!ordered.has(productId))
        return { text: t('reconciliation.outcomes.notOrdered'), isWarning: true };
      return {
        text: t('lines.expected', { quantity: formatNumber(outstanding.get(productId) ?? 0) }),
        isWarning: false,
      };
    };
  }, [order, originalNote]);
}
