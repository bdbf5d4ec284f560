import { canEditDraft, type Note } from '@tallybay/domain';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useLatestForkStore } from '@/store/drafts/draft-outcomes';

import type { Loadable } from './queries/loadable';
import { useServerNote } from './queries/useNotes';
import { useMemberAccount } from './useAccount';
import { useDraft, type Draft } from './useDrafts';

/** `draft` is set only if the member can edit it. After a conflict the route follows the new draft. */
export function useNoteRoute(noteId: string): { draft: Draft | null; note: Loadable<Note | null> } {
  const { member } = useMemberAccount();
  const navigation = useNavigation<{ setParams(params: { id?: string }): void }>();
  const draft = useDraft(noteId);
  useEffect(
    () =>
      useLatestForkStore.subscribe(({ originalNoteId, forkNoteId }) => {
        if (originalNoteId === noteId) navigation.setParams({ id: forkNoteId });
      }),
    [noteId, navigation],
  );
  const isEditable =
    draft &&
    (draft.syncState !== 'synced' ||
      canEditDraft(member, { createdBy: draft.createdBy ?? member.id }));
  return { draft: isEditable ? draft : null, note: useServerNote(noteId) };
}
