import type { PostedNote } from '@tallybay/domain';

import { printHtml, shareHtmlAsPdf } from '@/services/print.service';
import { showErrorToast } from '@/utils/feedback';
import { renderNoteHtml } from '@/utils/note-html';

import { useMemberAccount } from './useAccount';

export function useNotePrinting(): {
  printNote(note: PostedNote): void;
  shareNote(note: PostedNote): void;
} {
  const { team } = useMemberAccount();
  return {
    printNote: (note) => void printHtml(renderNoteHtml(note, team)).catch(showErrorToast),
    shareNote: (note) => void shareHtmlAsPdf(renderNoteHtml(note, team)).catch(showErrorToast),
  };
}
