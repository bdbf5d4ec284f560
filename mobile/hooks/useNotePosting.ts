import {
  getSupplierDocumentKey,
  hasRefusalCode,
  matchesOrder,
  queries,
  reconcileNote,
  type Order,
} from '@tallybay/domain';
import { onlineManager, useIsMutating, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';

import { fetchPage } from '@/services/firestore.service';
import { updateDraft } from '@/store/drafts/drafts';
import { postDraft } from '@/store/drafts/post-draft';
import { NetworkError } from '@/utils/errors';
import { showErrorToast, showFailureToast, showSuccessToast } from '@/utils/feedback';

import { useMemberAccount } from './useAccount';
import type { Draft } from './useDrafts';

export interface NotePosting {
  isPosting: boolean;
  /** A question that the user must answer before the note is posted. */
  question: string | null;
  requestPost(): void;
  confirmPost(): void;
  dismissQuestion(): void;
  openReconciliation(): void;
  saveComment(comment: string): void;
}

/** `isReconciled` means that the user is looking at the comparison with the order. */
export function useNotePosting(
  draft: Draft,
  order: Order | null,
  isReconciled: boolean,
): NotePosting {
  const teamId = useMemberAccount().team.id;
  const [question, setQuestion] = useState<string | null>(null);
  const openReconciliation = (): void => router.navigate(`/notes/${draft.id}/reconciliation`);

  async function findQuestion(): Promise<string | null> {
    const documentKey = getSupplierDocumentKey(draft.supplierDocumentNumber);
    if (documentKey) {
      const { items } = await fetchPage(
        teamId,
        queries.selectNotesBySupplierDocument(draft.supplierId, documentKey),
        { pageSize: 2 },
      );
      const duplicate = items.find(({ id }) => id !== draft.id);
      if (duplicate)
        return t('editor.duplicateDocument', {
          document: draft.supplierDocumentNumber,
          number: duplicate.number,
        });
    }
    if (draft.forkedFrom && draft.forkedFrom.cause !== 'draft_discarded')
      return t('editor.postSeparateCopy');
    return draft.orderId === null ? t('editor.postText') : null;
  }

  // The editor and Reconciliation share this key, so that both are locked while either posts.
  const mutationKey = ['postNote', draft.id];
  const posting = useMutation({
    mutationKey,
    async mutationFn({ isConfirmed }: { isConfirmed: boolean }) {
      const nextQuestion = isConfirmed ? null : await findQuestion();
      if (nextQuestion) return setQuestion(nextQuestion);
      const number = await postDraft(draft, { requireOrderMatch: !isReconciled });
      showSuccessToast(t('editor.posted', { number }));
    },
    onError(error) {
      if (hasRefusalCode(error, 'order_differs')) openReconciliation();
      else if (error instanceof NetworkError)
        showFailureToast(
          t(onlineManager.isOnline() ? 'editor.postUnanswered' : 'editor.postOffline'),
        );
      else showErrorToast(error);
    },
  });

  return {
    isPosting: useIsMutating({ mutationKey }) > 0,
    question,
    requestPost() {
      const needsReconciliation =
        !isReconciled && order !== null && !matchesOrder(reconcileNote(draft.lines, order));
      if (needsReconciliation) openReconciliation();
      else posting.mutate({ isConfirmed: false });
    },
    confirmPost: () => posting.mutate({ isConfirmed: true }),
    dismissQuestion: () => setQuestion(null),
    openReconciliation,
    saveComment: (comment) => updateDraft(draft.id, () => ({ comment })),
  };
}
