import { getMonth, groupItems, queries, type SupplierMonthFigures } from '@tallybay/domain';

import { combineLoadStates, type ListSource } from './queries/loadable';
import { useNoteList, type NoteSummary } from './queries/useNotes';
import { useAllRecords } from './queries/useTeamQuery';

type HistoryItem = NoteSummary | (SupplierMonthFigures & { id: string });

/** A supplier's notes, newest first. Each month starts with its stored totals. */
export function useSupplierHistory(supplierId: string): ListSource<HistoryItem> {
  const notes = useNoteList(queries.selectSupplierDeliveries(supplierId));
  const months = useAllRecords(queries.selectFiguresOfSupplier(supplierId));
  const notesByMonth = groupItems(notes.data ?? [], ({ postedDay }) => getMonth(postedDay ?? ''));
  const items = months.data?.flatMap((figures): HistoryItem[] => {
    const monthNotes = notesByMonth.get(figures.month);
    return monthNotes ? [{ ...figures, id: figures.month }, ...monthNotes] : [];
  });
  return {
    ...combineLoadStates(notes, months),
    data: notes.data && items,
    loadMore: notes.loadMore,
  };
}
