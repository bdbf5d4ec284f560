import {
  addQuantities,
  incrementProductLine,
  upsertLine,
  type Line,
  type LineInput,
  type Order,
  type ProductSummary,
} from '@tallybay/domain';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import { resolveProductId } from '@/store/catalogue/product-outcomes';
import { playHaptic, showErrorToast } from '@/utils/feedback';

/** Applies `change` to the latest lines, synchronously. */
export type UpdateLines = (change: (lines: Line[]) => Line[]) => void;

export interface LineActions {
  /** Returns the new line, or `undefined` after reporting an exceeded limit. */
  addProduct(
    product: Pick<ProductSummary, 'id' | 'price'>,
    order: Order | null,
  ): LineInput | undefined;
  editLine(line: LineInput, changes: Pick<LineInput, 'qty' | 'price'>): LineInput | undefined;
  stepQuantity(line: Line, step: 1 | -1): void;
  removeLine(line: Line): void;
  restoreLine(line: Line): void;
}

export interface LineEditing {
  /** The line that was scanned or edited last. */
  activeLineId: string | null;
  removedLine: Line | null;
  /** Stable while `updateLines` is stable. */
  actions: LineActions;
}

/** Line editing for notes and orders. */
export function useLineEditing(updateLines: UpdateLines): LineEditing {
  const [activeLineId, setActiveLineId] = useState<string | null>(null);
  const [removedLine, setRemovedLine] = useState<Line | null>(null);

  const actions = useMemo((): LineActions => {
    function saveLine(getLine: (lines: Line[]) => LineInput): LineInput | undefined {
      let savedLine: LineInput | undefined;
      try {
        updateLines((lines) => {
          savedLine = getLine(lines);
          return upsertLine(lines, savedLine);
        });
      } catch (error) {
        showErrorToast(error);
        return undefined;
      }
      setActiveLineId(savedLine?.id ?? null);
      setRemovedLine(null);
      return savedLine;
    }

    // The stored line can be newer than the rendered one, after a scan or a merge of products.
    const findLatest = (lines: Line[], line: LineInput): LineInput =>
      lines.find(({ id }) => id === line.id) ?? line;

    function removeLine(line: Line): void {
      updateLines((lines) => lines.filter(({ id }) => id !== line.id));
      setRemovedLine(line);
    }

    return {
      addProduct: (product, order) =>
        saveLine((lines) => incrementProductLine(lines, product, order, randomUUID())),
      editLine: (line, changes) =>
        saveLine((lines) => ({ ...findLatest(lines, line), ...changes })),
      stepQuantity(line, step) {
        playHaptic('tick');
        saveLine((lines) => {
          const latestLine = findLatest(lines, line);
          const qty = addQuantities(latestLine.qty, step);
          return qty > 0 ? { ...latestLine, qty } : latestLine;
        });
      },
      removeLine,
      restoreLine: (line) =>
        saveLine(() => ({ ...line, productId: resolveProductId(line.productId) })),
    };
  }, [updateLines]);

  return { activeLineId, removedLine, actions };
}
