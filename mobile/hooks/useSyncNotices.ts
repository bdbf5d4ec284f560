import type { Unit } from '@tallybay/domain';
import { t } from 'i18next';
import { useShallow } from 'zustand/shallow';

import type { OutboxEntry } from '@/store/outbox/outbox-entry';
import { removeEntry, useOutboxStore } from '@/store/outbox/outbox.store';
import { useStorageStore } from '@/store/storage.store';
import type { Tone } from '@/styles/colors';
import { getRefusalMessage } from '@/utils/error-message';

import { useHasAccess } from './useAccount';

interface SyncNotice {
  id: string;
  tone: Tone;
  text: string;
  dismiss?: () => void;
}

/** A refused tap is shown with the shift, and a refused save with its draft. */
function describeRefusedEntry({ refusal, ...call }: OutboxEntry): string | null {
  if (!refusal) return null;
  const reason = getRefusalMessage(refusal);
  if (call.name === 'assignBarcode')
    return t('sync.barcodeRefused', { barcode: call.payload.barcode, reason });
  if (call.name === 'discardDraft') return t('sync.discardRefused', { reason });
  if (call.name !== 'saveProduct' || refusal.code !== 'barcode_taken') return null;
  return t('sync.unitDiffers', {
    name: call.payload.name,
    unit: t(`units.${call.payload.unit}`),
    existingName: refusal.details.productName,
    existingUnit: t(`units.${refusal.details.unit as Unit}`),
  });
}

/** Problems with storing or sending the user's work. */
export function useSyncNotices(): SyncNotice[] {
  const { hasUnsavedData, isCacheDisabled } = useStorageStore();
  const canReceive = useHasAccess('receiver');
  const hasUnsentDrafts = useOutboxStore(({ entries }) =>
    entries.some(({ name }) => name === 'saveDraft'),
  );
  const refusedEntries = useOutboxStore(
    useShallow(({ entries }) => entries.filter(({ refusal }) => refusal)),
  );

  const notices: SyncNotice[] = [];
  if (hasUnsavedData) notices.push({ id: 'storage', tone: 'danger', text: t('sync.storageFull') });
  else if (isCacheDisabled)
    notices.push({ id: 'cache', tone: 'warning', text: t('sync.cacheDisabled') });
  if (hasUnsentDrafts && !canReceive)
    notices.push({ id: 'rights', tone: 'warning', text: t('sync.rightsWithdrawn') });
  for (const entry of refusedEntries) {
    const text = describeRefusedEntry(entry);
    if (text)
      notices.push({ id: entry.id, tone: 'warning', text, dismiss: () => removeEntry(entry) });
  }
  return notices;
}
