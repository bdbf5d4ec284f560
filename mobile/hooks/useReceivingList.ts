import { queries, type NoteStatus } from '@tallybay/domain';
import { useState } from 'react';

import type { ListSource } from './queries/loadable';
import { useNoteList, type NoteSummary } from './queries/useNotes';
import { useOwnDrafts, type OwnDraft } from './useDrafts';

type NoteFilter = NoteStatus | 'all';

interface ReceivingList {
  filter: NoteFilter;
  setFilter(filter: NoteFilter): void;
  /** From the phone, so that they are current and available offline. */
  ownDrafts: OwnDraft[];
  /** From the server, without `ownDrafts`. */
  notes: ListSource<NoteSummary>;
}

export function useReceivingList(): ReceivingList {
  const [filter, setFilter] = useState<NoteFilter>('all');
  const { drafts, discardedNoteIds } = useOwnDrafts();
  const notes = useNoteList(
    filter === 'all' ? queries.selectNotes() : queries.selectNotesByStatus(filter),
  );
  const hiddenIds = new Set([...drafts.map(({ id }) => id), ...discardedNoteIds]);
  return {
    filter,
    setFilter,
    ownDrafts: filter === 'all' || filter === 'draft' ? drafts : [],
    notes: {
      ...notes,
      data: notes.data?.filter(({ id, status }) => status !== 'draft' || !hiddenIds.has(id)),
    },
  };
}
