import {
  fillOutstandingLines,
  hasPartlyCountedProduct,
  type Line,
  type Order,
  type ProductSummary,
} from '@tallybay/domain';
import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';

import { discardDraft, updateDraft } from '@/store/drafts/drafts';
import type { DraftContent } from '@/store/outbox/outbox-entry';
import { enqueueCall } from '@/store/outbox/outbox.store';
import { showErrorToast } from '@/utils/feedback';
import { navigateBack } from '@/utils/navigation';

import { useCallable } from './queries/useCallable';
import type { Draft } from './useDrafts';
import { useLineEditing, type LineEditing, type UpdateLines } from './useLineEditing';
import { useScanFeedback, type ScanFeedback } from './useScanFeedback';
import { useScanner, type ScanHandler } from './useScanner';

export type EditorSheet =
  | { kind: 'line'; line: Line; focusedField: 'qty' | 'price' }
  | { kind: 'newProduct'; barcode: string | null; name: string }
  | { kind: 'assignBarcode'; barcode: string }
  | { kind: 'pickProduct' }
  | { kind: 'fill' }
  | { kind: 'details' };

export interface NoteEditorState {
  editing: LineEditing;
  feedback: ScanFeedback | null;
  sheet: EditorSheet | null;
  setSheet(sheet: EditorSheet | null): void;
  handleScan: ScanHandler;
  reportUncountedScan(): void;
  pickProduct(product: ProductSummary): void;
  createProduct(fields: Pick<ProductSummary, 'name' | 'barcode' | 'unit' | 'price'>): void;
  assignBarcode(product: ProductSummary, barcode: string): void;
  restoreProduct(product: ProductSummary): void;
  /** Asks first if filling would overwrite a count that may be a real shortage. */
  requestFill(): void;
  fillOutstanding(options: { keepCounts: boolean }): void;
  saveDetails(details: Partial<DraftContent>): void;
  discardNote(): void;
}

export function useNoteEditor(
  { id: noteId, lines: draftLines }: Draft,
  order: Order | null,
  isLocked: boolean,
): NoteEditorState {
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const { feedback, reportOutcome } = useScanFeedback();
  const restoration = useCallable('saveProduct');
  const updateLines: UpdateLines = useCallback(
    (change) => updateDraft(noteId, ({ lines }) => ({ lines: change(lines) })),
    [noteId],
  );
  const editing = useLineEditing(updateLines);

  function countProduct(
    product: ProductSummary,
    outcomeIfOrdered: 'matched' | 'created' = 'matched',
  ): boolean {
    if (!editing.actions.addProduct(product, order)) {
      reportOutcome('overLimit');
      return false;
    }
    const isUnordered = order?.lines.every(({ productId }) => productId !== product.id);
    reportOutcome(isUnordered ? 'notOrdered' : outcomeIfOrdered, product);
    setSheet(null);
    return true;
  }

  function fillOutstanding({ keepCounts }: { keepCounts: boolean }): void {
    if (!order) return;
    try {
      updateLines((lines) =>
        fillOutstandingLines(lines, order, { keepCounts, createId: randomUUID }),
      );
      setSheet(null);
    } catch (error) {
      showErrorToast(error);
    }
  }

  const handleScan = useScanner((event) => {
    if (event.kind === 'repeated') {
      // A camera repeats a visible code several times a second, which is not worth a message.
      if (event.source === 'keyboard') reportOutcome('alreadyCounted');
    } else if (sheet || isLocked) reportOutcome('notCounted');
    else if (event.kind === 'tooLong') reportOutcome('tooLong');
    else if (event.kind === 'unknown') {
      reportOutcome('unknown');
      setSheet({ kind: 'newProduct', barcode: event.barcode, name: '' });
    } else if (event.product.archived) reportOutcome('archived', event.product);
    else countProduct(event.product);
  });

  return {
    editing,
    feedback,
    sheet,
    setSheet,
    handleScan,
    reportUncountedScan: () => reportOutcome('notCounted'),
    pickProduct: countProduct,
    createProduct(fields) {
      const productId = randomUUID();
      const product = { ...fields, id: productId, stock: 0, archived: false, wasReceived: false };
      if (countProduct(product, fields.barcode ? 'created' : 'matched')) {
        enqueueCall({ name: 'saveProduct', payload: { ...fields, productId, createOnly: true } });
      }
    },
    assignBarcode(product, barcode) {
      if (countProduct(product, 'created')) {
        enqueueCall({ name: 'assignBarcode', payload: { productId: product.id, barcode } });
      }
    },
    restoreProduct(product) {
      restoration.mutate(
        { ...product, productId: product.id, archived: false },
        { onSuccess: () => countProduct(product) },
      );
    },
    requestFill() {
      if (order && hasPartlyCountedProduct(draftLines, order)) setSheet({ kind: 'fill' });
      else fillOutstanding({ keepCounts: true });
    },
    fillOutstanding,
    saveDetails(details) {
      updateDraft(noteId, () => details);
      setSheet(null);
    },
    discardNote() {
      navigateBack();
      discardDraft(noteId);
    },
  };
}
