import type { Order, Product, Shift } from '@tallybay/domain';
import { useState } from 'react';

import { getAttentionQueries, type AttentionKind } from '@/services/figures.service';

import type { ListSource } from './queries/loadable';
import { summarizeNote, type NoteSummary } from './queries/useNotes';
import { usePagedRecords } from './queries/useTeamQuery';
import { useMemberAccount } from './useAccount';

export { ATTENTION_KINDS } from '@/services/figures.service';
export type { AttentionKind };
export type AttentionRecord = NoteSummary | Order | Product | Shift;

export function useAttentionList(kind: AttentionKind): ListSource<AttentionRecord> {
  const { team } = useMemberAccount();
  const [openedAt] = useState(Date.now);
  const spec = getAttentionQueries(team, openedAt)[kind];
  return usePagedRecords(spec, {
    key: ['attention', kind],
    summarize: (record) => ('revision' in record ? summarizeNote(record) : record),
  });
}
