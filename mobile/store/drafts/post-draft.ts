import { RefusalError } from '@tallybay/domain';

import { queryClient } from '@/config/query-client';
import { callFunction } from '@/services/callable.service';

import { getDraft, type Draft } from './drafts';
import { setSyncedDraft } from './synced-drafts.store';
import { flushDraft } from '../outbox/outbox-sender';
import { getOutboxEntries } from '../outbox/outbox.store';

function countUnitConflicts(): number {
  return getOutboxEntries().filter(
    ({ name, refusal }) => name === 'saveProduct' && refusal?.code === 'barcode_taken',
  ).length;
}

/** Posts exactly the revision in `draft`, and returns the note's number. */
export async function postDraft(
  { id: noteId, revision }: Draft,
  options: { requireOrderMatch: boolean },
): Promise<string> {
  const knownUnitConflictCount = countUnitConflicts();
  await flushDraft(noteId);
  // Sending can move the lines to a separate draft, or to a product with another unit.
  if (getDraft(noteId)?.revision !== revision || countUnitConflicts() > knownUnitConflictCount) {
    throw new RefusalError('draft_changed', `Note ${noteId} changed while it was being sent`);
  }
  const { number } = await callFunction('postNote', { noteId, revision, ...options });
  await queryClient.invalidateQueries();
  setSyncedDraft(noteId, null);
  return number;
}
