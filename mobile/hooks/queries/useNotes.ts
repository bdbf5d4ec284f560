import { queries, type Line, type Note, type QuerySpec } from '@tallybay/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { watchRecord } from '@/services/firestore.service';
import { applyServerNote } from '@/store/drafts/synced-drafts.store';

import { useMemberAccount } from '../useAccount';
import type { ListSource, Loadable } from './loadable';
import { usePagedRecords, useRecord } from './useTeamQuery';

export interface NoteSummary extends Pick<
  Note,
  'id' | 'status' | 'number' | 'supplierName' | 'listedAt' | 'total' | 'hasDiscrepancy'
> {
  lineCount: number;
  postedDay: string | null;
}

export function summarizeNote(note: Note): NoteSummary {
  const { id, status, number, supplierName, listedAt, total, hasDiscrepancy } = note;
  const postedDay = note.status === 'draft' ? null : note.postedDay;
  return {
    id,
    status,
    number,
    supplierName,
    listedAt,
    total,
    hasDiscrepancy,
    postedDay,
    lineCount: note.lines.length,
  };
}

export function useNoteList(spec: QuerySpec<'notes'>): ListSource<NoteSummary> {
  return usePagedRecords(spec, { summarize: summarizeNote });
}

/** The posted notes that brought a product in, each with that product's lines. */
export function useProductReceipts(productId: string): ListSource<NoteSummary & { lines: Line[] }> {
  return usePagedRecords(queries.selectProductReceipts(productId), {
    summarize: (note) => ({
      ...summarizeNote(note),
      lines: note.lines.filter((line) => line.productId === productId),
    }),
  });
}

/** The server's version of a note, kept live. Opening a draft also stores it for offline editing. */
export function useServerNote(noteId: string): Loadable<Note | null> {
  const teamId = useMemberAccount().team.id;
  const queryClient = useQueryClient();
  useEffect(
    () =>
      watchRecord(teamId, 'notes', noteId, (note) => {
        queryClient.setQueryData([teamId, 'notes', noteId], note);
        if (note) applyServerNote(noteId, note);
      }),
    [teamId, noteId, queryClient],
  );
  return useRecord('notes', noteId);
}
